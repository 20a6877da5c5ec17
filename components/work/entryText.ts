import type { Message } from "@/components/base/Notice";
import { dayText, nearDayText, today } from "@/components/dates/dateText";
import type { Catalogue } from "@/locales/en";
import { formatClock } from "@/rules/time/clock";
import { crossesMidnight, type Shift } from "@/rules/time/shift";
import type { DatedShift } from "@/rules/work/entry";

/** Such as `22:00 – 6:00 (next day)`. */
export function timesText(shift: Shift, t: Catalogue): string {
  const out = formatClock(shift.outMin);
  return t.dates.range(
    formatClock(shift.inMin),
    crossesMidnight(shift) ? t.time.nextDay(out) : out,
  );
}

export function entryText(shift: DatedShift, t: Catalogue): string {
  return `${dayText(shift.date, t)} ${timesText(shift, t)}`;
}

function timesAndBreak(shift: Shift, t: Catalogue): string {
  return `${timesText(shift, t)} · ${t.entries.breakOf(shift.breakMin)}`;
}

/** All that a slip could hide in: the break, and the year when it is not this one. */
export function entryInFull(shift: DatedShift, t: Catalogue): string {
  return `${nearDayText(shift.date, today(), t)} ${timesAndBreak(shift, t)}`;
}

export function savedMessage(shift: DatedShift, t: Catalogue): Message {
  const text = t.common.savedNamed(nearDayText(shift.date, today(), t));
  return { text, cause: timesAndBreak(shift, t) };
}
