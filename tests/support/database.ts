import { exportBackup } from "@/data/backup/export";
import { importBackup } from "@/data/backup/import";
import { openDatabase } from "@/data/database";

import { memoryStore } from "./memoryStore";
import { NOW, userData } from "./records";

export const quiet = () => {};

export function importInto(db, fields, mode = "replace", now = NOW) {
  return importBackup(db, userData(fields), mode, now, quiet);
}

/** A store that holds `fields`, with an empty log. */
export async function storeWith(fields = {}) {
  const store = memoryStore();
  await importInto(openDatabase(store), fields);
  store.log.length = 0;
  return store;
}

/** Everything that the app would find in `store` after a restart. */
export async function afterRestart(store) {
  const copy = memoryStore(Object.fromEntries(store.values));
  const { text } = await exportBackup(openDatabase(copy), NOW, quiet);
  const { version, exportedAt, ...data } = JSON.parse(text);
  return data;
}
