import type { Page } from "./directory";
import { markedGenerations, markerKey, pageKey, pageKeysIn } from "./keys";
import { pageText, parsePage, type RowFormat } from "./pageFormat";
import type { Storage } from "./storage";
import { eachWithProgress, type Progress } from "./turns";

export interface NewPage {
  shelf: string;
  rows: readonly unknown[];
}

/** Removes all that a stopped rewrite wrote, so that none of it goes live with the next. */
async function dropUnfinished({ store, directory }: Storage): Promise<void> {
  await store.remove(markerKey(directory.generation + 1));
  for (const page of pageKeysIn(await store.keys())) {
    if (page.generation > directory.generation) await store.remove(page.key);
  }
}

/**
 * Replaces all data but the `kept` pages, or none: the pages go into the next generation, and one
 * last write makes it live. False, with nothing changed, when storage fails. Call it in a turn.
 */
export async function rewriteAll(
  storage: Storage,
  pages: readonly NewPage[],
  kept: readonly Page[],
  progress: Progress,
): Promise<boolean> {
  const { store, directory } = storage;
  if (!directory.listed) return false;
  const generation = directory.generation + 1;
  const carried = kept.map((page) => directory.keyOf(page));
  let keys: readonly string[];
  try {
    await dropUnfinished(storage);
    await eachWithProgress([...pages.entries()], progress, ([index, { shelf, rows }]) =>
      store.set(pageKey(generation, shelf, index + 1), pageText(rows)),
    );
    keys = await store.keys();
    await store.set(markerKey(generation), carried.join("\n"));
  } catch {
    await dropUnfinished(storage).catch(() => undefined);
    return false;
  }
  storage.pending.clear();
  storage.unreadable.clear();
  directory.shelves.clear();
  directory.adopt(generation, pageKeysIn(keys), carried);
  return true;
}

/** Removes what rewrites have left behind. An old page that cannot be read is left alone. */
export async function sweep(
  storage: Storage,
  formatOf: (shelf: string) => RowFormat<unknown>,
  progress?: Progress,
): Promise<void> {
  const { store, directory } = storage;
  if (directory.leftovers.length === 0) return;
  await dropUnfinished(storage);
  await eachWithProgress(directory.leftovers, progress, async (page) => {
    const text = await storage.textOf(page);
    if (text && parsePage(text, formatOf(page.shelf)) !== "damaged") await store.remove(page.key);
  });
  directory.leftovers = [];
  for (const generation of markedGenerations(await store.keys())) {
    if (generation < directory.generation) await store.remove(markerKey(generation));
  }
}
