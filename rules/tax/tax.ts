import type { Decimal } from "../number/decimal";
import { type Rounding, roundToYen } from "../number/rounding";

/** A whole percent. */
export type TaxRate = number;

/** The rates that are always offered. Stored data does not depend on this list. */
export const TAX_RATES: readonly TaxRate[] = [8, 10];

export const DEFAULT_RATE: TaxRate = 10;

/** Whether a rate is valid in data, offered or not. */
export function isTaxRate(rate: unknown): rate is TaxRate {
  return typeof rate === "number" && Number.isInteger(rate) && rate >= 0 && rate <= 99;
}

/** The rates to choose from, lowest first. `inUse` adds those that data holds, offered or not. */
export function offeredRates(extraRate: TaxRate | null, inUse: Iterable<TaxRate> = []): TaxRate[] {
  const rates = new Set([...TAX_RATES, ...inUse]);
  if (extraRate !== null) rates.add(extraRate);
  return [...rates].sort((a, b) => a - b);
}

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

/** An invoice's tax on a rate's exclusive and inclusive amounts: exact, then rounded once. */
export function invoiceTax(
  exclusive: Decimal,
  inclusive: Decimal,
  rate: TaxRate,
  rounding: Rounding,
): Decimal {
  // Over one common denominator, so that a single division decides the rounding.
  const scaled = exclusive.times(100 + rate).plus(inclusive.times(100));
  return roundToYen(scaled.times(rate).div(100 * (100 + rate)), rounding);
}
