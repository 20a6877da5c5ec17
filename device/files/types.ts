export interface OutgoingFile {
  name: string;
  kind: keyof typeof MIME_TYPES;
  text: string;
}

export const MIME_TYPES = { csv: "text/csv", json: "application/json", txt: "text/plain" } as const;

/** `offered` covers a cancelled share sheet too: the systems do not tell the two apart. */
export type ShareOutcome = "offered" | "unavailable" | "failed";

export interface PickedFile {
  bytes: number;
  /** The contents, read as UTF-8. */
  text: () => Promise<string>;
}
