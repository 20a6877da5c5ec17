import { create } from "zustand";

import { writeBackup, type WrittenBackup } from "@/data/backup/export";
import type { BackupProblem } from "@/data/backup/format";
import { importBackup, type ImportMode, incomingOf } from "@/data/backup/import";
import { readBackup } from "@/data/backup/parse";
import { type ImportPreview, previewImport } from "@/data/backup/preview";
import { inTurn, nextTurn, type Progress, stage } from "@/data/storage/turns";
import { pickFile } from "@/device/files/pick";
import { shareFile } from "@/device/files/share";
import type { PickedFile, ShareOutcome } from "@/device/files/types";
import { localDate } from "@/rules/time/calendar";

import { db } from "./database";
import { refreshHistory } from "./history";
import { releaseRow } from "./historyLog";
import { refreshPeople } from "./people";
import { refreshSettings } from "./settings";
import { refreshTaxLines } from "./taxLines";

export type BackupOutcome =
  | ({ kind: "offered" } & WrittenBackup)
  | { kind: "refused"; problem: BackupProblem }
  | { kind: "imported"; mode: ImportMode; namesakes: string[] }
  | { kind: Exclude<ShareOutcome, "offered"> | "no-picker" | "import-failed" };

type Task = "exporting" | "checking" | "importing";

interface BackupState {
  working: { task: Task; fraction: number } | null;
  /** A checked file that waits for the choice between Merge and Replace. */
  preview: ImportPreview | null;
  outcome: BackupOutcome | null;
}

const IDLE: BackupState = { working: null, preview: null, outcome: null };

export const useBackup = create<BackupState>(() => IDLE);

const afterOthers = inTurn();

/** Runs one job at a time, behind a progress bar. `failure` is its outcome if it throws. */
function run(
  task: Task,
  job: (progress: Progress) => Promise<Partial<BackupState>>,
  failure: BackupOutcome,
): Promise<void> {
  return afterOthers(async () => {
    const progress: Progress = (fraction) =>
      useBackup.setState({ ...IDLE, working: { task, fraction } });
    progress(0);
    await nextTurn();
    useBackup.setState({ ...IDLE, ...(await job(progress).catch(() => ({ outcome: failure }))) });
  });
}

export function exportEverything(): Promise<void> {
  return run(
    "exporting",
    async (progress) => {
      let written: WrittenBackup = { bytes: 0, lacks: [] };
      const shared = await shareFile({
        name: `business-calculator-${localDate(Date.now())}`,
        kind: "json",
        fill: async (append) => {
          written = await writeBackup(db, Date.now(), progress, append);
        },
      });
      return { outcome: shared === "offered" ? { kind: shared, ...written } : { kind: shared } };
    },
    { kind: "failed" },
  );
}

function check(picked: PickedFile): Promise<void> {
  return run(
    "checking",
    async (progress) => {
      const file = await readBackup(picked, stage(progress, 0, 0.7)).finally(picked.discard);
      if ("problem" in file) return { outcome: { kind: "refused", problem: file.problem } };
      return { preview: await previewImport(db, file, Date.now(), stage(progress, 0.7, 1)) };
    },
    { kind: "refused", problem: { kind: "unreadable-file" } },
  );
}

/** Nothing is held while the picker is open, so one that never answers blocks nothing. */
export function pickBackup(): Promise<void> {
  return pickFile().then(
    (picked) => (picked ? check(picked) : useBackup.setState({ outcome: null })),
    () => useBackup.setState({ outcome: { kind: "no-picker" } }),
  );
}

/** Records may have been added since a waiting file was compared with them. */
export function renewPreview(): void {
  const { preview } = useBackup.getState();
  if (!preview) return;
  cancelImport();
  void run(
    "checking",
    async (progress) => ({ preview: await previewImport(db, preview.file, Date.now(), progress) }),
    { kind: "import-failed" },
  );
}

export function cancelImport(): void {
  useBackup.setState({ preview: null });
}

export function importPreviewed(
  { file, namesakes }: ImportPreview,
  mode: ImportMode,
): Promise<void> {
  return run(
    "importing",
    async (progress) => {
      releaseRow();
      const imported = await importBackup(db, incomingOf(file), mode, Date.now(), progress);
      await Promise.all([refreshSettings(), refreshTaxLines(), refreshHistory(), refreshPeople()]);
      if (!imported) return { outcome: { kind: "import-failed" } };
      return { outcome: { kind: "imported", mode, namesakes: mode === "merge" ? namesakes : [] } };
    },
    { kind: "import-failed" },
  );
}
