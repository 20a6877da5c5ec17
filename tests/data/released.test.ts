// The fixtures are what version 1 wrote. They never change: every later release must open them.
import { readFileSync } from "node:fs";

import { parseBackup } from "@/data/backup/parse";
import { openDatabase } from "@/data/database";
import { loadSettings } from "@/data/settings";
import { recalculate } from "@/rules/history";

import dump from "../fixtures/storage-v1.json";
import { afterRestart, quiet, storeWith } from "../support/database";
import { memoryStore } from "../support/memoryStore";
import { NOW } from "../support/records";

const backup = readFileSync(require.resolve("../fixtures/backup-v1.json"), "utf8");
const { version, exportedAt, ...records } = JSON.parse(backup);

test("a version 1 backup imports whole", async () => {
  const { data } = await parseBackup(backup, quiet);
  expect(await afterRestart(await storeWith(data))).toEqual(records);
});

test("version 1 storage opens whole, with its purchase", async () => {
  const store = memoryStore(dump);
  expect(await afterRestart(store)).toEqual(records);
  expect(await loadSettings(openDatabase(store), NOW + 1e10)).toMatchObject({
    firstLaunch: "2027-01-06T03:00:00.000Z",
    purchased: true,
  });
});

test("version 1 formulas recalculate to their stored results", () => {
  const results = records.history.map(
    (row) => recalculate(row, { 0: row.tokens[0].value }).value.result,
  );
  expect(results).toEqual(["1100", "1181.7", "90", "16.25"]);
});
