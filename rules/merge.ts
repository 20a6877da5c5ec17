import type { HistoryItem } from "./history";
import { distinct, groupBy, newerOf, newestOfEach, type Stamped } from "./records";
import type { Preferences } from "./settings";
import type { TaxLine } from "./tax/totals";
import type { WorkEntry } from "./work/entry";
import type { Holiday } from "./work/holiday";
import type { Person } from "./work/person";

/** Everything that a backup holds. */
export interface UserData {
  persons: Person[];
  entries: WorkEntry[];
  history: HistoryItem[];
  holidays: Holiday[];
  taxLines: TaxLine[];
  settings: Preferences;
}

function shiftKey({ personId, date, inMin, outMin, breakMin }: WorkEntry): string {
  return `${personId} ${date} ${inMin} ${outMin} ${breakMin}`;
}

/** A shift typed on both devices has two ids, and is kept once. */
function mergeEntries(device: readonly WorkEntry[], file: readonly WorkEntry[]): WorkEntry[] {
  const merged = newestOfEach([...device, ...file]);
  const ids = new Set(device.map((entry) => entry.id));
  const held = new Set(merged.filter((entry) => ids.has(entry.id)).map(shiftKey));
  return merged.filter((entry) => ids.has(entry.id) || !held.has(shiftKey(entry)));
}

/** The newer version of a record wins. With nothing to tell them apart, the device's stays. */
export function mergeData(device: UserData, file: UserData): UserData {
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

export function lossesOnReplace(device: UserData, file: UserData): ReplaceLosses {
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
      countReverted(device.history, file.history),
  };
}
