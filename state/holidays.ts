import { create } from "zustand";

import { loadHolidays, removeHoliday, saveHoliday } from "@/data/holidays";
import type { Holiday } from "@/rules/work/holiday";

import { db } from "./database";
import { refreshAfter, refreshOnRecovery } from "./refresh";

/** Null until loaded. */
export const useHolidays = create<{ holidays: Holiday[] | null }>(() => ({ holidays: null }));

export async function refreshHolidays(): Promise<void> {
  useHolidays.setState({ holidays: await loadHolidays(db) });
}

refreshOnRecovery(["holidays"], refreshHolidays);

export function storeHoliday(holiday: Holiday): Promise<boolean> {
  return refreshAfter(saveHoliday(db, holiday), refreshHolidays);
}

export function deleteHoliday(date: string): Promise<boolean> {
  return refreshAfter(removeHoliday(db, date), refreshHolidays);
}
