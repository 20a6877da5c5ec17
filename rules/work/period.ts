import { addDays, addMonths, dateParts, type DateRange, monthOf, weekday } from "../time/calendar";
import type { ClosingDay } from "./person";

/** The period that closes in `month`: with closing day 20, January is 21 December to 20 January. */
export function periodOf(month: string, closingDay: ClosingDay): DateRange {
  if (closingDay === "end") {
    return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
  }
  return { from: `${addMonths(month, -1)}-${closingDay + 1}`, to: `${month}-${closingDay}` };
}

/** The month of the period that holds `date`. */
export function payMonthOf(date: string, closingDay: ClosingDay): string {
  const isPastClosing = closingDay !== "end" && dateParts(date).day > closingDay;
  return addMonths(monthOf(date), isPastClosing ? 1 : 0);
}

export function mondayOf(date: string): string {
  return addDays(date, -weekday(date));
}

/** A shift can collide with one that starts a day earlier or later. */
export function withNeighbours({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to: addDays(to, 1) };
}

/** The dates that a period's figures depend on: its first week counts from Monday. */
export function datesNeededFor(period: DateRange): DateRange {
  const { from, to } = withNeighbours(period);
  const monday = mondayOf(period.from);
  return { from: monday < from ? monday : from, to };
}

/** The date for a new entry: the day after the period's last one, while that is in the period. */
export function nextEntryDate(period: DateRange, lastDate: string | undefined): string {
  if (!lastDate) return period.from;
  return lastDate < period.to ? addDays(lastDate, 1) : period.to;
}
