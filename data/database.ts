import type { HistoryItem } from "@/rules/history";
import { newerOf } from "@/rules/records";
import { combineSettings } from "@/rules/settings";
import type { TaxLine } from "@/rules/tax/totals";
import type { WorkEntry } from "@/rules/work/entry";
import type { Holiday } from "@/rules/work/holiday";
import type { Person } from "@/rules/work/person";

import * as schemas from "./schemas";
import { collectionOf } from "./storage/keys";
import type { KeyValueStore } from "./storage/keyValue";
import type { RowFormat } from "./storage/pageFormat";
import { sweep } from "./storage/rewrite";
import { Shelf } from "./storage/shelf";
import { Storage, type StorageHooks } from "./storage/storage";
import type { Progress } from "./storage/turns";

/** What the functions of this layer work on. */
export interface Database {
  storage: Storage;
  settings: Shelf<schemas.StoredSettings>;
  people: Shelf<Person>;
  holidays: Shelf<Holiday>;
  taxLines: Shelf<TaxLine>;
  history: Shelf<HistoryItem>;
  /** A person's entries share a shelf, so one write moves an entry to any month. */
  entriesOf: (personId: string) => Shelf<WorkEntry>;
}

const byId = { idOf: (row: { id: string }): string => row.id };
const stamped = { ...byId, combine: newerOf };

const FORMATS = {
  settings: { schema: schemas.settingsSchema, idOf: () => "", combine: combineSettings },
  people: { schema: schemas.personSchema, ...stamped },
  holidays: {
    schema: schemas.holidaySchema,
    idOf: (day: Holiday) => day.date,
    combine: (earlier: Holiday, later: Holiday) => (later.label ? later : earlier),
  },
  taxLines: { schema: schemas.taxLineSchema, ...byId, pageRows: 100 },
  history: { schema: schemas.historyItemSchema, ...stamped, pageRows: 50, isLong: true },
  entries: { schema: schemas.workEntrySchema, ...stamped, pageRows: 50 },
};

export function openDatabase(store: KeyValueStore, hooks: StorageHooks = {}): Database {
  const storage = new Storage(store, hooks);
  return {
    storage,
    settings: new Shelf(storage, "settings", FORMATS.settings),
    people: new Shelf<Person>(storage, "people", FORMATS.people),
    holidays: new Shelf(storage, "holidays", FORMATS.holidays),
    taxLines: new Shelf<TaxLine>(storage, "taxLines", FORMATS.taxLines),
    history: new Shelf<HistoryItem>(storage, "history", FORMATS.history),
    entriesOf: (id) =>
      new Shelf<WorkEntry>(storage, `entries/${encodeURIComponent(id)}`, FORMATS.entries),
  };
}

/** Removes what an import has left behind. Whatever it cannot remove waits for the next call. */
export async function tidyUp({ storage }: Database, progress?: Progress): Promise<void> {
  const formatOf = (shelf: string): RowFormat<unknown> => FORMATS[collectionOf(shelf)];
  await storage.turn(() => sweep(storage, formatOf, progress).catch(() => undefined));
}
