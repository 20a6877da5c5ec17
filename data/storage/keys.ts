/**
 * A page's key is `bc/<generation>/<shelf>/<number>`, and the highest generation with a marker is
 * the user's data. The key list is thus the only index: no second value can fall out of step.
 */

export const COLLECTIONS = [
  "settings",
  "people",
  "holidays",
  "taxLines",
  "history",
  "entries",
] as const;
export type CollectionName = (typeof COLLECTIONS)[number];

export interface PageKey {
  key: string;
  generation: number;
  /** A collection's name, which work entries follow with `/<person>`. */
  shelf: string;
  number: number;
}

/** Version 1 put a month, or `moving`, between a person's shelf and the number. */
const PAGE_KEY = /^bc\/(\d+)\/(entries\/[^/]*|\w+)\/(?:[^/]+\/)?(\d+)$/;

export function pageKey(generation: number, shelf: string, number: number): string {
  return `bc/${generation}/${shelf}/${number}`;
}

export function markerKey(generation: number): string {
  return `bc/${generation}/live`;
}

/** The pages among `keys`, oldest first. */
export function pageKeysIn(keys: readonly string[]): PageKey[] {
  const pages: PageKey[] = [];
  for (const key of keys) {
    const [, generation, shelf, number] = PAGE_KEY.exec(key) ?? [];
    if (shelf) pages.push({ key, generation: Number(generation), shelf, number: Number(number) });
  }
  return pages.sort((a, b) => a.generation - b.generation || a.number - b.number);
}

export function markedGenerations(keys: readonly string[]): number[] {
  return keys.flatMap((key) => /^bc\/(\d+)\/live$/.exec(key)?.slice(1).map(Number) ?? []);
}

export function collectionOf(shelf: string): CollectionName {
  return shelf.split("/")[0] as CollectionName;
}
