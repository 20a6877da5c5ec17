import { openDatabase, tidyUp } from "@/data/database";
import {
  addHistory,
  historyReader,
  newestHistory,
  removeHistory,
  removeUnstarred,
  updateHistory,
} from "@/data/history";
import { loadSettings, saveSettings } from "@/data/settings";
import { loadTaxLines, saveTaxLines } from "@/data/taxLines";
import { MAX_TOKENS } from "@/rules/calculator/tokens";
import { restamped } from "@/rules/records";

import { afterRestart, importInto, storeWith } from "../support/database";
import { memoryStore } from "../support/memoryStore";
import { historyItem, NOW, person, range, taxLine as line, tokens } from "../support/records";

const ids = (rows) => rows.map((row) => row.id);
const historyOf = (count) => ({ history: range(count).map((n) => historyItem(n)) });
const changeLines = async (db, change) => {
  const before = await loadTaxLines(db);
  return saveTaxLines(db, change(before), before);
};
const addTaxLine = (db, added) => changeLines(db, (lines) => [...lines, added]);

test("a new install has the defaults, and settings survive a restart", async () => {
  const store = memoryStore();
  const db = openDatabase(store);
  expect(await loadSettings(db, NOW)).toMatchObject({ rounding: "nearest", defaultRate: 10 });
  await saveSettings(db, { rounding: "down" }, NOW);
  expect(await loadSettings(openDatabase(store), NOW + 5000)).toMatchObject({
    rounding: "down",
    firstLaunch: new Date(NOW).toISOString(),
  });
});

test("start-up reads no history, and a save rewrites one page", async () => {
  const store = await storeWith(historyOf(1010));
  const db = openDatabase(store);
  await loadSettings(db, NOW);
  expect(store.calls("get").join()).not.toContain("history");
  await addHistory(db, historyItem(2000));
  expect(store.calls("get").filter((key) => key.includes("history"))).toHaveLength(1);
  expect(store.calls("set")).toEqual([store.keyOf("history")]);
});

test("the first rows cost the same reads however long the history is", async () => {
  const reads = [];
  for (const count of [200, 5000]) {
    const store = await storeWith(historyOf(count));
    const { items, hasMore } = await newestHistory(openDatabase(store), 20);
    expect([items.length, items[0].id, hasMore]).toEqual([20, `h${count - 1}`, true]);
    reads.push(store.calls("get").length);
  }
  expect(reads[0]).toBe(reads[1]);
});

test("rows added, edited and removed without waiting all land, in order", async () => {
  const store = memoryStore();
  const db = openDatabase(store);
  await Promise.all([
    ...range(130).map((n) => addHistory(db, historyItem(n))),
    updateHistory(db, historyItem(3, { note: "checked" })),
    ...range(50, 50).map((n) => removeHistory(db, `h${n}`)),
  ]);
  const { history } = await afterRestart(store);
  expect(ids(history)).toEqual([...range(50), ...range(30, 100)].map((n) => `h${n}`));
  expect(history[3].note).toBe("checked");
});

