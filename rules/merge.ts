import type { HistoryItem } from "./history";
import { distinct, groupBy, newerOf, newestOfEach, type Stamped } from "./records";
import type { Preferences } from "./settings";
import type { TaxLine } from "./tax/totals";
import type { WorkEntry } from "./work/entry";
import type { Holiday } from "./work/holiday";
import type { Person } from "./work/person";

export interface Records {
  persons: Person[];
  entries: WorkEntry[];
  history: HistoryItem[];
  holidays: Holiday[];
  taxLines: TaxLine[];
}

/** Everything that a backup holds. */
export interface UserData extends Records {
  settings: Preferences;
}

function shiftKey({ personId, date, inMin, outMin, breakMin }: WorkEntry): string {
  return `${personId} ${date} ${inMin} ${outMin} ${breakMin}`;
}

/** Without the entries that repeat the shift of one that `stays`. */
function undoubled(entries: WorkEntry[], stays: (entry: WorkEntry) => boolean): WorkEntry[] {
  const held = new Set(entries.filter(stays).map(shiftKey));
  return entries.filter((entry) => stays(entry) || !held.has(shiftKey(entry)));
}

/** A shift typed on both devices, or corrected to match the other's, has two ids. It is kept once. */
function mergeEntries(device: readonly WorkEntry[], file: readonly WorkEntry[]): WorkEntry[] {
  const [own, ids] = [new Set(device), new Set(device.map((entry) => entry.id))];
  const merged = undoubled(newestOfEach([...device, ...file]), (entry) => own.has(entry));
  return undoubled(merged, (entry) => ids.has(entry.id));
}

/** The newer version of a record wins. With nothing to tell them apart, the device's stays. */
export function mergeData(device: UserData, file: Records): UserData {
  const never = (): boolean => false;
  return {
    persons: newestOfEach([...device.persons, ...file.persons]),
    entries: mergeEntries(device.entries, file.entries),
    history: newestOfEach([...device.history, ...file.history]),
    holidays: distinct([...device.holidays, ...file.holidays], (day) => day.date, never),
    // The lines are one receipt, and two receipts added together are the total of neither.
    taxLines: device.taxLines.length > 0 ? device.taxLines : file.taxLines,
    settings: device.settings,
  };
}

/** The names that Merge leaves on more than one person. Spaces, width and case do not count. */
export function namesakesAfterMerge(device: readonly Person[], file: readonly Person[]): string[] {
  const spelling = ({ name }: Person): string =>
    name.normalize("NFKC").replace(/\s/g, "").toLowerCase();
  return [...groupBy(newestOfEach([...device, ...file]), spelling).values()].flatMap(
    ([first, second]) => (first && second ? [first.name] : []),
  );
}

export const RECORD_LISTS = ["persons", "entries", "history", "holidays", "taxLines"] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

export interface ReplaceLosses {
  /** The device's records that the file does not have. */
  removed: Record<RecordList, number>;
  /** How many records the file has as they were before their latest edit. */
  reverted: number;
}

function countAbsent<T>(device: readonly T[], file: readonly T[], key: keyof T): number {
  const kept = new Set(file.map((record) => record[key]));
  return device.filter((record) => !kept.has(record[key])).length;
}

function countReverted(device: readonly Stamped[], file: readonly Stamped[]): number {
  const edited = new Map(device.filter((record) => record.updatedAt).map((it) => [it.id, it]));
  return file.filter((theirs) => {
    const mine = edited.get(theirs.id);
    return mine && newerOf(mine, theirs) === mine;
  }).length;
}

/** For records without times: those that the file has with other contents. */
function countChanged<T extends object>(
  device: readonly T[],
  file: readonly T[],
  key: keyof T,
): number {
  const theirs = new Map(file.map((record) => [record[key], record]));
  return device.filter((mine) => {
    const other = theirs.get(mine[key]) ?? mine;
    const fields = Object.keys({ ...mine, ...other }) as (keyof T)[];
    return fields.some((field) => mine[field] !== other[field]);
  }).length;
}

export function lossesOnReplace(device: Records, file: Records): ReplaceLosses {
  return {
    removed: {
      persons: countAbsent(device.persons, file.persons, "id"),
      entries: countAbsent(device.entries, file.entries, "id"),
      history: countAbsent(device.history, file.history, "id"),
      holidays: countAbsent(device.holidays, file.holidays, "date"),
      taxLines: countAbsent(device.taxLines, file.taxLines, "id"),
    },
    reverted:
      countReverted(device.persons, file.persons) +
      countReverted(device.entries, file.entries) +
      countReverted(device.history, file.history) +
      countChanged(device.holidays, file.holidays, "date") +
      countChanged(device.taxLines, file.taxLines, "id"),
  };
}
