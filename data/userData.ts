import type { UserData } from "@/rules/merge";
import { DEFAULT_PREFERENCES, newLicense } from "@/rules/settings";
import type { WorkEntry } from "@/rules/work/entry";

import type { Database } from "./database";
import { everyone, idsWithEntries } from "./people";
import type { CollectionName } from "./storage/keys";
import { eachWithProgress, type Progress, stage } from "./storage/turns";

/** All readable data, unsaved changes and stand-ins for people included. Call it in a turn. */
export async function readUserData(
  db: Database,
  now: number,
  progress: Progress,
): Promise<UserData> {
  const [stored = newLicense(now)] = (await db.settings.read()).rows;
  const { firstLaunch, purchased, purchaseToken, ...settings } = {
    ...DEFAULT_PREFERENCES,
    ...stored,
  };
  const entries: WorkEntry[][] = [];
  await eachWithProgress(idsWithEntries(db), stage(progress, 0, 0.3), async (id) => {
    entries.push((await db.entriesOf(id).read(() => undefined)).rows);
  });
  return {
    persons: await everyone(db),
    entries: entries.flat(),
    history: (await db.history.read(stage(progress, 0.3, 1))).rows,
    holidays: (await db.holidays.read()).rows,
    taxLines: (await db.taxLines.read()).rows,
    settings,
  };
}

/** The data for a backup, and the collections of which a part could not be read. */
export function readEverything(
  db: Database,
  now: number,
  progress: Progress,
): Promise<{ data: UserData; lacks: CollectionName[] }> {
  return db.storage.turn(async () => ({
    data: await readUserData(db, now, progress),
    lacks: db.storage.health.unreadable,
  }));
}
