import Base from "decimal.js";

/** Decimal arithmetic that carries 40 significant digits. */
export const Decimal = Base.clone({ precision: 40, rounding: Base.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- the constructor and its instance type
export type Decimal = Base;

export const ZERO: Decimal = new Decimal(0);

/** Digits on the display, the 0 before a point included. */
export const DISPLAY_DIGITS = 12;

/**
 * A division leaves an error in the last few of the 40 digits, which can turn an exact half into
 * …4999. Rounding those digits away first keeps the visible rounding true to exact arithmetic.
 */
const TRUSTED_DIGITS = 32;

/** The number as the display shows it, or null when it has more than 12 integer digits. */
export function fitDisplay(value: Decimal): Decimal | null {
  const integerDigits = Math.max(value.e + 1, 1);
  if (integerDigits > DISPLAY_DIGITS) return null;
  const places = DISPLAY_DIGITS - integerDigits;
  if (value.decimalPlaces() <= places) return value;
  const shown = value.toSignificantDigits(TRUSTED_DIGITS).toDecimalPlaces(places);
  return shown.e < DISPLAY_DIGITS ? shown : null;
}

/** Digits only: no exponent, no trailing zeros and no −0. */
export function plain(value: Decimal): string {
  return value.toFixed();
}

/** With the digits that a chain carries, and short enough for a history row. */
export function exact(value: Decimal): string {
  return plain(value.toDecimalPlaces(40));
}

export function sum(values: readonly Base.Value[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), ZERO);
}
