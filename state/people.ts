import { create } from "zustand";

import { countEntries } from "@/data/entries";
import { loadPeople, removePerson, savePerson } from "@/data/people";
import type { Unstamped } from "@/rules/records";
import type { Person } from "@/rules/work/person";

import { db, showing } from "./database";
import { stamp } from "./stamp";

/** Null until loaded. */
export const usePeople = create<{ people: Person[] | null }>(() => ({ people: null }));

export function usePerson(id: string | undefined): Person | undefined {
  return usePeople(({ people }) => people?.find((person) => person.id === id));
}

export async function refreshPeople(): Promise<void> {
  usePeople.setState({ people: await loadPeople(db) });
}

export function storePerson(fields: Unstamped<Person>, before?: Person): Promise<boolean> {
  return showing(savePerson(db, { ...stamp(before), ...fields }), refreshPeople);
}

export function entryCountOf(personId: string): Promise<number> {
  return countEntries(db, personId);
}

export function deletePerson(id: string): Promise<boolean> {
  return showing(removePerson(db, id), refreshPeople);
}
