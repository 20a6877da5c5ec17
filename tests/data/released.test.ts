// The fixtures are what each version wrote. They never change: every later release must open them.
import { readFileSync } from "node:fs";

import { parseBackup } from "@/data/backup/parse";
import { openDatabase, tidyUp } from "@/data/database";
import { loadEntries, removeEntry, saveEntry } from "@/data/entries";
import { removeHistory } from "@/data/history";
import { loadSettings } from "@/data/settings";
import { formulaOfRow, notationOf, workOut } from "@/rules/history";
import { unknownPerson } from "@/rules/work/person";

import dump from "../fixtures/storage-v1.json";
import dump2 from "../fixtures/storage-v2.json";
import { afterRestart, importInto, quiet, storeWith } from "../support/database";
import { memoryStore } from "../support/memoryStore";
import { NOW } from "../support/records";

const backup = readFileSync(require.resolve("../fixtures/backup-v1.json"), "utf8");
const { version, exportedAt, ...saved } = JSON.parse(backup);
const records = {
  ...saved,
  settings: { ...saved.settings, extraRate: null, linesInclusive: false },
};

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
    (row) => workOut(formulaOfRow(row), notationOf(row.mode)).result,
  );
  expect(results).toEqual(["1100", "1181.7", "90", "16.25"]);
});

const page = (...rows) => JSON.stringify({ version: 1, rows });
const [other, shift] = records.entries;
const shelf = `entries/${shift.personId}`;
const moved = { ...shift, date: "2027-03-04", updatedAt: "2027-03-05T00:00:00.000Z" };
const [firstRow] = records.history;
const carried = {
  [`bc/0/${shelf}/2027-03/1`]: page(moved),
  "bc/0/history/2": page(firstRow),
  "bc/0/people/3": dump["bc/1/people/2"],
};

describe.each([
  ["a move under way", { ...dump, [`bc/1/${shelf}/moving/8`]: page(moved) }],
  [
    "a move all but finished",
    { ...dump, [`bc/1/${shelf}/moving/8`]: page(moved), [`bc/1/${shelf}/2027-03/9`]: page(moved) },
  ],
  [
    "carried pages, and stand-ins stored over the people",
    {
      ...dump,
      ...carried,
      "bc/1/people/2": page(...records.persons.map(({ id }) => unknownPerson(id))),
      "bc/1/live": Object.keys(carried).join("\n"),
    },
  ],
])("version 1 storage with %s", (_name, values) => {
  const entriesIn = async (store) => new Set((await afterRestart(store)).entries);

  test("opens whole, and stays so when tidied", async () => {
    const store = memoryStore(values);
    await tidyUp(openDatabase(store));
    const { entries, ...rest } = await afterRestart(store);
    expect(new Set(entries)).toEqual(new Set([other, moved]));
    expect({ ...rest, entries: records.entries }).toEqual(records);
  });

  test("moves an entry on in one write", async () => {
    const store = memoryStore(values);
    const again = { ...moved, date: "2027-05-04" };
    await saveEntry(openDatabase(store), again);
    expect(store.calls("set")).toHaveLength(1);
    expect(await loadEntries(openDatabase(store), shift.personId)).toEqual([again]);
  });

  test("deletes every copy of a record", async () => {
    const store = memoryStore(values);
    await removeEntry(openDatabase(store), moved);
    await removeHistory(openDatabase(store), firstRow.id);
    expect(await entriesIn(store)).toEqual(new Set([other]));
    expect((await afterRestart(store)).history).toEqual(records.history.slice(1));
  });

  test("loses nothing to a Merge while the marker cannot be read", async () => {
    const store = memoryStore(values);
    store.fails = (call, key) => call === "get" && key.endsWith("live");
    await importInto(openDatabase(store), {}, "merge");
    expect(await entriesIn(store)).toEqual(new Set([other, moved]));
  });
});

test("version 2 storage opens whole, and an entry that it hides stays deleted", async () => {
  const store = memoryStore(dump2);
  expect(await afterRestart(store)).toMatchObject({
    settings: { rounding: "down", defaultRate: 1, extraRate: 1, linesInclusive: true },
    persons: [{ name: "スタッフA", wageRegular: 1000 }],
    holidays: [{ date: "2027-01-11", label: "成人の日" }],
    taxLines: [{ rate: 1, amount: 594, quantity: 3 }],
    history: [{ closedBy: "m-plus", tokens: [{ value: "600", recalled: "gt" }, {}, {}] }],
    entries: [{ id: "e1" }, { id: "e3", crossesMidnight: true }],
  });
  expect((await loadSettings(openDatabase(store), NOW + 1e10)).purchased).toBe(true);
});
