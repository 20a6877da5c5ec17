import { type Person, unknownPerson } from "@/rules/work/person";
import { beganAsStandIn } from "@/rules/work/standIn";

import type { Database } from "./database";

export function idsWithEntries(db: Database): string[] {
  const shelves = [...db.storage.directory.shelves.keys()];
  return shelves.flatMap((shelf) => shelf.split("/").slice(1).map(decodeURIComponent));
}

/** The stored people, and a stand-in for anyone else who has entries. Call it in a turn. */
export async function everyone(db: Database): Promise<Person[]> {
  const { rows } = await db.people.read();
  const unknown = idsWithEntries(db).filter((id) => !rows.some((person) => person.id === id));
  return [...rows, ...unknown.map(unknownPerson)];
}

export function loadPeople(db: Database): Promise<Person[]> {
  return db.storage.turn(() => everyone(db));
}

/** Whether an edit of this stand-in would give way to a record that is, or may yet be, readable. */
export async function isOutranked(db: Database, person: Person): Promise<boolean> {
  if (!beganAsStandIn(person)) return false;
  const { rows, gap } = await db.storage.turn(() => db.people.read());
  return gap === "failed" || rows.some((row) => row.id === person.id && !beganAsStandIn(row));
}

/** An edited stand-in goes beside the real record, which outranks it if it can be read again. */
export function savePerson(db: Database, person: Person): Promise<boolean> {
  return db.storage.change(() =>
    beganAsStandIn(person) ? db.people.add(person) : db.people.put(person),
  );
}

/** Every page of their entries goes, readable or not, and then the person. */
export function removePerson(db: Database, id: string): Promise<boolean> {
  return db.storage.change(() => {
    for (const page of db.entriesOf(id).pages) db.storage.save(page);
    return db.people.remove(id);
  });
}
