// Random use of the data layer on failing storage, against a plain map of what the user has saved.
import * as fc from "fast-check";

import { importBackup } from "@/data/backup/import";
import { openDatabase } from "@/data/database";
import { loadEntries, removeEntry, saveEntry } from "@/data/entries";
import {
  addHistory,
  newestHistory,
  removeHistory,
  removeUnstarred,
  updateHistory,
} from "@/data/history";
import { loadHolidays, removeHoliday, saveHoliday } from "@/data/holidays";
import { loadPeople, removePerson, savePerson } from "@/data/people";
import { loadSettings, saveSettings } from "@/data/settings";
import { loadTaxLines, saveTaxLines } from "@/data/taxLines";
import { readEverything } from "@/data/userData";
import { mergeData } from "@/rules/merge";

import { quiet, storeWith } from "../support/database";
import { memoryStore } from "../support/memoryStore";
import { check } from "../support/property";
import { entry, historyItem, NOW, person, range, taxLine, userData } from "../support/records";

const LISTS = ["persons", "entries", "history", "holidays", "taxLines"];
const MONTHS = ["2027-01", "2027-02", "2027-03"];
const QUARTER = { from: "2027-01-01", to: "2027-03-31" };
const LICENSE = { firstLaunch: new Date(NOW).toISOString(), purchased: true, purchaseToken: "t" };

/** Every shift has times of its own, so that Merge takes none for another's double. */
function shift(n, personId) {
  const date = `${MONTHS[n % 3]}-10`;
  return entry(date, "0:00", "23:00", 0, { id: `e${n}`, personId, inMin: n });
}

/** Enough of each kind to fill a page and start the next. */
const START = userData({
  persons: [person("p1"), person("p2")],
  entries: [...range(51).map((n) => shift(n, "p1")), shift(51, "p2")],
  history: range(51).map((n) => historyItem(n, { saved: n % 9 === 0 })),
  holidays: [{ date: "2027-01-01", label: "" }],
  taxLines: range(101).map((n) => taxLine(`t${n}`)),
  settings: { ...userData().settings, rounding: "down" },
});

const isReal = ({ name }) => name !== "?";
const nameOf = (list, row) => `${list} ${row.id ?? row.date}`;

/** Each record and each preference under a name of its own. */
function records(data) {
  const real = { ...data, persons: data.persons.filter(isReal) };
  const rows = LISTS.flatMap((list) => real[list].map((row) => [nameOf(list, row), row]));
  const all = [...rows, ...Object.entries(data.settings)];
  const byName = new Map(all);
  expect(byName.size).toBe(all.length);
  return byName;
}

class Model {
  /** What the user has saved, whether or not the save was confirmed. */
  saved = records(START);
  /** The earlier values that a restart may show instead, for want of a confirmation. */
  earlier = new Map();
  /** People whose deletion is unconfirmed, with the entries that must go before they do. */
  leaving = [];

  set(name, value) {
    this.earlier.set(name, [...(this.earlier.get(name) ?? []), this.saved.get(name)]);
    if (value === undefined) this.saved.delete(name);
    else this.saved.set(name, value);
  }

  rows(list) {
    return [...this.saved].flatMap(([name, row]) => (name.startsWith(`${list} `) ? [row] : []));
  }

  data() {
    const lists = LISTS.map((list) => [list, this.rows(list)]);
    const settings = Object.keys(START.settings).map((name) => [name, this.saved.get(name)]);
    return { ...Object.fromEntries(lists), settings: Object.fromEntries(settings) };
  }

  settle(saved = this.saved) {
    Object.assign(this, { saved, earlier: new Map(), leaving: [] });
  }
}

function isSame(a, b) {
  if (!(a instanceof Object && b instanceof Object)) return a === b;
  return Object.keys({ ...a, ...b }).every((field) => isSame(a[field], b[field]));
}

function differences(a, b) {
  const names = new Set([...a.keys(), ...b.keys()]);
  return [...names].filter((name) => !isSame(a.get(name), b.get(name)));
}

