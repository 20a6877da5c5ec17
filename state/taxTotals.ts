import { create } from "zustand";

import { newId } from "@/device/ids";
import {
  type AmountEntry,
  type AmountKey,
  amountOf,
  BLANK_AMOUNT,
  editAmount,
  entryOf,
} from "@/rules/tax/amountEntry";
import { withLinesBack } from "@/rules/tax/lines";
import type { TaxRate } from "@/rules/tax/tax";
import { MAX_TAX_LINES, type TaxLine } from "@/rules/tax/totals";

import { allow } from "./access";
import { changeSettings, useSettings } from "./settings";
import { storeTaxLines, useTaxLines } from "./taxLines";

/** A line as it is being keyed. */
interface Draft {
  entry: AmountEntry;
  /** Null until the switch is used: the stored choice then holds. */
  inclusive: boolean | null;
}

export interface Correction extends Draft {
  line: TaxLine;
  /** The line's number on the receipt, from 1. */
  number: number;
}

interface TaxTotalsState {
  next: Draft;
  /** While there is one, the keys and the switch work on it, and `next` waits. */
  correction: Correction | null;
}

export type LineRefusal = "empty" | "too-large" | "full";

/** A change that was made, and the way to take it back. */
export interface LineChange {
  line: TaxLine;
  /** Absent for a new line, which is simply deleted. */
  undo?: Undo;
}

/** False when the receipt has no room for the lines that would come back. */
export type Undo = () => boolean;

export const useTaxTotals = create<TaxTotalsState>(() => ({
  next: { entry: BLANK_AMOUNT, inclusive: null },
  correction: null,
}));

export function draftOf({ next, correction }: TaxTotalsState): Draft {
  return correction ?? next;
}

function changeDraft(change: Partial<Draft>): void {
  useTaxTotals.setState(({ next, correction }) =>
    correction ? { correction: { ...correction, ...change } } : { next: { ...next, ...change } },
  );
}

function receipt(): readonly TaxLine[] {
  return useTaxLines.getState().lines ?? [];
}

export function typeAmount(key: AmountKey): void {
  if (!allow("TaxTotals")) return;
  changeDraft({ entry: editAmount(draftOf(useTaxTotals.getState()).entry, key) });
}

/** The draft takes the choice at once, since a rate key can land before the settings change. */
export function chooseInclusive(inclusive: boolean): void {
  changeDraft({ inclusive });
  if (!useTaxTotals.getState().correction) void changeSettings({ linesInclusive: inclusive });
}

export function startCorrection(line: TaxLine, number: number): void {
  if (!allow("TaxTotals")) return;
  const { inclusive } = line;
  useTaxTotals.setState({ correction: { line, number, entry: entryOf(line), inclusive } });
}

export function endCorrection(): void {
  useTaxTotals.setState({ correction: null });
}

/** An amount typed on the next visit must not land on a line chosen in this one. */
export function leaveTaxTotals(): void {
  useTaxTotals.setState(({ next }) => ({ next: { ...next, inclusive: null }, correction: null }));
}

function replaceLine(line: TaxLine): true {
  endCorrection();
  void storeTaxLines(receipt().map((other) => (other.id === line.id ? line : other)));
  return true;
}

/** A refused amount stays to be mended with ⌫, but the next one must not run into it. */
function refused({ entry }: Draft, why: LineRefusal): LineRefusal {
  changeDraft({ entry: { ...entry, restart: BLANK_AMOUNT } });
  return why;
}

/** Adds the draft at `rate`, or puts it in the place of the line being corrected. */
export function enterLine(rate: TaxRate): LineChange | LineRefusal | null {
  const { lines } = useTaxLines.getState();
  if (!allow("TaxTotals") || !lines) return null;
  const state = useTaxTotals.getState();
  const draft = draftOf(state);
  const amount = amountOf(draft.entry);
  // A rate key pressed twice finds nothing to add, which needs no message.
  if (amount === "empty" && !state.correction && draft.entry.quantity === null) return null;
  if (typeof amount === "string") return refused(draft, amount);
  const inclusive = draft.inclusive ?? useSettings.getState().linesInclusive;
  const before = state.correction?.line;
  const line = { id: before?.id ?? newId(), rate, ...amount, inclusive };
  if (before) {
    replaceLine(line);
    return { line, undo: () => replaceLine(before) };
  }
  if (lines.length >= MAX_TAX_LINES) return refused(draft, "full");
  changeDraft({ entry: BLANK_AMOUNT });
  void storeTaxLines([...lines, line]);
  return { line };
}

function removeLines(place: number, count: number): Undo | null {
  if (!allow("TaxTotals") || place < 0) return null;
  const lines = [...receipt()];
  const removed = lines.splice(place, count);
  endCorrection();
  void storeTaxLines(lines);
  return () => {
    const restored = withLinesBack(receipt(), removed, place);
    if (restored.length > Math.max(MAX_TAX_LINES, lines.length + count)) return false;
    endCorrection();
    void storeTaxLines(restored);
    return true;
  };
}

export function deleteLine(id: string): Undo | null {
  const place = receipt().findIndex((line) => line.id === id);
  return removeLines(place, 1);
}

export function clearLines(): Undo | null {
  const undo = removeLines(0, receipt().length);
  if (undo) changeDraft({ entry: BLANK_AMOUNT });
  return undo;
}
