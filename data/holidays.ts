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
    const listed = (await db.holidays.read()).rows.find(({ date }) => date === holiday.date);
    await db.holidays.put({ ...holiday, label: holiday.label || (listed?.label ?? "") });
  });
}

export function removeHoliday(db: Database, date: string): Promise<boolean> {
  return db.storage.change(() => db.holidays.remove(date));
}
