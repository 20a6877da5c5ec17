import { Directory, type Page } from "./directory";
import { type CollectionName, collectionOf, COLLECTIONS } from "./keys";
import type { KeyValueStore } from "./keyValue";
import { type Contents, pageText, type Unreadable } from "./pageFormat";
import { inTurn } from "./turns";

export interface StorageHealth {
  /** The collections with a value that could not be read. */
  unreadable: CollectionName[];
  /** True while a change is held only in memory. */
  unsaved: boolean;
}

export interface StorageHooks {
  onHealth?: (health: StorageHealth) => void;
  /** Awaited between a change and its write. `flush` never waits for it. */
  beforeWrite?: () => Promise<void>;
}

/** Runs one task at a time, writes changed pages, and knows what is unreadable or unsaved. */
export class Storage {
  readonly directory = new Directory();
  readonly unreadable = new Map<Page, Unreadable>();
  /** Pages that differ from storage. One stays here until a write of it succeeds. */
  readonly pending = new Set<Page>();
  private readonly inTurn = inTurn();
  private unsaved = false;

  constructor(
    readonly store: KeyValueStore,
    private readonly hooks: StorageHooks,
  ) {}

  get health(): StorageHealth {
    const names = [...this.unreadable.keys()].map((page) => collectionOf(page.shelf));
    const unreadable = COLLECTIONS.filter((name) => !this.directory.listed || names.includes(name));
    return { unreadable, unsaved: this.unsaved };
  }

  /** Runs `task` alone, after everything that was asked for before it. */
  turn<T>(task: () => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      if (!this.directory.listed) await this.directory.list(this.store).catch(() => undefined);
      const result = await task();
      this.hooks.onHealth?.(this.health);
      return result;
    });
  }

  /** Makes a change in memory and writes it. False when it is still only in memory. */
  async change(task: () => Promise<unknown>): Promise<boolean> {
    await this.turn(task);
    await this.hooks.beforeWrite?.();
    return this.flush();
  }

  /** Tries everything pending, earlier failures included. True when all of it landed. */
  flush(): Promise<boolean> {
    return this.turn(async () => {
      if (this.directory.listed) await this.writePending().catch(() => undefined);
      this.unsaved = this.pending.size > 0;
      return !this.unsaved;
    });
  }

  /** Asks again for whatever failed to be read, and takes what answers off the report. */
  retryReads(): Promise<void> {
    return this.turn(async () => {
      for (const [page, why] of this.unreadable) {
        if (why === "failed" && (await this.textOf(page)) !== null) this.unreadable.delete(page);
      }
    });
  }

  /** Null when the read fails. A listed key with no value has failed as much as an exception has. */
  textOf(page: Page): Promise<string | null> {
    return this.store.get(this.directory.keyOf(page)).catch(() => null);
  }

  /** A page that is given nothing to hold is removed. */
  save(page: Page, contents?: Contents<unknown>): void {
    page.contents = contents?.rows.length || contents?.hides.length ? contents : undefined;
    if (!page.contents) {
      this.directory.dropPage(page);
      this.unreadable.delete(page);
      // Removals land in the order in which they were asked for.
      this.pending.delete(page);
    }
    this.pending.add(page);
  }

  /** Removals go first and must land: they make room, and no person goes before their entries. */
  private async writePending(): Promise<void> {
    const writes = [...this.pending].map((page) => ({ page, key: this.directory.keyOf(page) }));
    for (const { page, key } of writes) {
      if (page.contents) continue;
      await this.store.remove(key);
      this.pending.delete(page);
    }
    for (const { page, key } of writes) {
      if (!page.contents) continue;
      const written = this.store.set(key, pageText(page.contents.rows, page.contents.hides));
      await written.then(() => this.pending.delete(page)).catch(() => undefined);
    }
  }
}
