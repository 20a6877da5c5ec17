import { create } from "zustand";

import { loadEntries } from "@/data/entries";
import { loadPeople, removePerson, savePerson } from "@/data/people";
import type { Unstamped } from "@/rules/records";
import type { Person } from "@/rules/work/person";

import { allow } from "./access";
import { db } from "./database";
import { refreshAfter, refreshOnRecovery } from "./refresh";
import { stamp } from "./stamp";

/** Null until loaded. */
export const usePeople = create<{ people: Person[] | null }>(() => ({ people: null }));

export function usePerson(id: string | undefined): Person | undefined {
  return usePeople(({ people }) => people?.find((person) => person.id === id));
}

export async function refreshPeople(): Promise<void> {
  usePeople.setState({ people: await loadPeople(db) });
}

refreshOnRecovery(["people", "entries"], refreshPeople);

export async function storePerson(fields: Unstamped<Person>, before?: Person): Promise<boolean> {
  if (!allow("change-work")) return false;
  return refreshAfter(savePerson(db, { ...stamp(before), ...fields }), refreshPeople);
}

export async function entryCountOf(personId: string): Promise<number> {
  return (await loadEntries(db, personId)).length;
}

export async function deletePerson(id: string): Promise<boolean> {
  if (!allow("change-work")) return false;
  return refreshAfter(removePerson(db, id), refreshPeople);
}
