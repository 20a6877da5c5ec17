import type { HistoryItem } from "./history";
import { distinct, newestOfEach } from "./records";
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

function shiftKey({ personId, date, inMin, outMin }: WorkEntry): string {
  return `${personId} ${date} ${inMin} ${outMin}`;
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
    taxLines: distinct([...device.taxLines, ...file.taxLines], (line) => line.id, never),
    settings: device.settings,
  };
}
