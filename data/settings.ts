import { DEFAULT_PREFERENCES, newLicense, type Settings } from "@/rules/settings";

import type { Database } from "./database";
import type { Unreadable } from "./storage/pageFormat";

/** `guessed` says why defaults stand in for the settings, until the rounding is known again. */
export async function loadSettings(
  db: Database,
  now: number,
): Promise<Settings & { guessed?: Unreadable }> {
  const { rows, gap } = await db.storage.turn(() => db.settings.read());
  // The trial starts here, but never behind a read that may yet succeed.
  if (rows.length === 0 && gap !== "failed") void saveSettings(db, {}, now);
  const guessed = gap === "damaged" && rows[0]?.rounding ? undefined : gap;
  return { ...DEFAULT_PREFERENCES, ...newLicense(now), ...rows[0], guessed };
}

/** After a failed read it stores the change alone, which hides no choice that is out of sight. */
export function saveSettings(
  db: Database,
  change: Partial<Settings>,
  now: number,
): Promise<boolean> {
  return db.storage.change(async () => {
    const { rows, gap } = await db.settings.read();
    if (gap === "failed") await db.settings.add({ ...newLicense(now), ...change });
    else await db.settings.put({ ...newLicense(now), ...rows[0], ...change });
  });
}
