import type { Holiday } from "@/rules/work/holiday";

import type { Database } from "./database";

/** Latest first, since a list grows a year at a time. */
export async function loadHolidays(db: Database): Promise<Holiday[]> {
  const { rows } = await db.storage.turn(() => db.holidays.read());
  return rows.sort((a, b) => (a.date < b.date ? 1 : -1));
}

/** A date that is already on the list takes the new label, or keeps its own if given none. */
export function saveHoliday(db: Database, holiday: Holiday): Promise<boolean> {
  return db.storage.change(async () => {
    if (holiday.label) return db.holidays.put(holiday);
    const { rows } = await db.holidays.read();
    if (!rows.some(({ date }) => date === holiday.date)) await db.holidays.add(holiday);
  });
}

export function removeHoliday(db: Database, date: string): Promise<boolean> {
  return db.storage.change(() => db.holidays.remove(date));
}
