import { create } from "zustand";

import { exportBackup } from "@/data/backup/export";
import { type BackupProblem, isOverLimit } from "@/data/backup/format";
import { importBackup, type ImportMode } from "@/data/backup/import";
import { parseBackup, type ParsedBackup } from "@/data/backup/parse";
import type { CollectionName } from "@/data/storage/keys";
import { nextTurn, type Progress } from "@/data/storage/turns";
import { pickFile } from "@/device/files/pick";
import { share } from "@/device/files/share";
import type { ShareOutcome } from "@/device/files/types";
import type { UserData } from "@/rules/merge";
import { localDate } from "@/rules/time/calendar";

import { db } from "./database";
import { releaseRow } from "./historyLog";
import { refreshSettings } from "./settings";
import { refreshTaxLines } from "./taxLines";
import { refreshHistory } from "./history";
import { refreshPeople } from "./people";

export type BackupOutcome =
  | { kind: "exported"; shared: ShareOutcome; lacks: CollectionName[]; tooLarge: boolean }
  | { kind: "refused"; problem: BackupProblem }
  | { kind: ImportMode | "import-failed" };

type Task = "exporting" | "checking" | "importing";

interface BackupState {
  busy: boolean;
  working: { task: Task; fraction: number } | null;
  outcome: BackupOutcome | null;
}

export const useBackup = create<BackupState>(() => ({ busy: false, working: null, outcome: null }));

async function withProgress<T>(task: Task, work: (progress: Progress) => Promise<T>): Promise<T> {
  const progress: Progress = (fraction) => useBackup.setState({ working: { task, fraction } });
  progress(0);
  await nextTurn();
  return work(progress).finally(() => useBackup.setState({ working: null }));
}

/** Runs one backup job at a time. `failure` is its outcome if it throws. */
async function run(
  job: () => Promise<BackupOutcome | null>,
  failure: BackupOutcome,
): Promise<void> {
  if (useBackup.getState().busy) return;
  useBackup.setState({ busy: true, outcome: null });
  useBackup.setState({ outcome: await job().catch(() => failure), busy: false });
}

export function exportEverything(): Promise<void> {
  return run(
    async () => {
      const { text, lacks } = await withProgress("exporting", (progress) =>
        exportBackup(db, Date.now(), progress),
      );
      const name = `business-calculator-${localDate(Date.now())}`;
      const shared = await share({ name, kind: "json", text });
      return { kind: "exported", shared, lacks, tooLarge: isOverLimit(text.length) };
    },
    { kind: "exported", shared: "failed", lacks: [], tooLarge: false },
  );
}

/** Null when the picker was cancelled. The size is checked before anything is read. */
async function readPicked(): Promise<ParsedBackup | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    if (isOverLimit(file.bytes)) return { problem: { kind: "too-large" } };
    return await withProgress("checking", async (progress) =>
      parseBackup(await file.text(), progress),
    );
  } catch {
    return { problem: { kind: "unreadable-file" } };
  }
}

/** `choose` is asked only once the whole file has proved valid. */
export function importFromFile(
  choose: (data: UserData) => Promise<ImportMode | null>,
): Promise<void> {
  return run(
    async () => {
      const parsed = await readPicked();
      if (!parsed) return null;
      if ("problem" in parsed) return { kind: "refused", problem: parsed.problem };
      const mode = await choose(parsed.data);
      if (!mode) return null;
      releaseRow();
      const imported = await withProgress("importing", (progress) =>
        importBackup(db, parsed.data, mode, Date.now(), progress),
      );
      await Promise.all([refreshSettings(), refreshTaxLines(), refreshHistory(), refreshPeople()]);
      return { kind: imported ? mode : "import-failed" };
    },
    { kind: "import-failed" },
  );
}
