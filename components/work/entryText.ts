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

/** The day and the times, with all that a slip could hide in: the break, and another year. */
export function entryLines(shift: DatedShift, t: Catalogue): [day: string, times: string] {
  const times = `${timesText(shift, t)} · ${t.entries.breakOf(shift.breakMin)}`;
  return [nearDayText(shift.date, today(), t), times];
}

export function savedMessage(shift: DatedShift, t: Catalogue): Message {
  const [day, times] = entryLines(shift, t);
  return { text: t.common.savedNamed(day), cause: times };
}
