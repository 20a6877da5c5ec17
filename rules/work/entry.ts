import { readDate } from "../input/date";
import { type FormReading, readFields } from "../input/reading";
import type { Stamped, Unstamped } from "../records";
import { dayNumber } from "../time/calendar";
import { formatClock, MINUTES_A_DAY } from "../time/clock";
import {
  crossesMidnight,
  isUnusuallyLong,
  readShift,
  type Shift,
  type ShiftField,
  spanMinutes,
} from "../time/shift";

export interface WorkEntry extends Stamped, Shift {
  personId: string;
  /** The date on which the shift starts. All its hours belong to it. */
  date: string;
  crossesMidnight: boolean;
}

export type DatedShift = Shift & Pick<WorkEntry, "date">;
export type EntryField = ShiftField | "date";
export type EntryForm = Record<EntryField, string>;

export function entryForm({ date, inMin, outMin, breakMin }: DatedShift): EntryForm {
  return { date, inMin: formatClock(inMin), outMin: formatClock(outMin), breakMin: `${breakMin}` };
}

export function readEntry(form: EntryForm): FormReading<DatedShift, EntryField> {
  const day = readFields<{ date: string }>({ date: readDate(form.date) });
  const shift = readShift(form);
  return {
    value: day.value && shift.value && { ...day.value, ...shift.value },
    problems: { ...day.problems, ...shift.problems },
  };
}

export function entryFields(personId: string, shift: DatedShift): Unstamped<WorkEntry> {
  return { personId, ...shift, crossesMidnight: crossesMidnight(shift) };
}

function startOf({ date, inMin }: DatedShift): number {
  return dayNumber(date) * MINUTES_A_DAY + inMin;
}

export function inTimeOrder<T extends DatedShift>(entries: readonly T[]): T[] {
  return [...entries].sort((a, b) => startOf(a) - startOf(b));
}

/** Touching ends do not overlap. */
export function overlaps(a: DatedShift, b: DatedShift): boolean {
  const gap = startOf(b) - startOf(a);
  return gap < spanMinutes(a) && -gap < spanMinutes(b);
}

/** What the user is asked about before a shift is saved. `unchecked`: it may overlap an unread entry. */
export type Doubt = "third-entry" | "long-shift" | "unchecked";

/** `before` is the entry being corrected: what was already confirmed is not asked again. */
export function doubtsAbout(
  shift: DatedShift,
  others: readonly DatedShift[],
  before?: DatedShift,
): Doubt[] {
  const doubts: Doubt[] = [];
  const sameDay = others.filter((other) => other.date === shift.date);
  if (sameDay.length >= 2 && before?.date !== shift.date) doubts.push("third-entry");
  const keepsTimes = before?.inMin === shift.inMin && before.outMin === shift.outMin;
  if (isUnusuallyLong(shift) && !keepsTimes) doubts.push("long-shift");
  return doubts;
}
