import type { Decimal } from "../number/decimal";
import { type Rounding, roundToYen } from "../number/rounding";

/** The consumption tax rates, in percent. They change by law, so they stand only here. */
export const TAX_RATES = [8, 10] as const;
export type TaxRate = (typeof TAX_RATES)[number];

export const DEFAULT_RATE: TaxRate = 10;

export interface TaxSplit {
  preTax: Decimal;
  tax: Decimal;
  inclusive: Decimal;
}

/** Tax-In: the rounding applies to the tax. */
export function addTax(preTax: Decimal, rate: TaxRate, rounding: Rounding): TaxSplit {
  const tax = roundToYen(preTax.times(rate).div(100), rounding);
  return { preTax, tax, inclusive: preTax.plus(tax) };
}

/** Tax-Out: the rounding applies to the pre-tax part. */
export function removeTax(inclusive: Decimal, rate: TaxRate, rounding: Rounding): TaxSplit {
  const preTax = roundToYen(inclusive.times(100).div(100 + rate), rounding);
  return { preTax, tax: inclusive.minus(preTax), inclusive };
}
