import { create } from "zustand";

import type { StorageHealth } from "@/data/storage/storage";

export const useStorageHealth = create<StorageHealth>(() => ({ unreadable: [], unsaved: false }));

let records = useStorageHealth.getState();
let isDeskUnsaved = false;

function publish(): void {
  const known = useStorageHealth.getState();
  const health = { ...records, unsaved: records.unsaved || isDeskUnsaved };
  const isSame =
    known.unsaved === health.unsaved && `${known.unreadable}` === `${health.unreadable}`;
  if (!isSame) useStorageHealth.setState(health);
}

export function reportHealth(health: StorageHealth): void {
  records = health;
  publish();
}

/** The keypads' copies are written apart from the records. */
export function reportDeskUnsaved(unsaved: boolean): void {
  isDeskUnsaved = unsaved;
  publish();
}
