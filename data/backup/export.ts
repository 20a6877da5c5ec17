import type { UserData } from "@/rules/merge";
import { newestOfEach } from "@/rules/records";
import { DEFAULT_PREFERENCES } from "@/rules/settings";

import type { Database } from "../database";
import { storedPeople } from "../people";
import { storedSettings } from "../settings";
import type { CollectionName } from "../storage/keys";
import { type Progress, stage } from "../storage/turns";
import { BACKUP_VERSION } from "./format";

/** All readable data, unsaved changes included. Call it inside `Storage.read`. */
export async function readUserData(
  db: Database,
  now: number,
  progress: Progress,
): Promise<UserData> {
  const { firstLaunch, purchased, purchaseToken, ...settings } = {
    ...DEFAULT_PREFERENCES,
    ...(await storedSettings(db, now)),
  };
  return {
    persons: await storedPeople(db),
    entries: newestOfEach(await db.entries.everything(stage(progress, 0, 0.3))),
    history: newestOfEach(await db.history.everything(stage(progress, 0.3, 1))),
    holidays: await db.holidays.distinctRows(),
    taxLines: await db.taxLines.distinctRows(),
    settings,
  };
}

export interface ExportedBackup {
  text: string;
  /** The collections of which a part could not be read. The file names them too. */
  lacks: CollectionName[];
}

export function exportBackup(
  db: Database,
  now: number,
  progress: Progress,
): Promise<ExportedBackup> {
  return db.storage.read(async () => {
    const data = await readUserData(db, now, stage(progress, 0, 0.9));
    const lacks = db.storage.health.unreadable;
    const text = JSON.stringify({
      version: BACKUP_VERSION,
      exportedAt: new Date(now).toISOString(),
      ...(lacks.length > 0 && { lacks }),
      ...data,
    });
    return { text: text.replace(/\uFFFD/g, "\\ufffd"), lacks };
  });
}
