import type { TaxLine } from "@/rules/tax/totals";

import type { Database } from "./database";

export async function loadTaxLines(db: Database): Promise<TaxLine[]> {
  return (await db.storage.turn(() => db.taxLines.read())).rows;
}

/** Stores only what differs from `before`, so lines that could not be read are left as they are. */
export function saveTaxLines(
  db: Database,
  lines: readonly TaxLine[],
  before: readonly TaxLine[],
): Promise<boolean> {
  let same = 0;
  while (same < lines.length && lines[same] === before[same]) same++;
  const old = new Map(before.slice(same).map((line) => [line.id, line]));
  return db.storage.change(async () => {
    const rest = lines.slice(same);
    for (const [index, line] of rest.entries()) {
      if (old.get(line.id) !== line) {
        await db.taxLines.put(line, rest.slice(index + 1).find(({ id }) => old.has(id))?.id);
      }
      old.delete(line.id);
    }
    for (const id of old.keys()) await db.taxLines.remove(id);
  });
}
