import { parseBackup } from "@/data/backup/parse";
import { openDatabase } from "@/data/database";
import { addHistory, newestHistory } from "@/data/history";
import { loadSettings, saveSettings } from "@/data/settings";

import { afterRestart, importInto, quiet, storeWith } from "../support/database";
import { memoryStore } from "../support/memoryStore";
import { backupText, entry, historyItem, NOW, person, range, userData } from "../support/records";

const OLD = userData({
  persons: [person("p1")],
  entries: [entry("2027-01-04", "9:00", "17:00"), entry("2027-02-01", "22:00", "6:00")],
  history: range(70).map((n) => historyItem(n, { note: "𠮷\uFFFD" })),
  holidays: [{ date: "2027-01-11", label: "成人の日" }],
  taxLines: [{ id: "t1", rate: 8, amount: -100, inclusive: true }],
  settings: { rounding: "down", defaultRate: 8, extraRate: 1, linesInclusive: true },
});
const NEW = userData({
  persons: [person("p2")],
  entries: [entry("2027-03-01", "9:00", "12:00", 0, { personId: "p2" })],
  history: range(60, 100).map((n) => historyItem(n)),
  settings: { rounding: "up", defaultRate: 10, extraRate: null, linesInclusive: false },
});

describe("importing", () => {
  test("Replace leaves exactly the file's data, and no old page", async () => {
    const store = await storeWith(OLD);
    expect(await importInto(openDatabase(store), NEW)).toBe(true);
    expect(await afterRestart(store)).toEqual(NEW);
    expect([...store.values.keys()].filter((key) => !key.startsWith("bc/2/"))).toEqual([]);
  });

  test.each(["replace", "merge"])(
    "%s can neither unlock the app nor restart the trial",
    async (mode) => {
      const db = openDatabase(memoryStore());
      const before = await loadSettings(db, NOW - 1e10);
      const settings = {
        ...NEW.settings,
        purchased: true,
        purchaseToken: "x",
        firstLaunch: "2030-01-01",
      };
      await importInto(db, (await parseBackup(backupText({ settings }), quiet)).data, mode);
      expect(await loadSettings(db, NOW)).toMatchObject({
        purchased: false,
        firstLaunch: before.firstLaunch,
      });
    },
  );

  test("Replace keeps a purchase", async () => {
    const db = openDatabase(memoryStore());
    await saveSettings(db, { purchased: true, purchaseToken: "t" }, NOW);
    await importInto(db, NEW);
    expect(await loadSettings(db, NOW)).toMatchObject({ purchased: true, rounding: "up" });
  });

  test.each(["replace", "merge"])(
    "%s stopped after any write leaves all the old data or all the new",
    async (mode) => {
      const complete = await storeWith(OLD);
      await importInto(openDatabase(complete), NEW, mode);
      const expected = await afterRestart(complete);
      const writes = (store) => store.calls("set").length + store.calls("remove").length;
      const outcomes = new Set();
      for (const allowed of range(writes(complete) + 1)) {
        const store = await storeWith(OLD);
        store.fails = () => writes(store) >= allowed;
        const imported = await importInto(openDatabase(store), NEW, mode);
        outcomes.add(imported);
        expect(await afterRestart(store)).toEqual(imported ? expected : OLD);

        store.fails = () => false;
        await importInto(openDatabase(store), NEW, mode);
        expect(await afterRestart(store)).toEqual(expected);
      }
      expect(outcomes).toEqual(new Set([false, true]));
    },
  );

  test("what a stopped import left behind does not leak into the next one", async () => {
    const store = await storeWith(OLD);
    store.fails = (_call, key) => store.calls("set").length >= 4 && key !== "";
    await importInto(openDatabase(store), NEW);
    store.fails = () => false;
    await importInto(openDatabase(store), {});
    expect(await afterRestart(store)).toEqual(userData());
  });

  test("Merge sorts history by time, and a calculation made meanwhile is kept", async () => {
    const db = openDatabase(await storeWith({ history: [historyItem(1), historyItem(3)] }));
    await Promise.all([
      importInto(db, { history: [historyItem(2)] }, "merge"),
      addHistory(db, historyItem(4)),
    ]);
    const { history } = await afterRestart(db.storage.store);
    expect(history.map((row) => row.id)).toEqual(["h1", "h2", "h3", "h4"]);
  });

  test("Merge changes nothing while a read fails", async () => {
    const store = await storeWith(OLD);
    const key = store.keyOf("history");
    store.fails = (call, asked) => call === "get" && asked === key;
    expect(await importInto(openDatabase(store), NEW, "merge")).toBe(false);
    expect(await afterRestart(store)).toEqual(OLD);
  });

  test("Merge keeps a damaged page, and Replace leaves it alone", async () => {
    const store = await storeWith(OLD);
    const key = store.keyOf("history");
    const intact = store.values.get(key);
    store.values.set(key, "{");
    expect(await importInto(openDatabase(store), NEW, "merge")).toBe(true);
    store.values.set(key, intact);
    expect((await newestHistory(openDatabase(store), 500)).items).toHaveLength(130);

    store.values.set(key, "{");
    await importInto(openDatabase(store), NEW);
    expect([store.values.get(key), await afterRestart(store)]).toEqual(["{", NEW]);
  });
});
