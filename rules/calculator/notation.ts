import { accept, andThen, type Reading } from "../input/reading";
import { Decimal, DISPLAY_DIGITS, plain } from "../number/decimal";
import { asShown } from "../number/entry";
import { withCommas, withMinus } from "../number/format";
import { CLOCK_DIGITS, digitsAsClock, digitsToMinutes, formatClock } from "../time/clock";
import { fitted } from "./display";
import { isDecimalText } from "./evaluate";

/** How a formula's numbers are typed and shown. The evaluator sees plain decimals either way. */
export interface Notation {
  /** The most digits that can be typed. */
  digits: number;
  read: (typed: string) => Reading<string>;
  /** What would be typed for a value that is not negative. */
  typedFor: (value: string) => string;
  showTyped: (typed: string) => string;
  show: (value: string) => string;
}

function shortened(value: string): string {
  return value.length > DISPLAY_DIGITS ? fitted(new Decimal(value)) : value;
}

export const AMOUNTS: Notation = {
  digits: DISPLAY_DIGITS,
  read: (typed) => accept(plain(new Decimal(asShown(typed)))),
  typedFor: shortened,
  showTyped: (typed) => withCommas(asShown(typed)),
  show: (value) => (isDecimalText(value) ? withCommas(shortened(value)) : value),
};

/** Values are minutes, and digits read as a clock: 845 is 8:45. */
export const TIMES: Notation = {
  digits: CLOCK_DIGITS,
  read: (typed) => andThen(digitsToMinutes(typed), (minutes) => accept(String(minutes))),
  typedFor: (value) => formatClock(Number(value)).replace(":", "").replace(/^0+\B/, ""),
  showTyped: digitsAsClock,
  show: (value) => (isDecimalText(value) ? withMinus(formatClock(Number(value))) : value),
};