/** Checks what healthy storage holds against the model, which then takes it as confirmed. */
async function expectStored({ store, model }) {
  const db = openDatabase(memoryStore(Object.fromEntries(store.values)));
  const { data, lacks } = await readEverything(db, NOW, quiet);
  const found = records(data);
  const wrong = differences(found, model.saved).filter(
    (name) => !model.earlier.get(name)?.some((value) => isSame(value, found.get(name))),
  );
  const orphaned = model.leaving.flatMap(({ name, entries }) =>
    found.has(name) ? [] : entries.filter((owned) => found.has(owned)),
  );
  expect({ wrong, orphaned, lacks }).toEqual({ wrong: [], orphaned: [], lacks: [] });
  expect(await loadSettings(db, NOW + 1e9)).toMatchObject(LICENSE);

  const shown = { ...data, entries: [], history: (await newestHistory(db, 1000)).items };
  for (const { id } of await loadPeople(db)) {
    for (const month of MONTHS) {
      const dates = { from: `${month}-01`, to: `${month}-28` };
      shown.entries.push(...(await loadEntries(db, id, dates)));
    }
  }
  expect(differences(records(shown), found)).toEqual([]);
  model.settle(found);
}

/** Picks near either end, so that steps keep meeting on the same records and on different pages. */
const one = (rows, pick) => rows.at(((pick % 4) - 2) % rows.length);

async function put(world, list, row, save) {
  world.model.set(nameOf(list, row), row);
  return save(world.db, row);
}

async function remove(world, list, row, save) {
  if (!row) return false;
  world.model.set(nameOf(list, row), undefined);
  return save(world.db, row);
}

function edit(world, list, row, change, save) {
  const updatedAt = new Date(NOW + 1e6 + world.tick).toISOString();
  return row ? put(world, list, { ...row, ...change, updatedAt }, save) : false;
}

async function someEntry({ db }, pick) {
  const owner = one(await loadPeople(db), pick >> 2);
  return owner && one(await loadEntries(db, owner.id, QUARTER), pick);
}

const someRow = async ({ db }, pick) => one((await newestHistory(db, 1000)).items, pick);

async function importFile(world, mode, pick) {
  const { db, model, files } = world;
  const file = one(files, pick);
  if (!(await importBackup(db, file, mode, NOW + 1e9, quiet))) return false;
  const held = (row) => (isReal(row) ? row : (model.saved.get(nameOf("persons", row)) ?? row));
  const replaced = { ...file, persons: file.persons.map(held) };
  model.settle(records(mode === "merge" ? mergeData(model.data(), file) : replaced));
  return true;
}

/** Each resolves to whether the app confirmed it, which confirms every earlier save too. */
const STEPS = {
  addPerson: (world) => put(world, "persons", person(`p${world.tick}`), savePerson),
  async editPerson(world, pick) {
    const row = one((await loadPeople(world.db)).filter(isReal), pick);
    return edit(world, "persons", row, { wageRegular: world.tick }, savePerson);
  },
  async removePerson(world, pick) {
    const { db, model } = world;
    const row = one(await loadPeople(db), pick);
    if (!row) return false;
    const name = nameOf("persons", row);
    const owned = model.rows("entries").filter(({ personId }) => personId === row.id);
    const entries = owned.map((other) => nameOf("entries", other));
    if (model.saved.has(name) && !model.earlier.has(name)) model.leaving.push({ name, entries });
    for (const other of entries) model.set(other, undefined);
    return remove(world, "persons", row, () => removePerson(db, row.id));
  },
  async addEntry(world, pick) {
    const owner = one(await loadPeople(world.db), pick);
    return owner ? put(world, "entries", shift(world.tick, owner.id), saveEntry) : false;
  },
  async moveEntry(world, pick) {
    const row = await someEntry(world, pick);
    const date = `${MONTHS[world.tick % 3]}-10`;
    return edit(world, "entries", row, { date }, saveEntry);
  },
  removeEntry: async (world, pick) =>
    remove(world, "entries", await someEntry(world, pick), removeEntry),
  calculate(world) {
    world.openRow = historyItem(world.tick);
    return put(world, "history", world.openRow, addHistory);
  },
  /** The calculator holds its row through a restart, and updates it unseen. */
  carryOn: (world) =>
    edit(world, "history", world.openRow, { result: `${world.tick}` }, updateHistory),
  editRow: async (world, pick) =>
    edit(world, "history", await someRow(world, pick), { saved: pick > 7 }, updateHistory),
  async removeRow(world, pick) {
    world.openRow = undefined;
    const row = await someRow(world, pick);
    return remove(world, "history", row, (db) => removeHistory(db, row.id));
  },
  async clearHistory(world) {
    const { db, model, store } = world;
    world.openRow = undefined;
    // What a clear leaves on a page that it cannot read is not for the model to guess.
    const fails = store.fails;
    store.fails = (call, key) => call !== "get" && call !== "keys" && fails(call, key);
    for (const row of model.rows("history")) {
      if (!row.saved) model.set(nameOf("history", row), undefined);
    }
    return removeUnstarred(db);
  },
  addHoliday: (world, pick) =>
    put(
      world,
      "holidays",
      { date: `2027-01-0${1 + (pick % 2)}`, label: `${world.tick}` },
      saveHoliday,
    ),
  async removeHoliday(world, pick) {
    const row = one(await loadHolidays(world.db), pick);
    return remove(world, "holidays", row, (db) => removeHoliday(db, row.date));
  },
  async addLine(world) {
    const lines = await loadTaxLines(world.db);
    const line = taxLine(`t${1000 + world.tick}`);
    return put(world, "taxLines", line, (db) => saveTaxLines(db, [...lines, line], lines));
  },
  async removeLine(world, pick) {
    const lines = await loadTaxLines(world.db);
    const line = (world.removedLine = one(lines, pick));
    const rest = lines.filter((other) => other !== line);
    return remove(world, "taxLines", line, (db) => saveTaxLines(db, rest, lines));
  },
  async undoRemoveLine(world) {
    const [lines, line] = [await loadTaxLines(world.db), world.removedLine];
    if (!line || lines.some(({ id }) => id === line.id)) return false;
    return put(world, "taxLines", line, (db) => saveTaxLines(db, [line, ...lines], lines));
  },
  choose({ db, model }, pick) {
    const [name, value] = pick > 7 ? ["extraRate", pick] : ["rounding", one(["up", "down"], pick)];
    model.set(name, value);
    return saveSettings(db, { [name]: value }, NOW + 1e9);
  },
  async export({ db, model, files }) {
    const { data, lacks } = await readEverything(db, NOW + 1e9, quiet);
    if (lacks.length === 0) expect(differences(records(data), model.saved)).toEqual([]);
    const owners = data.persons.map(({ id }) => id);
    expect(data.entries.filter(({ personId }) => !owners.includes(personId))).toEqual([]);
    files.push(data);
    return false;
  },
  merge: (world, pick) => importFile(world, "merge", pick),
  replace: (world, pick) => importFile(world, "replace", pick),
  retry: ({ db }) => db.storage.flush(),
};

