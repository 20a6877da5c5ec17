import { offeredRates, TAX_RATES, type TaxRate } from "./tax";
import type { TaxLine } from "./totals";

export type LineAmount = Pick<TaxLine, "amount" | "quantity">;

/** The price that was multiplied, or null for a line that was keyed as one amount. */
export function unitPrice({ amount, quantity }: LineAmount): number | null {
  return quantity && amount % quantity === 0 ? amount / quantity : null;
}

export interface LineList {
  /** Lowest first. */
  rates: TaxRate[];
  /** Where its lines stand in the receipt, from 0, in the order of entry. */
  places: number[];
}

/** A list for 8% and one for 10%. Any other rates share a third, so that all fit side by side. */
export function listLines(lines: readonly TaxLine[], extraRate: TaxRate | null): LineList[] {
  const lists: LineList[] = [];
  const others: LineList = { rates: [], places: [] };
  const listAt = new Map<TaxRate, LineList>();
  const inUse = lines.map((line) => line.rate);
  for (const rate of offeredRates(extraRate, inUse)) {
    const list: LineList = TAX_RATES.includes(rate) ? { rates: [], places: [] } : others;
    if (list.rates.length === 0) lists.push(list);
    list.rates.push(rate);
    listAt.set(rate, list);
  }
  inUse.forEach((rate, place) => listAt.get(rate)?.places.push(place));
  return lists;
}

/** The receipt with removed lines back at their place. Lines added since then stay. */
export function withLinesBack(
  lines: readonly TaxLine[],
  removed: readonly TaxLine[],
  place: number,
): TaxLine[] {
  const present = new Set(lines.map((line) => line.id));
  const missing = removed.filter((line) => !present.has(line.id));
  return [...lines.slice(0, place), ...missing, ...lines.slice(place)];
}
