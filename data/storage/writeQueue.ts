import type { Directory, Page } from "./directory";
import type { KeyValueStore } from "./keyValue";
import { inTurn } from "./turns";

export interface Write {
  /** The page's text, or null to remove it. Called only when the write happens. */
  text: () => string | null;
  /** Held back until every other write has landed, so a record that moves is never on no page. */
  last: boolean;
}

/** Pages that differ from storage. One stays here until a write of it succeeds. */
export class WriteQueue {
  private readonly pending = new Map<Page, Write>();
  private readonly inTurn = inTurn();

  constructor(
    private readonly store: KeyValueStore,
    private readonly directory: Directory,
  ) {}

  add(page: Page, write: Write): void {
    const last = write.last || (this.pending.get(page)?.last ?? false);
    // Held writes land in the order in which they were asked for.
    if (write.last) this.pending.delete(page);
    this.pending.set(page, { ...write, last });
  }

  discard(): void {
    this.pending.clear();
  }

  /** Tries everything pending, earlier failures included. True when all of it landed. */
  flush(): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.pending.size === 0) return true;

      await this.directory.list();
      if (!this.directory.listed) return false;
      // Keys are given out in the order the pages were made, whichever write then fails.
      const pages = [...this.pending.keys()];
      for (const page of pages) this.directory.keyOf(page);
      const held = pages.filter((page) => this.pending.get(page)?.last);
      let stored = true;
      for (const page of pages) {
        if (!this.pending.get(page)?.last) stored = (await this.write(page)) && stored;
      }
      for (const page of held) stored &&= await this.write(page);
      return stored;
    });
  }

  private async write(page: Page): Promise<boolean> {
    const write = this.pending.get(page);
    if (!write) return true;
    const key = this.directory.keyOf(page);
    const text = write.text();
    try {
      await (text === null ? this.store.remove(key) : this.store.set(key, text));
    } catch {
      return false;
    }
    if (this.pending.get(page) === write) this.pending.delete(page);
    return true;
  }
}
