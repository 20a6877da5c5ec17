import type { Catalogue } from "@/locales/en";
import { dateParts, type DateRange, weekday } from "@/rules/time/calendar";

function shortDay(date: string, t: Catalogue): string {
  const { month, day } = dateParts(date);
  return t.dates.day(month, day);
}

/** Such as `Wed, Jan 6`. */
export function dayText(date: string, t: Catalogue): string {
  return t.dates.withWeekday(shortDay(date, t), weekday(date));
}

export function fullDayText(date: string, t: Catalogue): string {
  return t.dates.withYear(dayText(date, t), dateParts(date).year);
}

/** A day's heading: its year is named only when it is not this one. */
export function headingText(date: string, today: string, t: Catalogue): string {
  if (date === today) return t.dates.today;
  return (dateParts(date).year === dateParts(today).year ? dayText : fullDayText)(date, t);
}

export function monthText(month: string, t: Catalogue): string {
  const parts = dateParts(month);
  return t.dates.month(parts.year, parts.month);
}

export function rangeText({ from, to }: DateRange, t: Catalogue): string {
  return t.dates.range(shortDay(from, t), shortDay(to, t));
}