const READS = ["get", "keys"];

/** Each gives the test of which calls fail during one step. */
const FAULTS = {
  none: () => () => false,
  "every read": () => (call) => READS.includes(call),
  "every get": () => (call) => call === "get",
  "the marker": () => (call, key) => call === "get" && key.endsWith("live"),
  "some gets": (bits) => (call, key) => call === "get" && (bits >> (key.at(-1) % 4)) % 2 === 1,
  "a full disk": () => (call) => call === "set",
  "some writes": (bits) => (call) => !READS.includes(call) && (bits = (bits * 5 + 3) % 16) > 7,
  "a kill": (writes) => (call) => (READS.includes(call) ? writes < 0 : writes-- <= 0),
};

const step = fc.record({
  does: fc.constantFrom(...Object.keys(STEPS)),
  pick: fc.nat(15),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  when: fc.oneof(fc.nat(2), fc.nat(15)),
  restarts: fc.boolean(),
});

/** A few kinds of step a run, so that each is met again while its trouble lasts. */
const script = fc
  .tuple(
    fc.shuffledSubarray(Object.keys(STEPS), { minLength: 3, maxLength: 6 }),
    fc.array(step, { maxLength: 30, size: "max" }),
  )
  .map(([kinds, steps]) =>
    steps.map((next) => {
      const does = kinds[Object.keys(STEPS).indexOf(next.does) % kinds.length];
      return { ...next, does };
    }),
  );

test("whatever fails, a confirmed record stays exactly once and a deleted one stays away", async () => {
  const start = await storeWith(START);
  await saveSettings(openDatabase(start), LICENSE, NOW);
  const property = fc.asyncProperty(script, async (steps) => {
    const store = memoryStore(Object.fromEntries(start.values));
    const world = { store, db: openDatabase(store), model: new Model(), files: [START], tick: 100 };
    for (const { does, pick, fault, when, restarts } of steps) {
      world.tick++;
      store.fails = FAULTS[fault](when);
      await loadSettings(world.db, NOW + 1e9);
      if (await STEPS[does](world, pick)) world.model.settle();
      if (!restarts && fault !== "a kill") continue;
      await expectStored(world);
      world.db = openDatabase(store);
    }
    store.fails = FAULTS.none();
    expect(await world.db.storage.flush()).toBe(true);
    world.model.settle();
    await expectStored(world);
  });
  await check(property, 300);
});
