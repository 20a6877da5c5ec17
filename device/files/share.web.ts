import { MIME_TYPES, type OutgoingFile, type ShareOutcome } from "./types";

/** A browser has no share sheet for files, so it downloads. */
function download(name: string, pieces: BlobPart[], type: string): ShareOutcome {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(pieces, { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return "offered";
}

export async function shareMessage(title: string, message: string): Promise<ShareOutcome> {
  return download(`${title}.txt`, [message], "text/plain");
}

export async function shareFile({ name, kind, fill }: OutgoingFile): Promise<ShareOutcome> {
  const pieces: string[] = [];
  await fill((text) => pieces.push(text));
  return download(`${name}.${kind}`, pieces, MIME_TYPES[kind]);
}
