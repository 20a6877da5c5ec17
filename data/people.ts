import { type Person, unknownPerson } from "@/rules/work/person";

import type { Database } from "./database";
import { idsOfPeopleWithEntries, shelvesOfPerson } from "./entries";

/** Everyone who is stored or has entries. Call it inside `Storage.read`. */
export async function storedPeople(db: Database): Promise<Person[]> {
  const people = await db.people.distinctRows();
  const known = new Set(people.map((person) => person.id));
  const unknown = idsOfPeopleWithEntries(db).filter((id) => !known.has(id));
  return [...people, ...unknown.map(unknownPerson)];
}

export function loadPeople(db: Database): Promise<Person[]> {
  return db.storage.read(() => storedPeople(db));
}

export function savePerson(db: Database, person: Person): Promise<boolean> {
  return db.storage.change(() => db.people.put(person));
}

/** The person goes last, so that an interrupted deletion leaves no entry without a name. */
export function removePerson(db: Database, id: string): Promise<boolean> {
  return db.storage.change(async () => {
    for (const shelf of shelvesOfPerson(db, id)) await db.entries.clear(shelf);
    await db.people.remove(id, db.people.name, true);
  });
}
