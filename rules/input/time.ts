import { digitsToMinutes } from "../time/clock";
import { accept, andThen, type Reading, refuse } from "./reading";
import { toAscii } from "./text";

function toMinutes(text: string): Reading<number> {
  if (/^\d+$/.test(text)) {
    // By the digit rule a lone 9 or 26 is minutes, but whoever types it in a form means hours.
    const couldBeHour = text.length <= 2 && Number(text) > 0;
    return couldBeHour ? refuse("hour-or-minutes") : digitsToMinutes(text);
  }
  if (/^\d*[.,]\d+/.test(text)) return refuse("point-in-time");
  const [whole, hours = "0", minutes = "0"] =
    /^(\d+)\s*:\s*(\d\d)(?::00)?$/.exec(text) ??
    /^(?:(\d+)\s*時間?)?\s*(?:(\d+)\s*分?)?$/.exec(text.replace(/半$/, "30")) ??
    [];
  if (!whole) return refuse("not-a-time");
  if (Number(minutes) > 59) return refuse("minutes-over-59");
  return digitsToMinutes(String(Number(hours) * 100 + Number(minutes)));
}

/** The one reader of time fields: `845`, `8:45` and `8時45分` are all 525 minutes. */
export function readSignedTime(typed: string): Reading<number> {
  const text = toAscii(typed);
  if (!text) return refuse("missing");
  if (!text.startsWith("-")) return toMinutes(text);
  return andThen(toMinutes(text.slice(1).trim()), (minutes) => accept(0 - minutes));
}

export function readTime(typed: string): Reading<number> {
  return andThen(readSignedTime(typed), (time) => (time < 0 ? refuse("negative") : accept(time)));
}

/** A break is counted in minutes, so bare digits are minutes here. Empty means no break. */
export function readBreak(typed: string): Reading<number> {
  const [whole, minutes = "0"] = /^(?:(\d+)\s*(?:分|min)?)?$/.exec(toAscii(typed)) ?? [];
  return whole === undefined ? readTime(typed) : accept(Number(minutes));
}
