import { storeWith } from "../support/database";
import { historyItem, range } from "../support/records";
import { launch } from "./support/launch";

test("start-up reads no history", async () => {
  const store = await storeWith({ history: range(120).map((n) => historyItem(n)) });
  await launch({ store });
  expect(store.calls("get").map((key) => key.split("/")[2])).toEqual(["live", "settings"]);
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
  await app.tab("Settings");
  await app.tap("Down", "radio");
  expect(store.values.get(key)).toBe("{");
  expect(store.values.get(store.keyOf("settings"))).toContain('"rounding":"down"');
});
