import { lossesOnReplace, namesakesAfterMerge, type ReplaceLosses } from "@/rules/merge";

import type { Database } from "../database";
import type { Progress } from "../storage/turns";
import { readEverything } from "../userData";
import type { Backup } from "./format";

/** A valid file, and what each mode would do to the device's data. */
export interface ImportPreview {
  file: Backup;
  losses: ReplaceLosses;
  /** Part of the device's data could not be read, so `losses` may be too low. */
  uncounted: boolean;
  namesakes: string[];
}

export async function previewImport(
  db: Database,
  file: Backup,
  now: number,
  progress: Progress,
): Promise<ImportPreview> {
  const device = await readEverything(db, now, progress);
  return {
    file,
    losses: lossesOnReplace(device.data, file.data),
    uncounted: device.lacks.length > 0,
    namesakes: namesakesAfterMerge(device.data.persons, file.data.persons),
  };
}
