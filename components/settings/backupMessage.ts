import type { Message } from "@/components/base/Notice";
import { collectionNames } from "@/components/shell/collectionNames";
import type { WrittenBackup } from "@/data/backup/export";
import { type BackupProblem, isOverLimit, MAX_BACKUP_MB } from "@/data/backup/format";
import type { Catalogue } from "@/locales/en";
import type { BackupOutcome } from "@/state/backup";

const NAMES_SHOWN = 5;

function refusal(problem: BackupProblem, { backup }: Catalogue): Message {
  const invalid = (cause: string): Message => ({ text: backup.invalid, cause });
  switch (problem.kind) {
    case "unreadable-file":
      return { text: backup.unreadableFile };
    case "too-large":
      return invalid(backup.tooLarge(MAX_BACKUP_MB));
    case "newer-version":
      return invalid(backup.newer(problem.version));
    case "missing":
      return invalid(backup.missing(problem.path));
    case "invalid":
    case "duplicate":
    case "no-person":
      return invalid(backup.badValue[problem.kind](problem.path, problem.value));
    default:
      return invalid(backup.causes[problem.kind]);
  }
}

/** The share sheet does not say whether it was cancelled, so nothing here says that a copy exists. */
function exportMessage({ bytes, lacks }: WrittenBackup, t: Catalogue): Message {
  const faults = [
    ...(isOverLimit(bytes) ? [t.backup.exportTooLarge(MAX_BACKUP_MB)] : []),
    ...(lacks.length > 0 ? [t.backup.lacks(collectionNames(lacks, t))] : []),
  ];
  return faults.length > 0
    ? { text: faults.join("\n"), cause: t.backup.exported, danger: true }
    : { text: t.backup.exported, cause: t.backup.exportedHint };
}

function namesakesText(names: readonly string[], t: Catalogue): string | undefined {
  if (names.length === 0) return undefined;
  const shown = names.length > NAMES_SHOWN ? [...names.slice(0, NAMES_SHOWN), "…"] : names;
  return t.backup.namesakes(t.common.list(shown));
}

export function backupMessage(outcome: BackupOutcome, t: Catalogue): Message {
  switch (outcome.kind) {
    case "offered":
      return exportMessage(outcome, t);
    case "imported":
      return { text: t.backup.done[outcome.mode], cause: namesakesText(outcome.namesakes, t) };
    case "refused":
      return { ...refusal(outcome.problem, t), danger: true };
    case "no-picker":
      return { text: t.backup.noPicker, danger: true };
    case "import-failed":
      return { text: t.backup.importFailed, danger: true };
    default:
      return { text: t.sharing[outcome.kind], danger: true };
  }
}
