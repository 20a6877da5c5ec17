import { create } from "zustand";

import { addHistory, updateHistory } from "@/data/history";
import { AMOUNTS, type Notation, TIMES } from "@/rules/calculator/notation";
import type { FinishedRow } from "@/rules/calculator/state";
import { asRow, type HistoryItem } from "@/rules/history";
import type { Stamped } from "@/rules/records";

import { db } from "./database";
import { stamp } from "./stamp";

/** The calculator's latest row, which carrying on or correcting updates. */
export const useOpenRow = create<{ row: Stamped | null }>(() => ({ row: null }));

function itemOf(stamped: Stamped, row: FinishedRow, notation: Notation): HistoryItem {
  const { tokens, result, closedBy } = row;
  const calculated = asRow(tokens, result, notation);
  return { ...stamped, ...calculated, ...(closedBy && { closedBy }), note: "", saved: false };
}

/** Returns at once: a key press never waits for storage. */
export function logCalculation(finished: FinishedRow): void {
  const open = finished.updates ? useOpenRow.getState().row : null;
  const row = stamp(open ?? undefined);
  useOpenRow.setState({ row });
  void (open ? updateHistory : addHistory)(db, itemOf(row, finished, AMOUNTS));
}

export function logTime(finished: FinishedRow): void {
  void addHistory(db, itemOf(stamp(), finished, TIMES));
}

/** Once the user or an import has changed a row, the keypad writes a new one instead. */
export function releaseRow(id?: string): void {
  const { row } = useOpenRow.getState();
  if (row && (id === undefined || id === row.id)) useOpenRow.setState({ row: null });
}
