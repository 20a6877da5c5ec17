import type { TaxLine } from "@/rules/tax/totals";

import type { Database } from "./database";

export function loadTaxLines(db: Database): Promise<TaxLine[]> {
  return db.storage.read(() => db.taxLines.distinctRows());
}

export function saveTaxLines(db: Database, lines: readonly TaxLine[]): Promise<boolean> {
  return db.storage.change(async () => {
    await db.taxLines.clear();
    for (const line of lines) await db.taxLines.add(line);
  });
}
