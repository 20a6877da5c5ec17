/**
 * A page's key is `bc/<generation>/<shelf>/<number>`, and the highest generation with a
 * `bc/<generation>/live` key is the user's data. The key list is thus the only index: there is no
 * second value to fall out of step with the pages, or to become unreadable.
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
  /** A collection's name, which work entries follow with `/<person>/<month>`. */
  shelf: string;
  number: number;
}

export function pageKey(generation: number, shelf: string, number: number): string {
  return `bc/${generation}/${shelf}/${number}`;
}

export function liveKey(generation: number): string {
  return `bc/${generation}/live`;
}

/** The pages among `keys`, oldest first. */
export function pageKeysIn(keys: readonly string[]): PageKey[] {
  const pages: PageKey[] = [];
  for (const key of keys) {
    const [, generation, shelf, number] = /^bc\/(\d+)\/(.+)\/(\d+)$/.exec(key) ?? [];
    if (shelf) pages.push({ key, generation: Number(generation), shelf, number: Number(number) });
  }
  return pages.sort((a, b) => a.generation - b.generation || a.number - b.number);
}

/** A new install is generation 0, which needs no marker. */
export function liveGenerationIn(keys: readonly string[]): number {
  return keys.reduce(
    (live, key) => Math.max(live, Number(/^bc\/(\d+)\/live$/.exec(key)?.[1] ?? 0)),
    0,
  );
}

export function collectionOf(shelf: string): CollectionName {
  return shelf.split("/")[0] as CollectionName;
}
