import { openDatabase } from "@/data/database";
import { saveSettings } from "@/data/settings";

import { afterRestart, storeWith } from "../support/database";
import { DAY, entry, historyItem, NOW, person, range, taxLine } from "../support/records";
import { launch } from "./support/launch";

test("start-up reads no history", async () => {
  const store = await storeWith({ history: range(120).map((n) => historyItem(n)) });
  await launch({ store });
  const read = store.calls("get").filter((key) => !key.startsWith("desk/"));
  expect(read.map((key) => key.split("/")[2])).toEqual(["settings"]);
});

test("a failed write shows a message, and the next write stores both", async () => {
  const app = await launch();
  app.store.fails = (call) => call === "set";
  await app.keys("2 * 3 =");
  expect(app.text("toast")).toContain("Could not save to this device");
  expect(app.shows("Not saved")).toBe(true);
  app.store.fails = () => false;
  await app.keys("4 * 5 =");
  expect(app.shows("Not saved")).toBe(false);

  const restarted = await launch({ store: app.store });
  await restarted.tab("History");
  expect([restarted.shows("2 × 3"), restarted.shows("4 × 5")]).toEqual([true, true]);
});

test("unreadable settings point to Restore and stay as they are", async () => {
  const store = await storeWith();
  const key = store.keyOf("settings");
  store.values.set(key, "{");
  const app = await launch({ store });
  expect(app.text("toast")).toContain("tap Restore");
  expect(app.shows("Settings?")).toBe(true);
  await app.tab("Settings");
  await app.tap("Down", "radio");
  await app.tab("Calculator");
  expect(app.shows("Settings?")).toBe(false);
  expect(store.values.get(key)).toBe("{");
  expect(store.values.get(store.keyOf("settings"))).toContain('"rounding":"down"');
});

describe.each(["get", "keys"])("with 8% and rounding down stored, and %s failing", (failing) => {
  async function failingStore(times) {
    const store = await storeWith({ settings: { rounding: "down", defaultRate: 8 } });
    store.fails = (call, key) => call === failing && !key.startsWith("desk/") && times-- > 0;
    return store;
  }

  test("one failure is tried again before the first key", async () => {
    const app = await launch({ store: await failingStore(1) });
    await app.keys("198 in");
    expect([app.text("display-value"), app.shows("Settings?")]).toEqual(["213", false]);
  });

  test("the keypad is marked for as long as it lasts, and then rounds as stored", async () => {
    const app = await launch({ store: await failingStore(Infinity) });
    await app.settle(30_000);
    expect(app.shows("Settings?")).toBe(true);
    app.store.fails = () => false;
    await app.settle(3000);
    await app.keys("198 in");
    expect([app.text("display-value"), app.shows("Settings?")]).toEqual(["213", false]);
  });
});

test("Tax Totals is marked until all its lines can be read", async () => {
  const store = await storeWith({ taxLines: [taxLine("t", { amount: 1980 })] });
  store.fails = (call, key) => call === "get" && key.includes("/taxLines/");
  const app = await launch({ store });
  await app.menu("Tax Totals");
  expect([app.shows("Incomplete"), app.text("total-grand-preTax")]).toEqual([true, "0"]);
  store.fails = () => false;
  await app.settle(3000);
  expect([app.shows("Incomplete"), app.text("total-grand-preTax")]).toEqual([false, "1,980"]);
});

test("a failed save is said once where the notice shows", async () => {
  const app = await launch();
  const sayings = () => app.screen.queryAllByText(/Could not save to this device/).length;
  await app.tab("Settings");
  app.store.fails = (call) => call === "set";
  await app.tap("Down", "radio");
  expect([sayings(), app.screen.queryByTestId("toast")]).toEqual([1, null]);
});

