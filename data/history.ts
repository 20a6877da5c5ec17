import type { HistoryItem } from "@/rules/history";

import type { Database } from "./database";
import type { Page } from "./storage/directory";

export interface HistoryList {
  items: HistoryItem[];
  hasMore: boolean;
}

type Reader = (count: number) => Promise<HistoryList>;

/** Gives the newest `count` rows. It reads only the pages that hold them, each once. */
export function historyReader(db: Database, starredOnly: boolean = false): Reader {
  const found: HistoryItem[] = [];
  const passed = new Set<string>();
  let unread: Page[] | undefined;
  return (count) =>
    db.storage.turn(async () => {
      const live = new Set(db.history.pages);
      unread = (unread ?? [...live]).filter((page) => live.has(page));
      for (let page; found.length <= count && (page = unread.pop());) {
        const held = await db.history.open(page, !starredOnly);
        if (typeof held === "string") continue;
        for (const row of [...held.rows].reverse()) {
          if (!passed.has(row.id) && (row.saved || !starredOnly)) found.push(row);
          passed.add(row.id);
        }
        for (const id of held.hides) passed.add(id);
      }
      return { items: found.slice(0, count), hasMore: found.length > count };
    });
}

export function newestHistory(db: Database, count: number): Promise<HistoryList> {
  return historyReader(db)(count);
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

/** Rows on a page that cannot be read stay, since they may be starred. */
export function removeUnstarred(db: Database): Promise<boolean> {
  return db.storage.change(async () => {
    for (const page of db.history.pages) {
      const held = await db.history.open(page, false);
      if (typeof held === "string" || held.rows.every((row) => row.saved)) continue;
      db.storage.save(page, { ...held, rows: held.rows.filter((row) => row.saved) });
    }
  });
}
