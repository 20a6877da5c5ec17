/** What every editable record carries. Times are ISO 8601. */
export interface Stamped {
  id: string;
  createdAt: string;
  /** Set by an edit. */
  updatedAt?: string;
}

/** The fields of a record that its form supplies. */
export type Unstamped<T extends Stamped> = Omit<T, keyof Stamped>;

/** Whether `a` is a later version than `b`: by `createdAt`, then by `updatedAt`. */
function isNewer(a: Stamped, b: Stamped): boolean {
  const edited = (record: Stamped): number => (record.updatedAt ? Date.parse(record.updatedAt) : 0);
  return (Date.parse(a.createdAt) - Date.parse(b.createdAt) || edited(a) - edited(b)) > 0;
}

/** The later version of a record, or `b` where nothing tells them apart. */
export function newerOf<T extends Stamped>(a: T, b: T): T {
  return isNewer(a, b) ? a : b;
}

/** The stamp for an edit. It is later than the last, even when the clock has been set back. */
export function restamped({ id, createdAt, updatedAt }: Stamped, now: number): Stamped {
  const at = Math.max(now, Date.parse(updatedAt ?? createdAt) + 1);
  return { id, createdAt, updatedAt: new Date(at).toISOString() };
}

/** One record for each key, in order of first appearance. A later one needs to `beat` the holder. */
export function distinct<T>(
  records: readonly T[],
  keyOf: (record: T) => string,
  beats: (later: T, holder: T) => boolean,
): T[] {
  const byKey = new Map<string, T>();
  for (const record of records) {
    const holder = byKey.get(keyOf(record));
    if (!holder || beats(record, holder)) byKey.set(keyOf(record), record);
  }
  return [...byKey.values()];
}

export function newestOfEach<T extends Stamped>(records: readonly T[]): T[] {
  return distinct(records, (record) => record.id, isNewer);
}

export function oldestFirst<T extends Stamped>(records: readonly T[]): T[] {
  return records
    .map((record) => ({ record, at: Date.parse(record.createdAt) }))
    .sort((a, b) => a.at - b.at)
    .map(({ record }) => record);
}

export function groupBy<T>(records: readonly T[], keyOf: (record: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const key = keyOf(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
