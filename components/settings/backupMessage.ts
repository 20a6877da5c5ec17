import type { Message } from "@/components/base/Notice";
import { collectionNames } from "@/components/shell/collectionNames";
import { type BackupProblem, MAX_BACKUP_MB } from "@/data/backup/format";
import type { Catalogue } from "@/locales/en";
import type { BackupOutcome } from "@/state/backup";

function causeOf(problem: BackupProblem, { backup }: Catalogue): string {
  switch (problem.kind) {
    case "too-large":
      return backup.tooLarge(MAX_BACKUP_MB);
    case "newer-version":
      return backup.newer(problem.version);
    case "missing":
      return backup.missing(problem.path);
    case "invalid":
    case "duplicate":
    case "no-person":
      return backup.badValue[problem.kind](problem.path, problem.value);
    default:
      return backup.causes[problem.kind];
  }
}

export function backupMessage(outcome: BackupOutcome, t: Catalogue): Message {
  switch (outcome.kind) {
    case "refused":
      return { text: t.backup.invalid, cause: causeOf(outcome.problem, t), danger: true };
    case "import-failed":
      return { text: t.backup.importFailed, danger: true };
    case "exported": {
      if (outcome.shared !== "offered") return { text: t.sharing[outcome.shared], danger: true };
      if (outcome.tooLarge) return { text: t.backup.exportTooLarge(MAX_BACKUP_MB), danger: true };
      if (outcome.lacks.length === 0) return { text: t.backup.exported };
      return { text: t.backup.lacks(collectionNames(outcome.lacks, t)), danger: true };
    }
    default:
      return { text: t.backup.done[outcome.kind] };
  }
}
