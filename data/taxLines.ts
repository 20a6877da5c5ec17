import type { TaxLine } from "@/rules/tax/totals";

import type { Database } from "./database";

export function loadTaxLines(db: Database): Promise<TaxLine[]> {
  return db.storage.read(() => db.taxLines.distinctRows());
}

export function addTaxLine(db: Database, line: TaxLine): Promise<boolean> {
  return db.storage.change(() => db.taxLines.add(line));
}

export function removeTaxLine(db: Database, id: string): Promise<boolean> {
  return db.storage.change(() => db.taxLines.remove(id));
}

export function clearTaxLines(db: Database): Promise<boolean> {
  return db.storage.change(() => db.taxLines.clear());
}
