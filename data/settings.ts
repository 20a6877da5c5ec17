import { DEFAULT_PREFERENCES, newLicense, type Settings } from "@/rules/settings";

import type { Database } from "./database";
import type { StoredSettings } from "./schemas";

/**
 * There is a second record only if the first was once unreadable. Later choices win, but the
 * earlier launch date and a purchase on either record hold.
 */
function combine(earlier: StoredSettings, later: StoredSettings): StoredSettings {
  const { purchased, purchaseToken } = later.purchased ? later : earlier;
  return { ...earlier, ...later, firstLaunch: earlier.firstLaunch, purchased, purchaseToken };
}

/** The stored record, or a new one that starts the trial. Call it inside `Storage.read`. */
export async function storedSettings(db: Database, now: number): Promise<StoredSettings> {
  const records = await db.settings.rows();
  if (records.length > 0) return records.reduce(combine);
  const fresh = newLicense(now);
  await db.settings.add(fresh);
  return fresh;
}

export async function loadSettings(db: Database, now: number): Promise<Settings> {
  const stored = await db.storage.read(() => storedSettings(db, now));
  void db.storage.flush();
  return { ...DEFAULT_PREFERENCES, ...stored };
}

export function saveSettings(
  db: Database,
  change: Partial<Settings>,
  now: number,
): Promise<boolean> {
  return db.storage.change(async () =>
    db.settings.put({ ...(await storedSettings(db, now)), ...change }),
  );
}
