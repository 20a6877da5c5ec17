import { create } from "zustand";

import {
  type HistoryList,
  historyReader,
  removeHistory,
  removeUnstarred,
  updateHistory,
} from "@/data/history";
import type { HistoryItem } from "@/rules/history";
import type { Unstamped } from "@/rules/records";
import { localDate } from "@/rules/time/calendar";

import { allow } from "./access";
import { db } from "./database";
import { refreshAfter, refreshOnRecovery } from "./refresh";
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

let read = historyReader(db);
let wanted = FIRST_ROWS;

async function show(): Promise<void> {
  useHistory.setState({ list: await read(wanted), today: localDate(Date.now()) });
}

export function refreshHistory(): Promise<void> {
  read = historyReader(db, useHistory.getState().starredOnly);
  return show();
}

refreshOnRecovery(["history"], refreshHistory);

/** Drops back to the first rows, for a return to the screen. */
export function showNewestHistory(): Promise<void> {
  wanted = FIRST_ROWS;
  return refreshHistory();
}

export function showStarredOnly(starredOnly: boolean): Promise<void> {
  useHistory.setState({ starredOnly });
  return showNewestHistory();
}

/** Reads on from the last row shown. It does nothing while the list is still catching up. */
export async function showOlderHistory(): Promise<void> {
  const { list } = useHistory.getState();
  if (!list?.hasMore || list.items.length !== wanted) return;
  wanted += OLDER_ROWS;
  await show();
}

/** Starred rows stay. */
export async function clearHistory(): Promise<boolean> {
  if (!allow("change-history")) return false;
  releaseRow();
  return refreshAfter(removeUnstarred(db), showNewestHistory);
}

export async function changeRow(
  item: HistoryItem,
  change: Partial<Unstamped<HistoryItem>>,
): Promise<boolean> {
  if (!allow("change-history")) return false;
  releaseRow(item.id);
  return refreshAfter(updateHistory(db, { ...item, ...change, ...stamp(item) }), refreshHistory);
}

export async function deleteRow(id: string): Promise<boolean> {
  if (!allow("change-history")) return false;
  releaseRow(id);
  return refreshAfter(removeHistory(db, id), refreshHistory);
}
