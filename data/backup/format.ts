import type { UserData } from "@/rules/merge";

/** What an export writes. Every version from 1 up to it is read. See docs/formats.md. */
export const BACKUP_VERSION = 2;

/** bench/backupLimit.ts checks that a file of this size is merged within 512 MB of memory. */
export const MAX_BACKUP_MB = 100;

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

export interface Backup {
  exportedAt: string;
  /** The collections of which a part could not be read when the file was made. */
  lacks: BackupPart[];
  data: UserData;
}

/** Why a file was refused. `path` is the place in the file, such as `entries[3].date`. */
export type BackupProblem =
  | {
      kind:
        "too-large" | "too-complex" | "unreadable-file" | "not-utf8" | "not-json" | "not-a-backup";
    }
  | { kind: "newer-version"; version: number }
  | { kind: "missing"; path: string }
  | { kind: "invalid" | "duplicate" | "no-person"; path: string; value: string };

export class Refusal extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem.kind);
  }
}
