import { liveKey, pageKey, pageKeysIn } from "./keys";
import { pageText } from "./pageFormat";
import type { Storage } from "./storage";
import { eachWithProgress, type Progress, stage } from "./turns";

export interface NewPage {
  shelf: string;
  rows: readonly unknown[];
}

export interface Rewrite {
  pages: readonly NewPage[];
  /** Keys of unreadable pages that stay part of the data, in case they can be read again. */
  carried: readonly string[];
  /** Throws unless `text` is a readable page of that shelf. */
  check: (shelf: string, text: string) => void;
}

/** Removes what a killed or failed rewrite left: the marker first, so none of it goes live. */
async function dropUnfinished({ store, directory }: Storage): Promise<void> {
  await store.remove(liveKey(directory.generation + 1));
  for (const page of pageKeysIn(await store.keys())) {
    if (page.generation > directory.generation) await store.remove(page.key);
  }
}

/** Removes the superseded pages. One that cannot be read or removed is left alone. */
async function sweep(
  { store, directory }: Storage,
  { carried, check }: Rewrite,
  progress: Progress,
): Promise<void> {
  const old = pageKeysIn(await store.keys()).filter(
    (page) => page.generation < directory.generation && !carried.includes(page.key),
  );
  await eachWithProgress(old, progress, async ({ key, shelf }) => {
    try {
      check(shelf, (await store.get(key)) ?? "");
      await store.remove(key);
    } catch {
      // No longer part of the data, so it only takes up room.
    }
  });
  await store.remove(liveKey(directory.generation - 1));
}

/**
 * Replaces all data, or none: the pages go into the next generation, and one final write makes it
 * live. False, with nothing changed, when storage fails. Call it inside `Storage.read`.
 */
export async function rewriteAll(
  storage: Storage,
  rewrite: Rewrite,
  progress: Progress,
): Promise<boolean> {
  const { store, directory } = storage;
  if (!directory.listed) return false;
  const generation = directory.generation + 1;
  const keys = [...rewrite.carried];
  try {
    await dropUnfinished(storage);
    await eachWithProgress(rewrite.pages, stage(progress, 0, 0.6), async ({ shelf, rows }) => {
      const key = pageKey(generation, shelf, keys.length + 1);
      keys.push(key);
      await store.set(key, pageText(rows));
    });
    await store.set(liveKey(generation), rewrite.carried.join("\n"));
  } catch {
    await dropUnfinished(storage).catch(() => undefined);
    return false;
  }
  storage.writes.discard();
  storage.unreadablePages.clear();
  directory.switchTo(generation, keys);
  await sweep(storage, rewrite, stage(progress, 0.6, 1)).catch(() => undefined);
  return true;
}
