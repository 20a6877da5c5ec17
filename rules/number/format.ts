import { type Decimal, plain } from "./decimal";

interface Parts {
  sign: string;
  whole: string;
  /** With its point, so that a typed `1.` keeps it. */
  fraction: string;
}

/** A hyphen is too short to be seen as a sign. */
const MINUS = "−";

export function withMinus(text: string): string {
  return text.replace(/^-/, MINUS);
}

function split(digits: string): Parts {
  const sign = digits.startsWith("-") ? MINUS : "";
  const point = digits.includes(".") ? digits.indexOf(".") : digits.length;
  return { sign, whole: digits.slice(sign.length, point), fraction: digits.slice(point) };
}

function thousands(whole: string): string {
  return whole.replace(/\B(?=(\d{3})+$)/g, ",");
}

/** `-1234.50` as `−1,234.50`. */
export function withCommas(digits: string): string {
  const { sign, whole, fraction } = split(digits);
  return sign + thousands(whole) + fraction;
}

export function formatNumber(value: Decimal | number): string {
  return withCommas(typeof value === "number" ? String(value) : plain(value));
}

const MYRIAD_UNITS = [
  { unit: "億", from: 0, to: -8 },
  { unit: "万", from: -8, to: -4 },
  { unit: "", from: -4, to: undefined },
];

/** `1234567` as `123万4,567`. Empty below 10,000, and empty groups are left out. */
export function myriadReading(digits: string): string {
  const { sign, whole, fraction } = split(digits);
  if (whole.length < 5) return "";
  const groups = MYRIAD_UNITS.map(({ unit, from, to }) => {
    const group = whole.slice(from, to).replace(/^0+/, "");
    return group && thousands(group) + unit;
  });
  // A fraction needs a digit in front of it: 1万0.5, not 1万.5.
  const zero = fraction && !groups.at(-1) ? "0" : "";
  return sign + groups.join("") + zero + fraction;
}
