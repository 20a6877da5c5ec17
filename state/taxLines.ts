import { create } from "zustand";

import { loadTaxLines, saveTaxLines } from "@/data/taxLines";
import type { TaxLine } from "@/rules/tax/totals";

import { allow } from "./access";
import { db } from "./database";

/** The open receipt, in the order of entry. Null until loaded. */
export const useTaxLines = create<{ lines: readonly TaxLine[] | null }>(() => ({ lines: null }));

export async function refreshTaxLines(): Promise<void> {
  useTaxLines.setState({ lines: await loadTaxLines(db) });
}

/** Shows `lines` at once in the place of the receipt's, and resolves to whether they were stored. */
export async function storeTaxLines(lines: readonly TaxLine[]): Promise<boolean> {
  if (!allow("TaxTotals") || !useTaxLines.getState().lines) return false;
  useTaxLines.setState({ lines });
  return saveTaxLines(db, lines);
}
