import { Directory, type Page } from "./directory";
import { type CollectionName, collectionOf, COLLECTIONS } from "./keys";
import type { KeyValueStore } from "./keyValue";
import { inTurn } from "./turns";
import { WriteQueue } from "./writeQueue";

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

/** Orders all reads and changes, and keeps track of what could not be read or written. */
export class Storage {
  readonly directory: Directory;
  readonly writes: WriteQueue;
  readonly unreadablePages = new Set<Page>();
  private readonly inTurn = inTurn();
  private unsaved = false;

  constructor(
    readonly store: KeyValueStore,
    private readonly hooks: StorageHooks,
  ) {
    this.directory = new Directory(store);
    this.writes = new WriteQueue(store, this.directory);
  }

  get health(): StorageHealth {
    const damaged = new Set([...this.unreadablePages].map((page) => collectionOf(page.shelf)));
    const unreadable = COLLECTIONS.filter((name) => !this.directory.listed || damaged.has(name));
    return { unreadable, unsaved: this.unsaved };
  }

  /** Runs `task` alone, after everything that was asked for before it. */
  read<T>(task: () => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      await this.directory.list();
      const result = await task();
      this.hooks.onHealth?.(this.health);
      return result;
    });
  }

  /** Makes a change in memory and writes it. False when it is still only in memory. */
  async change(task: () => Promise<unknown>): Promise<boolean> {
    await this.read(task);
    await this.hooks.beforeWrite?.();
    return this.flush();
  }

  async flush(): Promise<boolean> {
    const stored = await this.writes.flush();
    this.unsaved = !stored;
    this.hooks.onHealth?.(this.health);
    return stored;
  }
}
