import { MIME_TYPES, type OutgoingFile, type ShareOutcome } from "./types";

/** A browser has no share sheet for files, so it downloads. */
export async function share({ name, kind, text }: OutgoingFile): Promise<ShareOutcome> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[kind] }));
  link.download = `${name}.${kind}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return "offered";
}
