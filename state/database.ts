import { create } from "zustand";

import { openDatabase } from "@/data/database";
import { deviceStorage } from "@/data/storage/asyncStorage";
import type { StorageHealth } from "@/data/storage/storage";
import { newId } from "@/device/ids";
import type { Stamped } from "@/rules/records";

export const useStorageHealth = create<StorageHealth>(() => ({ unreadable: [], unsaved: false }));

/** Two frames: the display shows a key's result before its page is encoded and written. */
const WRITE_DELAY_MS = 32;

export const db = openDatabase(deviceStorage, {
  onHealth: (health) => {
    const known = useStorageHealth.getState();
    const isSame =
      known.unsaved === health.unsaved && `${known.unreadable}` === `${health.unreadable}`;
    if (!isSame) useStorageHealth.setState(health);
  },
  beforeWrite: () => new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS)),
});

/** Writes at once whatever is held only in memory, earlier failures included. */
export function writeNow(): Promise<boolean> {
  return db.storage.flush();
}

/**
 * Shows a change at once, without waiting for its write, by reading it back from the data layer.
 * Resolves to whether the write landed.
 */
export async function showing(
  written: Promise<boolean>,
  refresh: () => Promise<void>,
): Promise<boolean> {
  await refresh();
  return written;
}

/** The id and times for a new record, or for an edit of `before`. */
export function stamp(before?: Stamped): Stamped {
  const now = new Date().toISOString();
  return before
    ? { id: before.id, createdAt: before.createdAt, updatedAt: now }
    : { id: newId(), createdAt: now };
}
