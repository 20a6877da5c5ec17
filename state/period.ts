import { create } from "zustand";

import { loadEntries } from "@/data/entries";
import { loadHolidays } from "@/data/holidays";
import { type DateRange, localDate } from "@/rules/time/calendar";
import type { Holiday } from "@/rules/work/holiday";
import { countHours, type PeriodHours } from "@/rules/work/hours";
import { estimatePay, type Pay } from "@/rules/work/pay";
import { datesNeededFor, payMonthOf, periodOf } from "@/rules/work/period";
import type { Person } from "@/rules/work/person";

import { db } from "./database";
import { refreshOnRecovery } from "./refresh";

/** One person's pay period, which Person Detail and Summary both show. */
export interface PeriodView {
  person: Person;
  month: string;
  dates: DateRange;
  hours: PeriodHours;
  pay: Pay | null;
  holidays: Holiday[];
}

export const usePeriod = create<{ view: PeriodView | null }>(() => ({ view: null }));

/** Stays from person to person, since a month's cards are copied for everyone in turn. */
let chosenMonth: string | null = null;

export async function showPeriod(person: Person, choice?: string): Promise<void> {
  chosenMonth = choice ?? chosenMonth;
  const month = chosenMonth ?? payMonthOf(localDate(Date.now()), person.closingDay);
  const dates = periodOf(month, person.closingDay);
  const [entries, holidays] = await Promise.all([
    loadEntries(db, person.id, datesNeededFor(dates)),
    loadHolidays(db),
  ]);
  const hours = countHours(entries, dates);
  const pay = estimatePay(hours, person, holidays);
  usePeriod.setState({ view: { person, month, dates, hours, pay, holidays } });
}

refreshOnRecovery(["entries", "holidays"], async () => {
  const { view } = usePeriod.getState();
  if (view) await showPeriod(view.person);
});
