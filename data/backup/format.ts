export const BACKUP_VERSION = 1;

/** About five times an export of 100,000 history rows and 50,000 work entries. */
export const MAX_BACKUP_MB = 200;

export function isOverLimit(bytes: number): boolean {
  return bytes > MAX_BACKUP_MB * 1_000_000;
}

/** What a file can name under `lacks`. */
export const BACKUP_PARTS = [
  "settings",
  "people",
  "holidays",
  "taxLines",
  "history",
  "entries",
] as const;
export type BackupPart = (typeof BACKUP_PARTS)[number];

/** Why a file was refused. `path` is the place in the file, such as `entries[3].date`. */
export type BackupProblem =
  | { kind: "too-large" | "unreadable-file" | "not-utf8" | "not-json" | "not-a-backup" }
  | { kind: "newer-version"; version: number }
  | { kind: "missing"; path: string }
  | { kind: "invalid" | "duplicate" | "no-person"; path: string; value: string };