test("the longest rows keep every value under 1 MB", async () => {
  const store = memoryStore();
  const db = openDatabase(store);
  const longest = tokens(
    `1${" + 123456789012 tax-out:10:nearest:item:amount".repeat(MAX_TOKENS / 3)}`,
  );
  for (const n of range(60)) {
    await addHistory(db, historyItem(n, { note: "領".repeat(200) }));
    if (n % 5 === 0) await updateHistory(db, historyItem(n, { tokens: longest }));
  }
  const sizes = [...store.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect((await afterRestart(store)).history).toHaveLength(60);
});

describe.each([
  ["cut-off JSON", '{"version":1,"rows":[{"id"'],
  ["the wrong shape", '{"version":1,"rows":[{"id":7}]}'],
  ["a later version", '{"version":3,"rows":[]}'],
  ["a value over Android's read limit", " ".repeat(3_000_000)],
])("with %s stored", (_name, damaged) => {
  test.each(["history", "taxLines", "settings"])(
    "%s is left alone and new records are kept",
    async (name) => {
      const store = await storeWith({ ...historyOf(60), taxLines: [line("old")] });
      const key = store.keyOf(name);
      store.values.set(key, damaged);
      const db = openDatabase(store);
      await loadSettings(db, NOW);
      await changeLines(db, () => []);
      await addTaxLine(db, line("new"));
      await addHistory(db, historyItem(99));
      await saveSettings(db, { defaultRate: 8 }, NOW);

      expect(db.storage.health).toEqual({ unreadable: [name], unsaved: false });
      expect(store.values.get(key)).toBe(damaged);
      const found = await afterRestart(store);
      expect(found.lacks).toEqual([name]);
      expect(found.history).toHaveLength(name === "history" ? 51 : 61);
      expect([ids(found.taxLines), found.settings.defaultRate]).toEqual([["new"], 8]);
    },
  );
});

test.each(["get", "keys"])(
  "data hidden by a passing %s failure comes back beside the new",
  async (failing) => {
    const store = await storeWith({
      taxLines: [line("old")],
      settings: { rounding: "down", defaultRate: 10 },
    });
    await saveSettings(openDatabase(store), { purchased: true, purchaseToken: "t" }, NOW);
    store.fails = (call) => call === failing;
    const db = openDatabase(store);
    expect((await loadSettings(db, NOW + 1e9)).purchased).toBe(false);
    await addTaxLine(db, line("new"));
    expect(ids(await loadTaxLines(db))).toEqual(["new"]);
    expect(db.storage.health.unreadable).toEqual(expect.arrayContaining(["settings", "taxLines"]));

    store.fails = () => false;
    await db.storage.flush();
    const restarted = openDatabase(store);
    expect(ids(await loadTaxLines(restarted))).toEqual(["old", "new"]);
    expect(await loadSettings(restarted, NOW)).toMatchObject({
      rounding: "down",
      purchased: true,
      firstLaunch: new Date(NOW).toISOString(),
    });
  },
);

test("a failed write is reported, kept in memory and retried with the next write", async () => {
  const store = memoryStore();
  const reports = [];
  const db = openDatabase(store, { onHealth: (health) => reports.push(health.unsaved) });
  store.fails = (call) => call === "set";
  expect(await addHistory(db, historyItem(1))).toBe(false);
  expect(reports.at(-1)).toBe(true);
  expect(ids((await newestHistory(db, 10)).items)).toEqual(["h1"]);

  store.fails = () => false;
  expect(await addTaxLine(db, line("a"))).toBe(true);
  expect(reports.at(-1)).toBe(false);
  expect(ids((await afterRestart(store)).history)).toEqual(["h1"]);
});

test("one key that cannot be written does not hold up the others", async () => {
  const store = memoryStore();
  const db = openDatabase(store);
  store.fails = (call, key) => call === "set" && key.includes("history");
  await addHistory(db, historyItem(1));
  expect(await addTaxLine(db, line("a"))).toBe(false);
  expect(ids((await afterRestart(store)).taxLines)).toEqual(["a"]);
});

test("reading writes nothing, and a failed read of the settings starts no trial", async () => {
  const store = await storeWith(historyOf(3));
  store.fails = (call, key) => call === "get" && key.includes("settings");
  const db = openDatabase(store);
  expect((await loadSettings(db, NOW + 1e9)).guessed).toBe("failed");
  await newestHistory(db, 10);
  await db.storage.flush();
  expect([store.calls("set"), store.calls("remove")]).toEqual([[], []]);
});

test("an edit's time never runs backwards with the clock", () => {
  const edited = restamped(historyItem(0), NOW + 5000);
  expect(edited.updatedAt).toBe("2027-01-06T03:00:05.000Z");
  expect(restamped(edited, NOW - 1e9).updatedAt).toBe("2027-01-06T03:00:05.001Z");
});

describe("history", () => {
  const everyTenthStarred = {
    history: range(500).map((n) => historyItem(n, { saved: n % 10 === 0 })),
  };

  test("older rows read only their own pages", async () => {
    const store = await storeWith(historyOf(2000));
    const read = historyReader(openDatabase(store));
    await read(1630);
    store.log.length = 0;
    expect(ids((await read(1830)).items)).toEqual(range(1830).map((n) => `h${1999 - n}`));
    expect(store.calls("get")).toHaveLength(4);
  });

  test("a change to a recent row reads one page", async () => {
    const store = await storeWith(historyOf(2000));
    await removeHistory(openDatabase(store), "h1990");
    expect(store.calls("get")).toHaveLength(1);
  });

  test("starred rows are found on every page, and are all that clearing leaves", async () => {
    const store = await storeWith(everyTenthStarred);
    const db = openDatabase(store);
    const starred = range(50).map((n) => `h${490 - n * 10}`);
    expect(ids((await historyReader(db, true)(50)).items)).toEqual(starred);
    expect(await removeUnstarred(db)).toBe(true);
    expect(ids((await afterRestart(store)).history).reverse()).toEqual(starred);
  });

  test("a page removed under a reader is not taken for an unreadable one", async () => {
    const db = openDatabase(await storeWith(historyOf(200)));
    const read = historyReader(db);
    await read(10);
    await removeUnstarred(db);
    await read(200);
    expect(db.storage.health.unreadable).toEqual([]);
  });
});

describe("tax lines", () => {
  const receipt = { taxLines: range(980).map((n) => line(`t${n}`)) };

  test.each([
    ["adding", (lines) => [...lines, line("new")]],
    ["correcting", (lines) => lines.with(5, line("t5", { amount: 7 }))],
    ["deleting", (lines) => lines.toSpliced(250, 1)],
    ["putting back", (lines) => lines.toSpliced(250, 0, line("back"))],
  ])("%s one of 980 writes one small page, and keeps the order", async (_name, change) => {
    const store = await storeWith(receipt);
    await changeLines(openDatabase(store), change);
    const writes = store.log.filter(({ call }) => call === "set");
    expect(writes.map(({ size }) => size < 7000)).toEqual([true]);
    expect((await afterRestart(store)).taxLines).toEqual(change(receipt.taxLines));
  });

  test("lines that were out of sight survive a clear made after they can be read again", async () => {
    const store = await storeWith(receipt);
    const key = store.keyOf("taxLines");
    store.fails = (call, asked) => call === "get" && asked === key;
    const db = openDatabase(store);
    const seen = await loadTaxLines(db);
    store.fails = () => false;
    await saveTaxLines(db, [], seen);
    expect((await afterRestart(store)).taxLines).toEqual(receipt.taxLines.slice(900));
  });
});

describe("an import", () => {
  test("merges nothing while a read fails", async () => {
    const store = await storeWith({ persons: [person("p1")] });
    store.fails = (call, key) => call === "get" && key.includes("people");
    expect(await importInto(openDatabase(store), historyOf(1), "merge")).toBe(false);
    expect(await afterRestart(store)).toMatchObject({ persons: [person("p1")], history: [] });
  });

  test("merges beside a damaged page, which stays and is still reported", async () => {
    const store = await storeWith(historyOf(60));
    const key = store.keyOf("history");
    store.values.set(key, "{");
    expect(await importInto(openDatabase(store), { persons: [person("p1")] }, "merge")).toBe(true);
    expect(store.values.get(key)).toBe("{");
    expect(await afterRestart(store)).toMatchObject({
      persons: [person("p1")],
      lacks: ["history"],
    });
  });

  test("keeps the purchase and the first launch of settings that it cannot read", async () => {
    const store = await storeWith();
    await saveSettings(openDatabase(store), { purchased: true, rounding: "down" }, NOW);
    store.fails = (call, key) => call === "get" && key.includes("settings");
    expect(await importInto(openDatabase(store), {}, "replace", NOW + 1e9)).toBe(true);
    store.fails = () => false;
    expect(await loadSettings(openDatabase(store), NOW + 1e9)).toMatchObject({
      purchased: true,
      firstLaunch: new Date(NOW).toISOString(),
      rounding: "nearest",
    });
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    "killed after %i writes leaves one generation once tidied",
    async (allowed) => {
      const store = await storeWith({ persons: [person("old")] });
      store.values.set("desk/calculator", "kept");
      store.fails = () => store.calls("set").length + store.calls("remove").length > allowed;
      await importInto(openDatabase(store), { persons: [person("new")] });
      store.fails = () => false;
      await tidyUp(openDatabase(store));
      const pages = [...store.values.keys()].filter((key) => /\d$/.test(key));
      expect(new Set(pages.map((key) => key.split("/")[1])).size).toBe(1);
      expect((await afterRestart(store)).persons).toHaveLength(1);
      expect(store.values.get("desk/calculator")).toBe("kept");
    },
  );
});
