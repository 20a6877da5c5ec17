/**
 * Dates are local calendar dates written `YYYY-MM-DD`, and months `YYYY-MM`. `Date.UTC` serves
 * only as a day counter here: no instant is ever converted through it.
 */
export const MS_A_DAY = 86_400_000;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export function dateParts(date: string): DateParts {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

export function writeDate({ year, month, day }: DateParts): string {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

/** The date on the device's own calendar at an instant. */
export function localDate(instant: number | string): string {
  const at = new Date(instant);
  return writeDate({ year: at.getFullYear(), month: at.getMonth() + 1, day: at.getDate() });
}

/** The minutes from midnight on the device's own clock at an instant. */
export function localTime(instant: string): number {
  const at = new Date(instant);
  return at.getHours() * 60 + at.getMinutes();
}

export function dayNumber(date: string): number {
  const { year, month, day } = dateParts(date);
  return Date.UTC(year, month - 1, day) / MS_A_DAY;
}

export function addDays(date: string, days: number): string {
  return new Date((dayNumber(date) + days) * MS_A_DAY).toISOString().slice(0, 10);
}

/** A date that exists, in the years 1900 to 2999. */
export function isDate(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;
}

/** 0 for Monday up to 6 for Sunday. */
export function weekday(date: string): number {
  return (((dayNumber(date) + 3) % 7) + 7) % 7;
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const parts = dateParts(month);
  const index = parts.year * 12 + parts.month - 1 + count;
  return monthOf(writeDate({ year: Math.floor(index / 12), month: (index % 12) + 1, day: 1 }));
}

export interface DateRange {
  from: string;
  to: string;
}

export function inRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}
