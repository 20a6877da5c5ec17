import { create } from "zustand";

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
import { storeTaxLines, useTaxLines } from "./taxLines";

interface TaxTotalsState {
  entry: AmountEntry;
  /** Whether the next line's amount includes its tax. */
  inclusive: boolean;
}

export const useTaxTotals = create<TaxTotalsState>(() => ({
  entry: BLANK_AMOUNT,
  inclusive: false,
}));

export function typeAmount(key: AmountKey): void {
  if (allow("TaxTotals")) useTaxTotals.setState(({ entry }) => ({ entry: editAmount(entry, key) }));
}

export function chooseInclusive(inclusive: boolean): void {
  useTaxTotals.setState({ inclusive });
}

/** The new line, or why there is none. A refused amount stays typed. */
export function addLine(rate: TaxRate): TaxLine | "full" | null {
  const { entry, inclusive } = useTaxTotals.getState();
  const lines = useTaxLines.getState().lines ?? [];
  const amount = amountValue(entry);
  if (!allow("TaxTotals") || amount === null) return null;
  if (lines.length >= MAX_TAX_LINES) return "full";
  const line = { id: newId(), rate, amount, inclusive };
  useTaxTotals.setState({ entry: BLANK_AMOUNT });
  void storeTaxLines([...lines, line]);
  return line;
}

export async function deleteLine(id: string): Promise<boolean> {
  return storeTaxLines((useTaxLines.getState().lines ?? []).filter((line) => line.id !== id));
}

export function clearLines(): Promise<boolean> {
  useTaxTotals.setState({ entry: BLANK_AMOUNT });
  return storeTaxLines([]);
}
