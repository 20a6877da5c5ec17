import { type DateRange, inRange } from "@/rules/time/calendar";
import type { WorkEntry } from "@/rules/work/entry";

import type { Database } from "./database";

export async function loadEntries(
  db: Database,
  personId: string,
  range?: DateRange,
): Promise<WorkEntry[]> {
  const { rows } = await db.storage.turn(() => db.entriesOf(personId).read());
  return range ? rows.filter((entry) => inRange(entry.date, range)) : rows;
}

export function saveEntry(db: Database, entry: WorkEntry): Promise<boolean> {
  return db.storage.change(() => db.entriesOf(entry.personId).put(entry));
}

export function removeEntry(db: Database, entry: WorkEntry): Promise<boolean> {
  return db.storage.change(() => db.entriesOf(entry.personId).remove(entry.id));
}
