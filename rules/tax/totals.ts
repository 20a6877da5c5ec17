import { Decimal, sum } from "../number/decimal";
import { type Rounding } from "../number/rounding";
import { addTax, invoiceTax, removeTax, TAX_RATES, type TaxRate, type TaxSplit } from "./tax";

export interface TaxLine {
  id: string;
  rate: TaxRate;
  /** Whole yen; negative for a discount. */
  amount: number;
  inclusive: boolean;
  /** Set when the line was keyed as price × quantity. `amount` is still the whole line's. */
  quantity?: number;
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
  const total = (inclusive: boolean): Decimal =>
    sum(lines.filter((line) => line.inclusive === inclusive).map((line) => line.amount));
  return invoiceTax(total(false), total(true), rate, rounding);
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
