// A fixture is what its version wrote. It never changes: every later release must import it.
import { readFileSync } from "node:fs";

import { exportBackup } from "@/data/backup/export";
import { BACKUP_VERSION } from "@/data/backup/format";
import { parseBackup } from "@/data/backup/parse";
import { openDatabase } from "@/data/database";

import { quiet, storeWith } from "../support/database";
import { entry, historyItem, NOW, person, range } from "../support/records";

const fixture = (version) =>
  readFileSync(require.resolve(`../fixtures/backup-v${version}.json`), "utf8");

async function importedAndExported(text) {
  const { data } = await parseBackup(text, quiet);
  return JSON.parse((await exportBackup(openDatabase(await storeWith(data)), NOW, quiet)).text);
}

/** What an export of `file` must hold. The order of work entries means nothing. */
function exportOf(file) {
  return {
    taxLines: [],
    ...file,
    version: BACKUP_VERSION,
    exportedAt: new Date(NOW).toISOString(),
    entries: byId(file.entries),
    settings: { extraRate: null, linesInclusive: false, ...file.settings },
  };
}

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));

const SPEC_FILE = {
  version: 1,
  exportedAt: "2027-01-06T12:00:00+09:00",
  persons: [person("p1")],
  entries: [entry("2027-01-04", "22:00", "6:00")],
  history: [historyItem(1)],
  holidays: [{ date: "2027-01-11", label: "成人の日" }],
  settings: { rounding: "up", defaultRate: 8 },
};

test.each([
  ...range(BACKUP_VERSION, 1).map((version) => [`version ${version}`, fixture(version)]),
  ["only the required fields", JSON.stringify(SPEC_FILE)],
])("a backup with %s imports whole, with or without a BOM", async (_name, text) => {
  for (const mark of ["", "\uFEFF"]) {
    const again = await importedAndExported(mark + text);
    expect({ ...again, entries: byId(again.entries) }).toEqual(exportOf(JSON.parse(text)));
  }
});
