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

/**
 * An entry that changes month is written here first. Every read looks here too and takes the
 * newer copy, so that one write moves it, and a kill at any point neither loses nor doubles it.
 */
function movingShelf(personId: string): string {
  return `${personShelves(personId)}/moving`;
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
  const shelves = [
    movingShelf(personId),
    ...monthsOf(range).map((date) => shelfOf({ personId, date })),
  ];
  const entries = await db.storage.read(() => rowsOn(db, shelves));
  return entries.filter((entry) => inRange(entry.date, range));
}

export function countEntries(db: Database, personId: string): Promise<number> {
  return db.storage.read(async () => (await rowsOn(db, shelvesOfPerson(db, personId))).length);
}

/** Puts each moved entry on its new month's shelf, then takes it off every other, the moving one last. */
async function finishMoves(db: Database, personId: string): Promise<void> {
  const moving = movingShelf(personId);
  for (const moved of await db.entries.rows(moving)) {
    const home = shelfOf(moved);
    const newest = (await rowsOn(db, [moving, home])).find(({ id }) => id === moved.id);
    await db.entries.put(newest ?? moved, home);
    const others = shelvesOfPerson(db, personId).filter(
      (shelf) => shelf !== home && shelf !== moving,
    );
    for (const shelf of [...others, moving]) await db.entries.remove(moved.id, shelf, true);
  }
}

/** `before` is the entry as it was stored, which may lie in another month. */
export async function saveEntry(
  db: Database,
  entry: WorkEntry,
  before?: WorkEntry,
): Promise<boolean> {
  const { personId } = entry;
  const moves = before !== undefined && shelfOf(before) !== shelfOf(entry);
  const stored = await db.storage.change(async () => {
    await finishMoves(db, personId);
    await db.entries.put(entry, moves ? movingShelf(personId) : shelfOf(entry));
  });
  return moves && stored ? db.storage.change(() => finishMoves(db, personId)) : stored;
}

export function removeEntry(db: Database, entry: WorkEntry): Promise<boolean> {
  return db.storage.change(async () => {
    await finishMoves(db, entry.personId);
    await db.entries.remove(entry.id, shelfOf(entry));
  });
}
