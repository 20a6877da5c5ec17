import { create } from "zustand";

import { addTaxLine, clearTaxLines, loadTaxLines, removeTaxLine } from "@/data/taxLines";
import { newId } from "@/device/ids";
import {
  type AmountEntry,
  type AmountKey,
  amountValue,
  BLANK_AMOUNT,
  editAmount,
} from "@/rules/tax/amountEntry";
import type { TaxRate } from "@/rules/tax/tax";
import { MAX_TAX_LINES, type TaxLine } from "@/rules/tax/totals";

import { allow } from "./access";
import { db, showing } from "./database";

interface TaxTotalsState {
  /** Null until loaded. */
  lines: TaxLine[] | null;
  entry: AmountEntry;
  /** Whether the next line's amount includes its tax. */
  inclusive: boolean;
}

export const useTaxTotals = create<TaxTotalsState>(() => ({
  lines: null,
  entry: BLANK_AMOUNT,
  inclusive: false,
}));

export async function refreshTaxLines(): Promise<void> {
  const lines = await loadTaxLines(db);
  // A receipt taken up again after a restart goes on the way that it was being entered.
  const resumed = useTaxTotals.getState().lines ? undefined : lines.at(-1);
  useTaxTotals.setState({ lines, ...(resumed && { inclusive: resumed.inclusive }) });
}

export function typeAmount(key: AmountKey): void {
  if (allow("TaxTotals")) useTaxTotals.setState(({ entry }) => ({ entry: editAmount(entry, key) }));
}

export function chooseInclusive(inclusive: boolean): void {
  useTaxTotals.setState({ inclusive });
}

/** The new line, or why there is none. A refused amount stays typed. */
export function addLine(rate: TaxRate): TaxLine | "full" | null {
  const { lines, entry, inclusive } = useTaxTotals.getState();
  const amount = amountValue(entry);
  if (!allow("TaxTotals") || amount === null) return null;
  if ((lines?.length ?? 0) >= MAX_TAX_LINES) return "full";
  const line = { id: newId(), rate, amount, inclusive };
  useTaxTotals.setState({ entry: BLANK_AMOUNT });
  void showing(addTaxLine(db, line), refreshTaxLines);
  return line;
}

export async function deleteLine(id: string): Promise<boolean> {
  return allow("TaxTotals") && showing(removeTaxLine(db, id), refreshTaxLines);
}

export function clearLines(): Promise<boolean> {
  useTaxTotals.setState({ entry: BLANK_AMOUNT });
  return showing(clearTaxLines(db), refreshTaxLines);
}
