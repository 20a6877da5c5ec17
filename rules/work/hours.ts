import { type DateRange, inRange } from "../time/calendar";
import { nightMinutes, workedMinutes } from "../time/shift";
import { inTimeOrder, overlaps, type WorkEntry } from "./entry";
import { mondayOf } from "./period";

const DAILY_LIMIT = 8 * 60;
const WEEKLY_LIMIT = 40 * 60;

/** Figures in minutes. */
export interface Hours {
  worked: number;
  night: number;
  overtime: number;
}

export interface CountedEntry extends Hours {
  entry: WorkEntry;
  /** Only a merged backup can leave overlapping entries. Both are counted. */
  overlapping: boolean;
}

export interface PeriodHours extends Hours {
  days: number;
  rows: CountedEntry[];
}

/** Adds minutes to a day's or a week's count, and gives the part of them beyond the limit. */
function excess(counts: Map<string, number>, key: string, minutes: number, limit: number): number {
  const total = (counts.get(key) ?? 0) + minutes;
  counts.set(key, total);
  return Math.min(minutes, Math.max(0, total - limit));
}

/** `entries` are one person's, and cover `datesNeededFor(period)`. */
export function countHours(entries: readonly WorkEntry[], period: DateRange): PeriodHours {
  const byDay = new Map<string, number>();
  const byWeek = new Map<string, number>();
  const rows: CountedEntry[] = [];
  for (const entry of inTimeOrder(entries)) {
    const worked = workedMinutes(entry);
    const daily = excess(byDay, entry.date, worked, DAILY_LIMIT);
    const weekly = excess(byWeek, mondayOf(entry.date), worked - daily, WEEKLY_LIMIT);
    if (!inRange(entry.date, period)) continue;
    const overlapping = entries.some((other) => other !== entry && overlaps(entry, other));
    rows.push({ entry, worked, night: nightMinutes(entry), overtime: daily + weekly, overlapping });
  }
  const total = (figure: keyof Hours): number => rows.reduce((sum, row) => sum + row[figure], 0);
  const days = new Set(rows.map((row) => row.entry.date)).size;
  return {
    rows,
    days,
    worked: total("worked"),
    night: total("night"),
    overtime: total("overtime"),
  };
}
