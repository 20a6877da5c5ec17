import type { HistoryItem } from "@/rules/history";
import type { TaxLine } from "@/rules/tax/totals";
import type { WorkEntry } from "@/rules/work/entry";
import type { Holiday } from "@/rules/work/holiday";
import type { Person } from "@/rules/work/person";

import {
  historyItemSchema,
  holidaySchema,
  personSchema,
  settingsSchema,
  type StoredSettings,
  taxLineSchema,
  workEntrySchema,
} from "./schemas";
import { Collection } from "./storage/collection";
import type { KeyValueStore } from "./storage/keyValue";
import { Storage, type StorageHooks } from "./storage/storage";

/** What the functions of this layer work on. */
export interface Database {
  storage: Storage;
  settings: Collection<StoredSettings>;
  people: Collection<Person>;
  holidays: Collection<Holiday>;
  taxLines: Collection<TaxLine>;
  history: Collection<HistoryItem>;
  entries: Collection<WorkEntry>;
}

const HISTORY_PAGE_ROWS = 50;

export function openDatabase(store: KeyValueStore, hooks: StorageHooks = {}): Database {
  const storage = new Storage(store, hooks);
  const idOf = (row: { id: string }): string => row.id;
  return {
    storage,
    settings: new Collection(storage, "settings", { schema: settingsSchema, idOf: () => "" }),
    people: new Collection<Person>(storage, "people", { schema: personSchema, idOf }),
    holidays: new Collection(storage, "holidays", {
      schema: holidaySchema,
      idOf: (day) => day.date,
    }),
    taxLines: new Collection<TaxLine>(storage, "taxLines", { schema: taxLineSchema, idOf }),
    history: new Collection<HistoryItem>(storage, "history", {
      schema: historyItemSchema,
      idOf,
      pageRows: HISTORY_PAGE_ROWS,
    }),
    entries: new Collection<WorkEntry>(storage, "entries", { schema: workEntrySchema, idOf }),
  };
}
