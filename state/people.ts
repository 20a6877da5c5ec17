import { create } from "zustand";

import { findEntries } from "@/data/entries";
import { isOutranked, loadPeople, removePerson, savePerson } from "@/data/people";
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

/** False for a "?" whose own record may still be read, and would undo the change. */
export async function canChange(person: Person): Promise<boolean> {
  return !(await isOutranked(db, person));
}

/** Null when some cannot be read. */
export async function entryCountOf(personId: string): Promise<number | null> {
  const { rows, gap } = await findEntries(db, personId);
  return gap ? null : rows.length;
}

export async function deletePerson(id: string): Promise<boolean> {
  if (!allow("change-work")) return false;
  return refreshAfter(removePerson(db, id), refreshPeople);
}
