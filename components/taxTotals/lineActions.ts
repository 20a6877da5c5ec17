import { announce } from "@/components/base/announce";
import { confirm } from "@/components/base/ask";
import { dismissOverlay } from "@/components/base/Overlay";
import { toast } from "@/components/base/Toast";
import type { Catalogue } from "@/locales/en";
import { formatNumber } from "@/rules/number/format";
import type { TaxRate } from "@/rules/tax/tax";
import { MAX_TAX_LINES, type TaxLine } from "@/rules/tax/totals";
import { allow } from "@/state/access";
import {
  clearLines,
  deleteLine,
  enterLine,
  type LineRefusal,
  type Undo,
  useTaxTotals,
} from "@/state/taxTotals";

import { lineName } from "./lineText";

// Each change to the receipt, with what the user is told about it.

function refuse(refusal: LineRefusal, { taxTotals }: Catalogue): void {
  const text = {
    empty: taxTotals.noAmount,
    "too-large": taxTotals.tooLarge,
    full: taxTotals.full(formatNumber(MAX_TAX_LINES)),
  }[refusal];
  toast({ text, danger: true });
}

function offerUndo(text: string, undo: Undo | null, t: Catalogue): void {
  if (!undo) return;
  const takeBack = (): void => {
    // The toast lies over sheets, whose figures would no longer be the receipt's.
    dismissOverlay();
    if (!undo()) refuse("full", t);
  };
  toast({ text, undo: takeBack });
}

export function enterAt(rate: TaxRate, t: Catalogue): void {
  const { correction } = useTaxTotals.getState();
  const change = enterLine(rate);
  if (change === null) return;
  if (typeof change === "string") return refuse(change, t);
  announce(lineName(change.line, t));
  if (correction) offerUndo(t.taxTotals.corrected(correction.number), change.undo ?? null, t);
}

export function removeLine(line: TaxLine, t: Catalogue): void {
  offerUndo(t.common.deletedNamed(formatNumber(line.amount)), deleteLine(line.id), t);
}

export async function clearReceipt(count: number, t: Catalogue): Promise<void> {
  const question = { title: t.taxTotals.clearTitle(count), action: t.taxTotals.clearAll };
  if (allow("TaxTotals") && (await confirm(question)))
    offerUndo(t.taxTotals.cleared(count), clearLines(), t);
}
