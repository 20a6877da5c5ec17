import { create } from "zustand";

import type { StorageHealth } from "@/data/storage/storage";

export const useStorageHealth = create<StorageHealth>(() => ({ unreadable: [], unsaved: false }));

export function reportHealth(health: StorageHealth): void {
  const known = useStorageHealth.getState();
  const isSame =
    known.unsaved === health.unsaved && `${known.unreadable}` === `${health.unreadable}`;
  if (!isSame) useStorageHealth.setState(health);
}
