import { openDatabase } from "@/data/database";
import { deviceStorage } from "@/data/storage/asyncStorage";

import { reportHealth } from "./storageHealth";

/** Two frames: the display shows a key's result before its page is encoded and written. */
const WRITE_DELAY_MS = 32;

export const db = openDatabase(deviceStorage, {
  onHealth: reportHealth,
  beforeWrite: () => new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS)),
});

/** Writes at once whatever is held only in memory, earlier failures included. */
export function writeNow(): Promise<boolean> {
  return db.storage.flush();
}