test("the keypad's toast gives way to the next screen's notice", async () => {
  const app = await launch();
  app.store.fails = (call) => call === "set";
  await app.keys("2 * 3 =");
  await app.tab("History");
  expect(app.text("storage-notice")).toContain("Could not save to this device");
  expect(app.screen.queryByTestId("toast")).toBeNull();
});

test("people take the place of their stand-ins as soon as they can be read", async () => {
  const entries = [entry("2027-01-04", "9:00", "17:00")];
  const store = await storeWith({ persons: [person("p1")], entries });
  store.fails = (call, key) => call === "get" && key.includes("people");
  const app = await launch({ store });
  await app.tab("WorkRecords");
  expect(app.shows("?")).toBe(true);
  store.fails = () => false;
  await app.settle(10_000);
  expect([app.shows("?"), app.shows("Name p1")]).toEqual([false, true]);
});

describe("while a person's pages fail to be read", () => {
  async function openPerson(failing, name) {
    const entries = [entry("2027-01-06", "9:00", "17:00")];
    const store = await storeWith({ persons: [person("p1")], entries });
    store.fails = (call, key) => call === "get" && key.includes(failing);
    const app = await launch({ store });
    await app.tab("WorkRecords");
    await app.tap(name);
    return app;
  }

  test("a shift that cannot be checked for overlaps asks first", async () => {
    const app = await openPerson("entries", /Name p1/);
    await app.tap("Add entry");
    await app.fill({ "Clock-in": "900", "Clock-out": "1700" });
    await app.tap("Save");
    expect(app.shows(/this shift may be stored already/)).toBe(true);
    expect((await afterRestart(app.store)).entries).toHaveLength(1);
  });

  test("Delete does not count their entries as none", async () => {
    const app = await openPerson("entries", /Name p1/);
    await app.tap("Edit person");
    await app.tap("Delete");
    expect(app.shows(/all their work entries, some of which cannot be read/)).toBe(true);
  });

  test("a change to their stand-in is refused, since it would not last", async () => {
    const app = await openPerson("people", /\?/);
    await app.tap("Edit person");
    await app.fill({ Name: "B" });
    await app.tap("Save");
    expect(app.text("toast")).toContain("Nothing was changed");
    expect((await afterRestart(app.store)).persons).toEqual([person("p1")]);
  });
});

test("after the trial, no paid write reaches storage, whoever asks for it", async () => {
  const [owner, shift, row] = [person("p1"), entry("2027-01-04", "9:00", "17:00"), historyItem(1)];
  const store = await storeWith({
    persons: [owner],
    entries: [shift],
    history: [row],
    taxLines: [taxLine("t")],
  });
  await saveSettings(
    openDatabase(store),
    { firstLaunch: new Date(NOW - 40 * DAY).toISOString() },
    NOW,
  );
  const before = await afterRestart(store);
  const app = await launch({ store });
  const state = (name) => jest.requireActual(`@/state/${name}`);
  await state("taxLines").refreshTaxLines();
  const results = await jest
    .requireActual("@testing-library/react-native/pure")
    .act(() =>
      Promise.all([
        state("people").storePerson({ ...owner, name: "B" }, owner),
        state("people").deletePerson("p1"),
        state("entries").storeEntry(owner, { ...shift, breakMin: 5 }, shift),
        state("entries").deleteEntry(owner, shift),
        state("history").changeRow(row, { saved: true }),
        state("history").deleteRow(row.id),
        state("history").clearHistory(),
        state("taxLines").storeTaxLines([]),
      ]),
    );
  await app.settle();
  expect(results).toEqual(Array(8).fill(false));
  expect(await afterRestart(store)).toEqual(before);
});

test("settings that cannot be read are not announced as a new trial", async () => {
  const store = await storeWith();
  store.fails = (call, key) => call === "get" && key.includes("/settings/");
  const app = await launch({ store });
  expect(app.screen.queryByTestId("trial-notice")).toBeNull();
  await app.tab("Settings");
  expect(app.shows(/days left/)).toBe(false);
});
