import { type DateRange, inRange } from "@/rules/time/calendar";
import type { WorkEntry } from "@/rules/work/entry";

import type { Database } from "./database";
import type { Found } from "./storage/shelf";

export async function findEntries(
  db: Database,
  personId: string,
  range?: DateRange,
): Promise<Found<WorkEntry>> {
  const { rows, gap } = await db.storage.turn(() => db.entriesOf(personId).read());
  return { rows: range ? rows.filter((entry) => inRange(entry.date, range)) : rows, gap };
}

/** For showing, under the notice of any gap. Whatever decides a change uses `findEntries`. */
export async function loadEntries(
  db: Database,
  personId: string,
  range?: DateRange,
): Promise<WorkEntry[]> {
  return (await findEntries(db, personId, range)).rows;
}

export function saveEntry(db: Database, entry: WorkEntry): Promise<boolean> {
  return db.storage.change(() => db.entriesOf(entry.personId).put(entry));
}

export function removeEntry(db: Database, entry: WorkEntry): Promise<boolean> {
  return db.storage.change(() => db.entriesOf(entry.personId).remove(entry.id));
}
