import { newestOfEach } from "@/rules/records";
import { type DateRange, inRange, monthOf, monthsOf } from "@/rules/time/calendar";
import type { WorkEntry } from "@/rules/work/entry";

import type { Database } from "./database";

function personShelves(personId: string): string {
  return `entries/${encodeURIComponent(personId)}`;
}

/** Each person's month is a shelf of its own, so a Summary reads nothing else. */
export function shelfOf({ personId, date }: Pick<WorkEntry, "personId" | "date">): string {
  return `${personShelves(personId)}/${monthOf(date)}`;
}

export function shelvesOfPerson(db: Database, personId: string): string[] {
  return db.storage.directory.shelvesUnder(personShelves(personId));
}

export function idsOfPeopleWithEntries(db: Database): string[] {
  const ids = new Set(
    db.storage.directory.shelvesUnder("entries").map((shelf) => shelf.split("/")[1]),
  );
  return [...ids].map((id = "") => decodeURIComponent(id));
}

async function rowsOn(db: Database, shelves: readonly string[]): Promise<WorkEntry[]> {
  const rows = await Promise.all(shelves.map((shelf) => db.entries.rows(shelf)));
  return newestOfEach(rows.flat());
}

export async function loadEntries(
  db: Database,
  personId: string,
  range: DateRange,
): Promise<WorkEntry[]> {
  const shelves = monthsOf(range).map((date) => shelfOf({ personId, date }));
  const entries = await db.storage.read(() => rowsOn(db, shelves));
  return entries.filter((entry) => inRange(entry.date, range));
}

export function countEntries(db: Database, personId: string): Promise<number> {
  return db.storage.read(async () => (await rowsOn(db, shelvesOfPerson(db, personId))).length);
}

/** `before` is the entry as it was stored, which may lie in another month. */
export function saveEntry(db: Database, entry: WorkEntry, before?: WorkEntry): Promise<boolean> {
  return db.storage.change(async () => {
    await db.entries.put(entry, shelfOf(entry));
    if (before && shelfOf(before) !== shelfOf(entry)) {
      await db.entries.remove(before.id, shelfOf(before), true);
    }
  });
}

export function removeEntry(db: Database, entry: WorkEntry): Promise<boolean> {
  return db.storage.change(() => db.entries.remove(entry.id, shelfOf(entry)));
}
