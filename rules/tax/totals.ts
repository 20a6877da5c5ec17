import { Decimal, sum } from "../number/decimal";
import { type Rounding, roundToYen } from "../number/rounding";
import { addTax, removeTax, TAX_RATES, type TaxRate, type TaxSplit } from "./tax";

export interface TaxLine {
  id: string;
  rate: TaxRate;
  /** Whole yen; negative for a discount. */
  amount: number;
  inclusive: boolean;
}

export const MAX_TAX_LINES = 1000;

export interface RateTotal extends TaxSplit {
  rate: TaxRate;
  /** The tax as an invoice rounds it, once for the rate, where that differs from `tax`. */
  invoiceTax: Decimal | null;
}

export interface TaxTotals {
  byRate: RateTotal[];
  grand: TaxSplit;
}

function addUp(splits: readonly TaxSplit[]): TaxSplit {
  const preTax = sum(splits.map((split) => split.preTax));
  const tax = sum(splits.map((split) => split.tax));
  return { preTax, tax, inclusive: preTax.plus(tax) };
}

function taxRoundedOnce(lines: readonly TaxLine[], rate: TaxRate, rounding: Rounding): Decimal {
  // Over one common denominator, so that a single division decides the rounding.
  const scaled = lines.map((line) =>
    new Decimal(line.amount).times(line.inclusive ? 100 : 100 + rate),
  );
  const exact = sum(scaled)
    .times(rate)
    .div(100 * (100 + rate));
  return roundToYen(exact, rounding);
}

function totalRate(lines: readonly TaxLine[], rate: TaxRate, rounding: Rounding): RateTotal {
  const total = addUp(
    lines.map((line) =>
      (line.inclusive ? removeTax : addTax)(new Decimal(line.amount), rate, rounding),
    ),
  );
  const once = taxRoundedOnce(lines, rate, rounding);
  return { ...total, rate, invoiceTax: once.eq(total.tax) ? null : once };
}

export function linesAt(lines: readonly TaxLine[], rate: TaxRate): TaxLine[] {
  return lines.filter((line) => line.rate === rate);
}

export function totalTaxLines(lines: readonly TaxLine[], rounding: Rounding): TaxTotals {
  const byRate = TAX_RATES.map((rate) => totalRate(linesAt(lines, rate), rate, rounding));
  return { byRate, grand: addUp(byRate) };
}
