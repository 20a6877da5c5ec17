import { create } from "zustand";

import { loadHolidays, removeHoliday, saveHoliday } from "@/data/holidays";
import type { Holiday } from "@/rules/work/holiday";

import { db, showing } from "./database";

/** Null until loaded. */
export const useHolidays = create<{ holidays: Holiday[] | null }>(() => ({ holidays: null }));

export async function refreshHolidays(): Promise<void> {
  useHolidays.setState({ holidays: await loadHolidays(db) });
}

export function storeHoliday(holiday: Holiday): Promise<boolean> {
  return showing(saveHoliday(db, holiday), refreshHolidays);
}

export function deleteHoliday(date: string): Promise<boolean> {
  return showing(removeHoliday(db, date), refreshHolidays);
}
