import type { HistoryItem } from "@/rules/history";
import { newestOfEach } from "@/rules/records";

import type { Database } from "./database";

export interface HistoryList {
  items: HistoryItem[];
  hasMore: boolean;
}

/** The newest `count` rows. It reads only the pages that hold them. */
export async function newestHistory(
  db: Database,
  count: number,
  starredOnly: boolean = false,
): Promise<HistoryList> {
  const found = await db.storage.read(() => db.history.newest(starredOnly ? Infinity : count + 1));
  const rows = found.filter((row) => row.saved || !starredOnly);
  return { items: newestOfEach(rows.slice(0, count)), hasMore: rows.length > count };
}

export function addHistory(db: Database, item: HistoryItem): Promise<boolean> {
  return db.storage.change(() => db.history.add(item));
}

export function updateHistory(db: Database, item: HistoryItem): Promise<boolean> {
  return db.storage.change(() => db.history.put(item));
}

export function removeHistory(db: Database, id: string): Promise<boolean> {
  return db.storage.change(() => db.history.remove(id));
}

export function removeUnstarred(db: Database): Promise<boolean> {
  return db.storage.change(async () => {
    for (const row of await db.history.newest(Infinity)) {
      if (!row.saved) await db.history.remove(row.id);
    }
  });
}
