import { accept, andThen, type FormReading, readFields, refuse } from "../input/reading";
import { readBreak, readTime } from "../input/time";
import { MINUTES_A_DAY } from "./clock";

/** Clock times as minutes from midnight. An earlier clock-out falls on the next day. */
export interface Shift {
  inMin: number;
  outMin: number;
  breakMin: number;
}

export const SHIFT_FIELDS = ["inMin", "outMin", "breakMin"] as const;
export type ShiftField = (typeof SHIFT_FIELDS)[number];

export function crossesMidnight({ inMin, outMin }: Shift): boolean {
  return outMin < inMin;
}

export function spanMinutes(shift: Shift): number {
  return shift.outMin - shift.inMin + (crossesMidnight(shift) ? MINUTES_A_DAY : 0);
}

export function workedMinutes(shift: Shift): number {
  return spanMinutes(shift) - shift.breakMin;
}

/** 22:00 to 05:00, for each night that a shift under 24 hours can touch. */
const NIGHTS = [0, 1, 2].map((day) => ({
  from: day * MINUTES_A_DAY - 2 * 60,
  to: day * MINUTES_A_DAY + 5 * 60,
}));

/** A card does not say when the break fell, so it comes off the night only where it must. */
export function nightMinutes(shift: Shift): number {
  const end = shift.inMin + spanMinutes(shift);
  const overlap = NIGHTS.reduce(
    (total, { from, to }) => total + Math.max(0, Math.min(end, to) - Math.max(shift.inMin, from)),
    0,
  );
  return Math.min(overlap, workedMinutes(shift));
}

/** Over 16 hours is usually a slip, such as 6:00 for 18:00. */
export function isUnusuallyLong(shift: Shift): boolean {
  return spanMinutes(shift) > 16 * 60;
}

export function overtimeBeyond(shift: Shift, regularMinutes: number): number {
  return Math.max(0, workedMinutes(shift) - regularMinutes);
}

/** The one reader of a shift, for Time Mode and Work Entry. A clock-out of 25:30 is 1:30. */
export function readShift(texts: Record<ShiftField, string>): FormReading<Shift, ShiftField> {
  const { value, problems } = readFields<Shift>({
    inMin: andThen(readTime(texts.inMin), (time) =>
      time < MINUTES_A_DAY ? accept(time) : refuse("clock-in-too-late"),
    ),
    outMin: readTime(texts.outMin),
    breakMin: readBreak(texts.breakMin),
  });
  if (!value) return { value, problems };
  if (value.outMin === value.inMin) return { value: null, problems: { outMin: "same-times" } };
  if (spanMinutes(value) >= MINUTES_A_DAY) {
    return { value: null, problems: { outMin: "shift-too-long" } };
  }
  if (workedMinutes(value) <= 0) return { value: null, problems: { breakMin: "break-too-long" } };
  return { value: { ...value, outMin: value.outMin % MINUTES_A_DAY }, problems };
}

/** The typed clock-out where it was read as the next day's, whatever the break. */
export function nextDayClockOut(texts: Record<ShiftField, string>): number | null {
  const { value } = readShift({ ...texts, breakMin: "" });
  return value && crossesMidnight(value) ? value.outMin : null;
}
