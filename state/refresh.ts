import type { CollectionName } from "@/data/storage/keys";

import { db } from "./database";
import { useStorageHealth } from "./storageHealth";

type Refresh = () => Promise<void>;

const RETRY_MS = 2000;
let retry: ReturnType<typeof setInterval> | undefined;

// A failed read is tried again for as long as it is reported.
useStorageHealth.subscribe(({ unreadable }) => {
  clearInterval(retry);
  if (unreadable.length > 0) retry = setInterval(() => void db.storage.retryReads(), RETRY_MS);
});

/**
 * Refreshes a store as soon as `change` is made in memory, without waiting for its write. Resolves
 * to whether the write landed.
 */
export async function refreshAfter(change: Promise<boolean>, refresh: Refresh): Promise<boolean> {
  await refresh();
  return change;
}

/** Refreshes a store when one of its collections can be read again, since its warning then goes. */
export function refreshOnRecovery(names: readonly CollectionName[], refresh: Refresh): void {
  useStorageHealth.subscribe(({ unreadable }, before) => {
    const hasRecovered = (name: CollectionName): boolean =>
      before.unreadable.includes(name) && !unreadable.includes(name);
    if (names.some(hasRecovered)) void refresh();
  });
}
