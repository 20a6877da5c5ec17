import type { Page } from "./directory";
import {
  type Contents,
  hasRoom,
  parsePage,
  type RowFormat,
  sizeOf,
  type Unreadable,
} from "./pageFormat";
import type { Storage } from "./storage";
import { eachWithProgress, type Progress } from "./turns";

export interface Found<T> {
  /** The readable rows, oldest first. */
  rows: T[];
  /** Why there may be more. Only without a gap do no rows mean that there are none. */
  gap: Unreadable | undefined;
}

interface Place<T> {
  page: Page;
  held: Contents<T>;
  index: number;
}

/**
 * Rows of one kind, on pages. A change to a row writes exactly one page, and never one that could
 * not be read, so a failure or a kill leaves no change half made. Call these in a storage turn.
 */
export class Shelf<T> {
  constructor(
    private readonly storage: Storage,
    readonly name: string,
    readonly format: RowFormat<T>,
  ) {}

  get pages(): readonly Page[] {
    return this.storage.directory.pagesOf(this.name);
  }

  /** With `progress` it is a bulk read, which keeps no page in memory. */
  async read(progress?: Progress): Promise<Found<T>> {
    const { idOf, combine } = this.format;
    const byId = new Map<string, T>();
    const gaps: Unreadable[] = this.storage.directory.listed ? [] : ["failed"];
    await eachWithProgress(this.pages, progress, async (page) => {
      const held = await this.open(page, !progress);
      if (typeof held === "string") return void gaps.push(held);
      for (const id of held.hides) byId.delete(id);
      for (const row of held.rows) {
        const earlier = byId.get(idOf(row));
        byId.set(idOf(row), earlier && combine ? combine(earlier, row) : row);
      }
    });
    return { rows: [...byId.values()], gap: gaps.includes("failed") ? "failed" : gaps[0] };
  }

  /** A page's contents, which stay in memory with `keep`. */
  async open(page: Page, keep: boolean = true): Promise<Contents<T> | Unreadable> {
    if (page.contents) return page.contents as Contents<T>;
    const { unreadable } = this.storage;
    const text = await this.storage.textOf(page);
    const held = text === null ? "failed" : parsePage(text, this.format);
    unreadable.delete(page);
    if (typeof held === "string") unreadable.set(page, held);
    else if (keep) page.contents = held;
    return held;
  }

  /** Adds a row whose id is new. */
  add(row: T): Promise<void> {
    return this.append([row], []);
  }

  /** Replaces the row with the same id. A new one goes in front of `nextId`'s, or last. */
  async put(row: T, nextId?: string): Promise<void> {
    const id = this.format.idOf(row);
    const place = await this.find(id);
    if (place === "uncertain") return this.append([row], [id]);
    if (place) return this.splice(place, 1, [row]);
    const next = nextId !== undefined && (await this.find(nextId));
    if (!next || next === "uncertain") return this.add(row);
    this.splice(next, 0, [row]);
  }

  async remove(id: string): Promise<void> {
    const place = await this.find(id);
    if (place === "uncertain") await this.append([], [id]);
    else if (place) this.splice(place, 1, []);
  }

  /** Where the row's one copy is. Uncertain when there are two, or a failed read may hide one. */
  private async find(id: string): Promise<Place<T> | "uncertain" | null> {
    const { listed, generation } = this.storage.directory;
    if (!listed) return "uncertain";
    const places: Place<T>[] = [];
    for (const page of [...this.pages].reverse()) {
      // Behind a row of a long shelf, only a page carried through an import can hold it again.
      const isCarried = (page.generation ?? generation) < generation;
      if (this.format.isLong && places.length > 0 && !isCarried) continue;
      const held = await this.open(page);
      if (held === "failed") return "uncertain";
      if (held === "damaged") continue;
      held.rows.forEach((row, index) => {
        if (this.format.idOf(row) === id) places.push({ page, held, index });
      });
      if (held.hides.includes(id)) return (places.length === 1 && places[0]) || "uncertain";
    }
    return places.length > 1 ? "uncertain" : (places[0] ?? null);
  }

  private splice({ page, held, index }: Place<T>, count: number, added: readonly T[]): void {
    const rows = [...held.rows];
    const chars = held.chars + sizeOf(added) - sizeOf(rows.splice(index, count, ...added));
    this.storage.save(page, { ...held, rows, chars });
  }

  /** Writes at the shelf's end, where `hides` overrules every other page, readable or not. */
  private async append(rows: readonly T[], hides: readonly string[]): Promise<void> {
    const { storage, format } = this;
    const chars = sizeOf([rows, hides]);
    const page = this.pages.at(-1);
    const last = page && (await this.open(page));
    if (page && typeof last === "object" && hasRoom(format, last.rows.length, last.chars + chars)) {
      storage.save(page, {
        rows: [...last.rows.filter((row) => !hides.includes(format.idOf(row))), ...rows],
        hides: [...last.hides, ...hides],
        chars: last.chars + chars,
      });
    } else storage.save(storage.directory.addPage(this.name), { rows, hides, chars });
  }
}
