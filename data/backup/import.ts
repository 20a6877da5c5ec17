import { mergeData, type Records } from "@/rules/merge";
import { groupBy, oldestFirst } from "@/rules/records";
import { newLicense, type Preferences } from "@/rules/settings";
import type { Person } from "@/rules/work/person";
import { isStandIn } from "@/rules/work/standIn";

import { type Database, tidyUp } from "../database";
import type { StoredSettings } from "../schemas";
import { paginate } from "../storage/pageFormat";
import { type NewPage, rewriteAll } from "../storage/rewrite";
import type { Shelf } from "../storage/shelf";
import { type Progress, stage } from "../storage/turns";
import { readUserData } from "../userData";
import type { Backup } from "./format";

export type ImportMode = "replace" | "merge";

/** Without settings, those on the device stay. */
type Incoming = Records & { settings?: Preferences };

/** Settings that could not be read were exported as defaults, which nobody chose. */
export function incomingOf({ data, lacks }: Backup): Incoming {
  const { settings, ...records } = data;
  return lacks.includes("settings") ? records : data;
}

function pagesOf<T>({ name, format }: Shelf<T>, rows: readonly T[]): NewPage[] {
  return paginate(rows, format).map((page) => ({ shelf: name, rows: page }));
}

function layOut(db: Database, data: Records, settings: StoredSettings): NewPage[] {
  const entries = [...groupBy(data.entries, (entry) => entry.personId)];
  return [
    ...pagesOf(db.settings, [settings]),
    ...pagesOf(
      db.people,
      data.persons.filter((person) => !isStandIn(person)),
    ),
    ...pagesOf(db.holidays, data.holidays),
    ...pagesOf(db.taxLines, data.taxLines),
    ...pagesOf(db.history, oldestFirst(data.history)),
    ...entries.flatMap(([personId, rows]) => pagesOf(db.entriesOf(personId), rows)),
  ];
}

/** The device's own record takes the place of a stand-in. Null if reading that failed. */
async function withRealPeople(db: Database, file: Records): Promise<Records | null> {
  if (!file.persons.some(isStandIn)) return file;
  const { rows, gap } = await db.people.read();
  const real = (person: Person): Person => rows.find(({ id }) => id === person.id) ?? person;
  const persons = file.persons.map((person) => (isStandIn(person) ? real(person) : person));
  return gap === "failed" ? null : { ...file, persons };
}

/** Both modes are all or nothing. False, with nothing changed, when storage fails. */
export async function importBackup(
  db: Database,
  file: Incoming,
  mode: ImportMode,
  now: number,
  progress: Progress,
): Promise<boolean> {
  const { storage } = db;
  const merges = mode === "merge";
  const imported = await storage.turn(async () => {
    // The launch date and the purchase always come from the device.
    const [stored = newLicense(now)] = (await db.settings.read()).rows;
    const data = merges
      ? mergeData(await readUserData(db, now, stage(progress, 0, 0.3)), file)
      : await withRealPeople(db, file);
    // Nothing is merged with a part of the data, unless the rest is beyond reading.
    if (!data || (merges && [...storage.unreadable.values()].includes("failed"))) return false;
    const kept = [...storage.unreadable.keys()].filter(
      ({ shelf }) => merges || shelf === "settings",
    );
    const pages = layOut(db, data, merges ? stored : { ...stored, ...file.settings });
    return rewriteAll(storage, pages, kept, stage(progress, merges ? 0.3 : 0, 0.7));
  });
  await storage.flush();
  await tidyUp(db, stage(progress, 0.7, 1));
  return imported;
}
