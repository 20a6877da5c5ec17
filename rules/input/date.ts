import { isDate, writeDate } from "../time/calendar";
import { accept, type Reading, refuse } from "./reading";
import { toAscii } from "./text";

/** Year first: `2027-01-11`, `2027/1/11`, `2027年1月11日` or `20270111`. */
export function readDate(typed: string): Reading<string> {
  const text = toAscii(typed);
  if (!text) return refuse("missing");
  const [, year, month, day] =
    /^(\d{4})\s*[-/.・年]\s*(\d\d?)\s*[-/.・月]\s*(\d\d?)\s*日?\s*(?:\(\D+\))?$/.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    [];
  if (!year) return refuse("not-a-date");
  const date = writeDate({ year: Number(year), month: Number(month), day: Number(day) });
  return isDate(date) ? accept(date) : refuse("no-such-date");
}
