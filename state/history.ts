import { create } from "zustand";

import { type HistoryList, newestHistory, removeHistory, updateHistory } from "@/data/history";
import type { HistoryItem } from "@/rules/history";
import type { Unstamped } from "@/rules/records";
import { localDate } from "@/rules/time/calendar";

import { db, showing } from "./database";
import { stamp } from "./stamp";
import { releaseRow } from "./historyLog";

const ROWS_AT_A_TIME = 30;

/** The rows on screen. New calculations join them at the next refresh, not at each key. */
export const useHistory = create<{ list: HistoryList | null; today: string }>(() => ({
  list: null,
  today: "",
}));

let wanted = ROWS_AT_A_TIME;

export async function refreshHistory(): Promise<void> {
  useHistory.setState({ list: await newestHistory(db, wanted), today: localDate(Date.now()) });
}

export async function showOlderHistory(): Promise<void> {
  const { list } = useHistory.getState();
  if (!list?.hasMore) return;
  wanted += ROWS_AT_A_TIME;
  await refreshHistory();
}

export function changeRow(
  item: HistoryItem,
  change: Partial<Unstamped<HistoryItem>>,
): Promise<boolean> {
  releaseRow(item.id);
  return showing(updateHistory(db, { ...item, ...change, ...stamp(item) }), refreshHistory);
}

export function deleteRow(id: string): Promise<boolean> {
  releaseRow(id);
  return showing(removeHistory(db, id), refreshHistory);
}
