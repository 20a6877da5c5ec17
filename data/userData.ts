import type { UserData } from "@/rules/merge";
import { newestOfEach } from "@/rules/records";
import { DEFAULT_PREFERENCES } from "@/rules/settings";

import type { Database } from "./database";
import { storedPeople } from "./people";
import { storedSettings } from "./settings";
import type { CollectionName } from "./storage/keys";
import { type Progress, stage } from "./storage/turns";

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

/** All readable data, unsaved changes included, and the collections of which a part is missing. */
export function readEverything(
  db: Database,
  now: number,
  progress: Progress,
): Promise<{ data: UserData; lacks: CollectionName[] }> {
  return db.storage.read(async () => ({
    data: await readUserData(db, now, progress),
    lacks: db.storage.health.unreadable,
  }));
}
