import { addHistory, updateHistory } from "@/data/history";
import type { FinishedRow } from "@/rules/calculator/state";
import { calculatorMode, type HistoryItem, type HistoryMode } from "@/rules/history";

import { db } from "./database";
import { stamp } from "./stamp";

/** The calculator's latest row, which carrying on from a `%` or tax result updates. */
let openRow: HistoryItem | null = null;

function append(mode: HistoryMode, { tokens, result }: FinishedRow): HistoryItem {
  const item = { ...stamp(), mode, tokens, result, note: "", saved: false };
  void addHistory(db, item);
  return item;
}

/** Returns at once: a key press never waits for storage. */
export function logCalculation(row: FinishedRow): void {
  const mode = calculatorMode(row.tokens);
  if (row.updates && openRow) {
    openRow = { ...openRow, ...stamp(openRow), mode, tokens: row.tokens, result: row.result };
    void updateHistory(db, openRow);
  } else {
    openRow = append(mode, row);
  }
}

export function logTime(row: FinishedRow): void {
  append("time", row);
}

/** Once the user or an import has changed a row, the keypad writes a new one instead. */
export function releaseRow(id?: string): void {
  if (id === undefined || id === openRow?.id) openRow = null;
}
