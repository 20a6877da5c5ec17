import { groupBy } from "@/rules/records";

import { markedGenerations, markerKey, pageKey, type PageKey, pageKeysIn } from "./keys";
import type { KeyValueStore } from "./keyValue";
import type { Contents } from "./pageFormat";

/** One stored value. A new page has no key until it is first written. */
export interface Page extends Partial<PageKey> {
  readonly shelf: string;
  contents?: Contents<unknown>;
}

/** Which pages make up the user's data. It reads keys, never pages. */
export class Directory {
  generation = 0;
  /** False until the keys have been read. Pages made meanwhile wait in memory. */
  listed = false;
  /** Each shelf's pages, oldest first. */
  shelves = new Map<string, readonly Page[]>();
  /** Pages that an import has replaced, or wrote before it was stopped. */
  leftovers: PageKey[] = [];
  private lastNumber = 0;

  async list(store: KeyValueStore): Promise<void> {
    const keys = await store.keys();
    const generation = Math.max(0, ...markedGenerations(keys));
    const pages = pageKeysIn(keys);
    const hasOlder = pages.some((page) => page.generation < generation);
    const marker = hasOlder ? await store.get(markerKey(generation)) : "";
    if (marker !== null) this.adopt(generation, pages, marker.split("\n"));
  }

  /** `carried` names the older pages that an import could not read, and so kept. */
  adopt(generation: number, pages: readonly PageKey[], carried: readonly string[]): void {
    const isLive = (page: PageKey): boolean =>
      page.generation === generation || carried.includes(page.key);
    const waiting = [...this.shelves.values()].flat();
    this.shelves = groupBy<Page>([...pages.filter(isLive), ...waiting], (page) => page.shelf);
    this.leftovers = pages.filter((page) => !isLive(page));
    this.lastNumber = pages.reduce((last, page) => Math.max(last, page.number), 0);
    this.generation = generation;
    this.listed = true;
  }

  pagesOf(shelf: string): readonly Page[] {
    return this.shelves.get(shelf) ?? [];
  }

  addPage(shelf: string): Page {
    const page = { shelf };
    this.shelves.set(shelf, [...this.pagesOf(shelf), page]);
    return page;
  }

  dropPage(page: Page): void {
    const rest = this.pagesOf(page.shelf).filter((other) => other !== page);
    if (rest.length > 0) this.shelves.set(page.shelf, rest);
    else this.shelves.delete(page.shelf);
  }

  /** Numbers only rise, so a fresh key never lands on a value that is there, readable or not. */
  keyOf(page: Page): string {
    page.key ??= pageKey(this.generation, page.shelf, ++this.lastNumber);
    return page.key;
  }
}
