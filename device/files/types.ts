export const MIME_TYPES = { csv: "text/csv", json: "application/json" } as const;

export interface OutgoingFile {
  name: string;
  kind: keyof typeof MIME_TYPES;
  /** Writes the contents, in as many pieces as it likes. */
  fill: (append: (text: string) => void) => Promise<void> | void;
}

/** `offered` covers a cancelled share sheet too: the systems do not tell the two apart. */
export type ShareOutcome = "offered" | "unavailable" | "failed";

export interface PickedFile {
  /** In bytes, and 0 where the system does not know it. */
  size: number;
  /** The next bytes, `count` at most, and none at the end. */
  read: (count: number) => Promise<Uint8Array>;
  /** Removes the app's copies of the file, and never the user's own. */
  discard: () => void;
}
