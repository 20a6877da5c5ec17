import { distinct } from "@/rules/records";

import type { Page } from "./directory";
import type { CollectionName } from "./keys";
import { type Contents, hasRoom, pageText, parsePage, type RowFormat, sizeOf } from "./pageFormat";
import type { Storage } from "./storage";
import { eachWithProgress, type Progress } from "./turns";

const EMPTY: Contents<never> = { rows: [], chars: 0 };

/**
 * Rows of one kind, on the pages of one or more shelves. A page is written only after it has been
 * read, so an unreadable one is left as it is. Call these inside `Storage.read` or `change`.
 */
export class Collection<T> {
  private readonly loaded = new WeakMap<Page, Contents<T>>();

  constructor(
    private readonly storage: Storage,
    readonly name: CollectionName,
    readonly format: RowFormat<T>,
  ) {}

  /** A shelf's rows, oldest first. */
  async rows(shelf: string = this.name): Promise<T[]> {
    const rows: T[] = [];
    for (const page of this.storage.directory.pagesOf(shelf)) {
      rows.push(...((await this.load(page))?.rows ?? []));
    }
    return rows;
  }

  /** An id stands twice only when it was saved anew while its first page was unreadable. */
  async distinctRows(): Promise<T[]> {
    return distinct(await this.rows(), this.format.idOf, () => true);
  }

  /** At least `count` rows where there are that many, newest first, from the last pages only. */
  async newest(count: number): Promise<T[]> {
    const rows: T[] = [];
    for (const page of this.pagesNewestFirst(this.name)) {
      if (rows.length >= count) break;
      rows.push(...[...((await this.load(page))?.rows ?? [])].reverse());
    }
    return rows;
  }

  /** The rows of every shelf, without keeping their pages in memory. */
  async everything(progress: Progress): Promise<T[]> {
    const { directory } = this.storage;
    const pages = directory.shelvesUnder(this.name).flatMap((shelf) => directory.pagesOf(shelf));
    const rows: T[] = [];
    await eachWithProgress(pages, progress, async (page) => {
      rows.push(...((await this.peek(page))?.rows ?? []));
    });
    return rows;
  }

  async add(row: T, shelf: string = this.name): Promise<void> {
    const size = sizeOf(row);
    const page = this.storage.directory.pagesOf(shelf).at(-1);
    const held = page && (await this.load(page));
    if (page && held && hasRoom(this.format, held.rows.length, held.chars + size)) {
      this.save(page, { rows: [...held.rows, row], chars: held.chars + size });
    } else {
      this.save(this.storage.directory.addPage(shelf), { rows: [row], chars: size });
    }
  }

  /** Replaces the row with the same id, or adds it. */
  async put(row: T, shelf: string = this.name): Promise<void> {
    const found = await this.find(this.format.idOf(row), shelf);
    if (!found) return this.add(row, shelf);
    const { page, held, old } = found;
    const rows = held.rows.map((other) => (other === old ? row : other));
    this.save(page, { rows, chars: held.chars + sizeOf(row) - sizeOf(old) });
  }

  /** With `last`, the removal reaches storage only after every other pending write. */
  async remove(id: string, shelf: string = this.name, last: boolean = false): Promise<void> {
    const found = await this.find(id, shelf);
    if (!found) return;
    const { page, held, old } = found;
    const rows = held.rows.filter((other) => other !== old);
    this.save(page, { rows, chars: held.chars - sizeOf(old) }, last);
  }

  async clear(shelf: string = this.name): Promise<void> {
    for (const page of this.storage.directory.pagesOf(shelf)) {
      if (await this.load(page)) this.save(page, EMPTY);
    }
  }

  private *pagesNewestFirst(shelf: string): Generator<Page> {
    const pages = this.storage.directory.pagesOf(shelf);
    for (let index = pages.length - 1; index >= 0; index--) yield pages[index] as Page;
  }

  private async find(
    id: string,
    shelf: string,
  ): Promise<{ page: Page; held: Contents<T>; old: T } | null> {
    for (const page of this.pagesNewestFirst(shelf)) {
      const held = await this.load(page);
      const old = held?.rows.find((row) => this.format.idOf(row) === id);
      if (held && old) return { page, held, old };
    }
    return null;
  }

  private async peek(page: Page): Promise<Contents<T> | null> {
    const held = this.loaded.get(page);
    if (held) return held;
    try {
      const text = page.key === null ? null : await this.storage.store.get(page.key);
      // A listed key with no value is as much a failed read as an exception is.
      const contents = parsePage(text ?? "", this.format);
      this.storage.unreadablePages.delete(page);
      return contents;
    } catch {
      this.storage.unreadablePages.add(page);
      return null;
    }
  }

  private async load(page: Page): Promise<Contents<T> | null> {
    const contents = await this.peek(page);
    if (contents) this.loaded.set(page, contents);
    return contents;
  }

  private save(page: Page, contents: Contents<T>, last: boolean = false): void {
    const isEmpty = contents.rows.length === 0;
    this.loaded.set(page, contents);
    if (isEmpty) this.storage.directory.dropPage(page);
    this.storage.writes.add(page, { text: () => (isEmpty ? null : pageText(contents.rows)), last });
  }
}
