import type { Catalogue } from "@/locales/en";
import { dateParts, type DateRange, localDate, weekday } from "@/rules/time/calendar";

export function today(): string {
  return localDate(Date.now());
}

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

/** A day, with its year only when that is not the year of `now`. */
export function nearDayText(date: string, now: string, t: Catalogue): string {
  return (dateParts(date).year === dateParts(now).year ? dayText : fullDayText)(date, t);
}

export function headingText(date: string, now: string, t: Catalogue): string {
  return date === now ? t.dates.today : nearDayText(date, now, t);
}

export function monthText(month: string, t: Catalogue): string {
  const parts = dateParts(month);
  return t.dates.month(parts.year, parts.month);
}

export function rangeText({ from, to }: DateRange, t: Catalogue): string {
  return t.dates.range(shortDay(from, t), shortDay(to, t));
}
