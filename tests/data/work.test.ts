import Papa from "papaparse";

import { entriesCsv } from "@/data/csv";
import { openDatabase } from "@/data/database";
import { loadEntries, removeEntry, saveEntry } from "@/data/entries";
import { loadHolidays, removeHoliday, saveHoliday } from "@/data/holidays";
import { loadPeople, removePerson, savePerson } from "@/data/people";
import { countHours } from "@/rules/work/hours";
import { datesNeededFor, periodOf } from "@/rules/work/period";

import { afterRestart, importInto, storeWith } from "../support/database";
import { entry, minutes, person, range } from "../support/records";

const monthly = (personId) =>
  range(12, 1).map((month) => {
    const date = `2027-${String(month).padStart(2, "0")}-10`;
    return entry(date, "9:00", "17:00", 0, { id: `${personId} ${date}`, personId });
  });
const twoPeople = {
  persons: [person("p1"), person("p1/x")],
  entries: [...monthly("p1"), ...monthly("p1/x")],
};

test("a Summary reads only that person's pages", async () => {
  const store = await storeWith(twoPeople);
  const found = await loadEntries(
    openDatabase(store),
    "p1",
    datesNeededFor(periodOf("2027-06", 20)),
  );
  expect(found.map((row) => row.date)).toEqual(["2027-06-10"]);
  const shelves = store.calls("get").flatMap((key) => key.match(/entries\/.*\//) ?? []);
  expect(shelves).toEqual(["entries/p1/"]);
});

test("deleting a person takes their entries and nobody else's", async () => {
  const store = await storeWith(twoPeople);
  const db = openDatabase(store);
  expect(await loadEntries(db, "p1")).toHaveLength(12);
  await removePerson(db, "p1");
  expect(await afterRestart(store)).toMatchObject({
    persons: [person("p1/x")],
    entries: monthly("p1/x"),
  });
});

test("a move to another month, stopped after any write, counts the entry exactly once", async () => {
  const before = entry("2027-01-04", "9:00", "17:00");
  const moved = { ...before, date: "2027-03-04", updatedAt: "2027-03-05T00:00:00Z" };
  for (const allowed of range(2)) {
    const store = await storeWith({ persons: [person("p1")], entries: [before] });
    store.fails = (call) =>
      call !== "get" &&
      call !== "keys" &&
      store.calls("set").length + store.calls("remove").length >= allowed;
    await saveEntry(openDatabase(store), moved);
    store.fails = () => false;

    const db = openDatabase(store);
    const months = ["2027-01", "2027-03"].map((month) =>
      loadEntries(db, "p1", periodOf(month, "end")),
    );
    const found = (await Promise.all(months)).flat();
    expect(found).toEqual([allowed > 0 ? moved : before]);
    expect((await afterRestart(store)).entries).toEqual(found);
    await removeEntry(db, found[0]);
    expect((await afterRestart(store)).entries).toEqual([]);
  }
});

test("entries stay reachable when the list of people is unreadable", async () => {
  const store = await storeWith(twoPeople);
  store.values.set(store.keyOf("people"), "{");
  const people = await loadPeople(openDatabase(store));
  expect(people.map(({ id, name }) => [id, name])).toEqual([
    ["p1", "?"],
    ["p1/x", "?"],
  ]);
  expect((await afterRestart(store)).entries).toHaveLength(24);
});

test("a person with a damaged page leaves nothing behind when deleted", async () => {
  const store = await storeWith(twoPeople);
  store.values.set(store.keyOf("entries/p1"), "{");
  const db = openDatabase(store);
  await loadEntries(db, "p1");
  await removePerson(db, "p1");
  expect(db.storage.health.unreadable).toEqual([]);
  expect(await loadPeople(openDatabase(store))).toEqual([person("p1/x")]);
});

describe("a stand-in for an unreadable person", () => {
  async function withPeopleHidden() {
    const store = await storeWith(twoPeople);
    const key = store.keyOf("people");
    store.fails = (call, asked) => call === "get" && asked === key;
    const db = openDatabase(store);
    const file = { ...twoPeople, persons: await loadPeople(db) };
    return { store, db, file };
  }

  test.each(["merge", "replace"])("gives way to the real one in a %s", async (mode) => {
    const { file } = await withPeopleHidden();
    const store = await storeWith(twoPeople);
    expect(await importInto(openDatabase(store), file, mode)).toBe(true);
    expect(await afterRestart(store)).toMatchObject(twoPeople);
  });

  test("brings its entries to another device without being stored", async () => {
    const { file } = await withPeopleHidden();
    const store = await storeWith(file);
    expect(store.keyOf("people")).toBeUndefined();
    expect(await afterRestart(store)).toMatchObject(file);
  });

  test("can be named, until the real one is read again", async () => {
    const { store, db, file } = await withPeopleHidden();
    await savePerson(db, { ...file.persons[0], name: "A", updatedAt: "2027-02-01T00:00:00Z" });
    expect((await loadPeople(db)).map(({ name }) => name)).toEqual(["A", "?"]);
    expect((await afterRestart(store)).persons).toEqual(twoPeople.persons);
  });
});

test("a holiday that is added again during a failed read keeps its label", async () => {
  const holidays = [{ date: "2027-01-11", label: "成人の日" }];
  const store = await storeWith({ holidays });
  store.fails = (call) => call === "get";
  await saveHoliday(openDatabase(store), { date: "2027-01-11", label: "" });
  expect((await afterRestart(store)).holidays).toEqual(holidays);
});

test("a holiday's date stands once, and keeps its label when given none", async () => {
  const db = openDatabase(await storeWith());
  for (const [date, label] of [
    ["2027-01-01", "a"],
    ["2027-01-11", "b"],
    ["2027-01-01", "c"],
    ["2027-01-11", ""],
    ["2027-02-11", "d"],
  ]) {
    await saveHoliday(db, { date, label });
  }
  await removeHoliday(db, "2027-02-11");
  expect((await loadHolidays(db)).map((day) => day.label)).toEqual(["b", "c"]);
});

describe("the CSV", () => {
  const HEADER = ["person", "date", "in", "out", "break", "worked", "night", "overtime"];
  const week = range(6, 4).map((day) => entry(`2027-01-0${day}`, "14:00", "0:10", 60));
  const hours = countHours(week, periodOf("2027-01", "end"));
  const parse = (name) =>
    Papa.parse(entriesCsv(HEADER, name, hours.rows), { skipEmptyLines: true }).data;

  test("has a BOM, CRLF and the columns in order", () => {
    expect(entriesCsv(HEADER, "佐藤", hours.rows.slice(0, 1))).toBe(
      `\uFEFF${HEADER.join()}\r\n佐藤,2027-01-04,14:00,0:10,1:00,9:10,2:10,1:10\r\n`,
    );
  });

  test("adds up to the Summary", () => {
    const total = (column) =>
      parse("A")
        .slice(1)
        .reduce((sum, row) => sum + minutes(row[column]), 0);
    expect([5, 6, 7].map(total)).toEqual([hours.worked, hours.night, hours.overtime]);
  });

  test.each([
    ["=1+1", "'=1+1"],
    ["＝1＋1", "'＝1＋1"],
    ["@a\n=b", "'@a\n=b"],
    ["007", "'007"],
    ["1-2", "'1-2"],
    ['Sato, "Ken"', 'Sato, "Ken"'],
    ["E", "E"],
  ])("keeps the name %j as text", (name, cell) => {
    expect(parse(name)[1][0]).toBe(cell);
  });
});
