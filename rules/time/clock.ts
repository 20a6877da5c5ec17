import { accept, type Reading, refuse } from "../input/reading";
import { Decimal } from "../number/decimal";

export const MINUTES_A_DAY = 1440;

/** Digits in a time, so the longest is 999,999:59. */
export const CLOCK_DIGITS = 8;

export const MAX_MINUTES = 10 ** (CLOCK_DIGITS - 2) * 60 - 1;

/** Typed digits as a clock shows them, right or not: `84` is `0:84`, `845` is `8:45`. */
export function digitsAsClock(digits: string): string {
  const padded = digits.padStart(3, "0");
  return `${padded.slice(0, -2)}:${padded.slice(-2)}`;
}

/** The last two digits are the minutes. */
export function digitsToMinutes(digits: string): Reading<number> {
  const value = Number(digits);
  if (value >= 10 ** CLOCK_DIGITS) return refuse("too-many-digits");
  const minutes = value % 100;
  return minutes > 59
    ? refuse("minutes-over-59")
    : accept(((value - minutes) / 100) * 60 + minutes);
}

/** Minutes as H:MM, which may pass 24 hours or be negative. */
export function formatClock(minutes: number): string {
  const size = Math.abs(minutes);
  const digits = Math.floor(size / 60) * 100 + (size % 60);
  return (minutes < 0 ? "-" : "") + digitsAsClock(String(digits));
}

/** Hours to 2 places, which is fine enough to give the minutes back. */
export function decimalHours(minutes: number): string {
  return new Decimal(minutes).div(60).toFixed(2);
}

export function hoursToMinutes(hours: string): number {
  return new Decimal(hours).times(60).round().toNumber();
}
