import type { Holiday } from "@/rules/work/holiday";

import type { Database } from "./database";

/** Latest first, since a list grows a year at a time. */
export async function loadHolidays(db: Database): Promise<Holiday[]> {
  const holidays = await db.storage.read(() => db.holidays.distinctRows());
  return holidays.sort((a, b) => (a.date < b.date ? 1 : -1));
}

/** A date that is already on the list takes the new label. */
export function saveHoliday(db: Database, holiday: Holiday): Promise<boolean> {
  return db.storage.change(() => db.holidays.put(holiday));
}

export function removeHoliday(db: Database, date: string): Promise<boolean> {
  return db.storage.change(() => db.holidays.remove(date));
}
