import { groupBy } from "@/rules/records";

import { liveGenerationIn, liveKey, pageKey, type PageKey, pageKeysIn } from "./keys";
import type { KeyValueStore } from "./keyValue";

/** One stored value. A new page gets its key when it is first written. */
export interface Page {
  readonly shelf: string;
  key: string | null;
}

/** Which pages make up the user's data. It reads keys, never pages. */
export class Directory {
  generation = 0;
  /** False until the keys have been read. Pages made meanwhile wait in memory. */
  listed = false;
  private shelves = new Map<string, Page[]>();
  private lastNumber = 0;
  private listing: Promise<void> | null = null;

  constructor(private readonly store: KeyValueStore) {}

  /** Reads the keys once, and tries again on each call after a failure. */
  list(): Promise<void> {
    this.listing ??= this.read().catch(() => {
      this.listing = null;
    });
    return this.listing;
  }

  /** Starts over on a generation that has just been made live. */
  switchTo(generation: number, keys: readonly string[]): void {
    this.shelves.clear();
    this.adopt(generation, pageKeysIn(keys));
  }

  /** A shelf's pages, oldest first. */
  pagesOf(shelf: string): readonly Page[] {
    return this.shelves.get(shelf) ?? [];
  }

  shelvesUnder(prefix: string): string[] {
    return [...this.shelves.keys()].filter((shelf) => `${shelf}/`.startsWith(`${prefix}/`));
  }

  addPage(shelf: string): Page {
    const page = { shelf, key: null };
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

  private async read(): Promise<void> {
    const keys = await this.store.keys();
    const generation = liveGenerationIn(keys);
    const carried = generation > 0 ? await this.carriedInto(generation) : [];
    const isLive = (page: PageKey): boolean =>
      page.generation === generation || carried.includes(page.key);
    this.adopt(generation, pageKeysIn(keys).filter(isLive));
  }

  /** The marker names, one a line, the older pages that a Merge could not read and so kept. */
  private async carriedInto(generation: number): Promise<string[]> {
    const marker = await this.store.get(liveKey(generation)).catch(() => null);
    return marker?.split("\n") ?? [];
  }

  private adopt(generation: number, found: readonly PageKey[]): void {
    const waiting = [...this.shelves.values()].flat();
    this.shelves = groupBy([...found, ...waiting], (page) => page.shelf);
    this.lastNumber = found.reduce((last, page) => Math.max(last, page.number), 0);
    this.generation = generation;
    this.listed = true;
  }
}
