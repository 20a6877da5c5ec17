import type { Catalogue } from "@/locales/en";
import { decimalHours, formatClock } from "@/rules/time/clock";

/** Such as `7:30 (7.50 h)`. */
export function durationText(minutes: number, t: Catalogue): string {
  return `${formatClock(minutes)} (${t.common.hours(decimalHours(minutes))})`;
}
