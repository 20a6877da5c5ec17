import { openDatabase } from "@/data/database";
import { addHistory, newestHistory, removeHistory, updateHistory } from "@/data/history";
import { loadSettings, saveSettings } from "@/data/settings";
import { addTaxLine, clearTaxLines, loadTaxLines } from "@/data/taxLines";
import { MAX_TOKENS } from "@/rules/calculator/tokens";

import { afterRestart, storeWith } from "../support/database";
import { memoryStore } from "../support/memoryStore";
import { historyItem, NOW, range, tokens } from "../support/records";

const line = (id) => ({ id, rate: 8, amount: 100, inclusive: false });
const ids = (rows) => rows.map((row) => row.id);
const historyOf = (count) => ({ history: range(count).map((n) => historyItem(n)) });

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
  ["a later version", '{"version":2,"rows":[]}'],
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
      await clearTaxLines(db);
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
