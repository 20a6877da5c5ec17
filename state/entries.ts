import { findEntries, loadEntries, removeEntry, saveEntry } from "@/data/entries";
import {
  type DatedShift,
  type Doubt,
  doubtsAbout,
  entryFields,
  inTimeOrder,
  overlaps,
  type WorkEntry,
} from "@/rules/work/entry";
import { payMonthOf, withNeighbours } from "@/rules/work/period";
import type { Person } from "@/rules/work/person";

import { allow } from "./access";
import { db } from "./database";
import { refreshAfter } from "./refresh";
import { stamp } from "./stamp";
import { showPeriod } from "./period";

export interface ShiftCheck {
  /** The stored entry that it overlaps, which forbids saving. */
  clash: WorkEntry | undefined;
  doubts: Doubt[];
}

export async function checkShift(
  person: Person,
  shift: DatedShift,
  before?: WorkEntry,
): Promise<ShiftCheck> {
  const { rows, gap } = await findEntries(
    db,
    person.id,
    withNeighbours({ from: shift.date, to: shift.date }),
  );
  const others = rows.filter((entry) => entry.id !== before?.id);
  return {
    clash: others.find((other) => overlaps(shift, other)),
    doubts: [
      ...(gap === "failed" ? ["unchecked" as const] : []),
      ...doubtsAbout(shift, others, before),
    ],
  };
}

/** The list then shows the period that the entry is in. */
export async function storeEntry(
  person: Person,
  shift: DatedShift,
  before?: WorkEntry,
): Promise<boolean> {
  if (!allow("change-work")) return false;
  const entry = { ...stamp(before), ...entryFields(person.id, shift) };
  return refreshAfter(saveEntry(db, entry), () =>
    showPeriod(person, payMonthOf(shift.date, person.closingDay)),
  );
}

export async function deleteEntry(person: Person, entry: WorkEntry): Promise<boolean> {
  if (!allow("change-work")) return false;
  return refreshAfter(removeEntry(db, entry), () => showPeriod(person));
}

export async function firstEntryOn(person: Person, date: string): Promise<WorkEntry | undefined> {
  return inTimeOrder(await loadEntries(db, person.id, { from: date, to: date }))[0];
}
