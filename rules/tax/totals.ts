import { Decimal } from "../number/decimal";
import type { Rounding } from "../number/rounding";
import { invoiceTax, offeredRates, type TaxRate } from "./tax";

export interface TaxLine {
  id: string;
  rate: TaxRate;
  /** Whole yen; negative for a discount. */
  amount: number;
  inclusive: boolean;
  /** Set when the line was keyed as price × quantity. `amount` is still the whole line's. */
  quantity?: number;
}

/** This many 12-digit lines, with tax, stay under 2^53, so sums of whole yen are exact. */
export const MAX_TAX_LINES = 1000;

export const TOTAL_PARTS = ["preTax", "tax", "inclusive"] as const;
export type TotalPart = (typeof TOTAL_PARTS)[number];

/** Whole yen. */
export type Total = Record<TotalPart, number>;

export interface Totals {
  byRate: (Total & { rate: TaxRate })[];
  grand: Total;
}

export interface ReceiptTotals {
  /** Rounded on each line, for every rate that is offered or in use. */
  perLine: Totals;
  /** Rounded once for each rate in use. Null where that changes no figure. */
  invoice: Totals | null;
}

/** One rate's amounts as they were entered, and their tax rounded line by line. */
interface Sums {
  exclusive: number;
  inclusive: number;
  taxAdded: number;
  taxIncluded: number;
}

const NO_SUMS: Sums = { exclusive: 0, inclusive: 0, taxAdded: 0, taxIncluded: 0 };

/**
 * An exact division of integers, rounded like `roundToYen`. Every new line totals the whole receipt
 * again, which in decimal.js would take longer than a frame.
 */
function divideToYen(top: number, bottom: number, rounding: Rounding): number {
  const rest = top % bottom;
  const goesUp = rounding === "up" || (rounding === "nearest" && 2 * Math.abs(rest) >= bottom);
  return (top - rest) / bottom + (goesUp ? Math.sign(rest) : 0);
}

function sumByRate(lines: readonly TaxLine[], rounding: Rounding): Map<TaxRate, Sums> {
  const byRate = new Map<TaxRate, Sums>();
  for (const { rate, amount, inclusive } of lines) {
    const sums = byRate.get(rate) ?? { ...NO_SUMS };
    byRate.set(rate, sums);
    if (inclusive) {
      sums.inclusive += amount;
      sums.taxIncluded += amount - divideToYen(amount * 100, 100 + rate, rounding);
    } else {
      sums.exclusive += amount;
      sums.taxAdded += divideToYen(amount * rate, 100, rounding);
    }
  }
  return byRate;
}

function totalOf(inclusive: number, tax: number): Total {
  return { preTax: inclusive - tax, tax, inclusive };
}

function roundedPerLine({ exclusive, inclusive, taxAdded, taxIncluded }: Sums): Total {
  return totalOf(exclusive + taxAdded + inclusive, taxAdded + taxIncluded);
}

/** Inclusive lines are paid as they stand, so only the exclusive lines' tax adds to the total. */
function roundedOnce({ exclusive, inclusive }: Sums, rate: TaxRate, rounding: Rounding): Total {
  const taxWith = (included: number): number =>
    invoiceTax(new Decimal(exclusive), new Decimal(included), rate, rounding).toNumber();
  return totalOf(exclusive + taxWith(0) + inclusive, taxWith(inclusive));
}

function totalRates(rates: readonly TaxRate[], totalAt: (rate: TaxRate) => Total): Totals {
  const byRate = rates.map((rate) => ({ ...totalAt(rate), rate }));
  const sum = (part: TotalPart): number => byRate.reduce((yen, row) => yen + row[part], 0);
  return { byRate, grand: totalOf(sum("inclusive"), sum("tax")) };
}

export function totalTaxLines(
  lines: readonly TaxLine[],
  rounding: Rounding,
  extraRate: TaxRate | null,
): ReceiptTotals {
  const sums = sumByRate(lines, rounding);
  const rates = offeredRates(extraRate, sums.keys());
  const perLineAt = (rate: TaxRate): Total => roundedPerLine(sums.get(rate) ?? NO_SUMS);
  const invoice = totalRates(
    rates.filter((rate) => sums.has(rate)),
    (rate) => roundedOnce(sums.get(rate) ?? NO_SUMS, rate, rounding),
  );
  const differs = invoice.byRate.some((row) =>
    TOTAL_PARTS.some((part) => row[part] !== perLineAt(row.rate)[part]),
  );
  return { perLine: totalRates(rates, perLineAt), invoice: differs ? invoice : null };
}
