import { create } from "zustand";

import {
  type HistoryList,
  newestHistory,
  removeHistory,
  removeUnstarred,
  updateHistory,
} from "@/data/history";
import type { HistoryItem } from "@/rules/history";
import type { Unstamped } from "@/rules/records";
import { localDate } from "@/rules/time/calendar";

import { allow } from "./access";
import { db, showing } from "./database";
import { stamp } from "./stamp";
import { releaseRow } from "./historyLog";

const FIRST_ROWS = 30;
const OLDER_ROWS = 200;

interface HistoryState {
  list: HistoryList | null;
  today: string;
  starredOnly: boolean;
}

/** The rows on screen. New calculations join them at the next refresh, not at each key. */
export const useHistory = create<HistoryState>(() => ({
  list: null,
  today: "",
  starredOnly: false,
}));

let wanted = FIRST_ROWS;

export async function refreshHistory(): Promise<void> {
  const list = await newestHistory(db, wanted, useHistory.getState().starredOnly);
  useHistory.setState({ list, today: localDate(Date.now()) });
}

export function showNewestHistory(): Promise<void> {
  wanted = FIRST_ROWS;
  return refreshHistory();
}

export function showStarredOnly(starredOnly: boolean): Promise<void> {
  useHistory.setState({ starredOnly });
  return showNewestHistory();
}

export async function showOlderHistory(): Promise<void> {
  const { list } = useHistory.getState();
  if (!list?.hasMore) return;
  wanted = list.items.length + OLDER_ROWS;
  await refreshHistory();
}

/** Starred rows stay. */
export async function clearHistory(): Promise<boolean> {
  if (!allow("change-history")) return false;
  releaseRow();
  return showing(removeUnstarred(db), showNewestHistory);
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
