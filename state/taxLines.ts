import { create } from "zustand";

import { loadTaxLines, saveTaxLines } from "@/data/taxLines";
import type { TaxLine } from "@/rules/tax/totals";

import { allow } from "./access";
import { db } from "./database";
import { refreshOnRecovery } from "./refresh";

/** The open receipt, in the order of entry. Null until loaded. */
export const useTaxLines = create<{ lines: readonly TaxLine[] | null }>(() => ({ lines: null }));

export async function refreshTaxLines(): Promise<void> {
  const shown = useTaxLines.getState().lines;
  const lines = await loadTaxLines(db);
  // A line keyed during the read is not among those that it found.
  if (useTaxLines.getState().lines !== shown) return refreshTaxLines();
  useTaxLines.setState({ lines });
}

refreshOnRecovery(["taxLines"], refreshTaxLines);

/** Shows `lines` at once in the place of the receipt's, and resolves to whether they were stored. */
export async function storeTaxLines(lines: readonly TaxLine[]): Promise<boolean> {
  const before = useTaxLines.getState().lines;
  if (!allow("TaxTotals") || !before) return false;
  useTaxLines.setState({ lines });
  return saveTaxLines(db, lines, before);
}
