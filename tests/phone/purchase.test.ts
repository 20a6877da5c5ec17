import { afterRestart, storeWith } from "../support/database";
import { DAY, NOW, person } from "../support/records";
import { fakeBilling } from "./support/fakeBilling";
import { launch } from "./support/launch";

const BOUGHT = { status: "purchased", token: "receipt" };

async function afterTrial(script) {
  const store = await storeWith({ persons: [person("p1")] });
  jest.setSystemTime(NOW + 31 * DAY);
  const billing = fakeBilling(script);
  const app = await launch({ store, billing });
  await app.keys("K");
  return { ...app, billing };
}

const isLocked = (app) => app.id("key-constant").props["aria-label"] === "Constant, locked";

test.each([
  ["Purchase", { purchase: BOUGHT }, /^Purchase complete/, false],
  ["Purchase", { purchase: "cancelled" }, /^Cancelled/, true],
  ["Purchase", { purchase: "failed" }, /^The store could not/, true],
  ["Purchase", { purchase: "pending" }, /^The payment is pending/, true],
  ["Purchase", { purchase: "no-store" }, /^No store is available/, true],
  ["Purchase", { online: false, purchase: BOUGHT }, /^Purchase needs a connection/, true],
  ["Restore", { restore: { purchased: true, token: "receipt" } }, /^Purchase restored/, false],
  ["Restore", { restore: { purchased: false, token: null } }, /no purchase to restore/, true],
  ["Restore", { restore: "offline" }, /^Purchase needs a connection/, true],
])("%s answered with %j", async (button, script, message, locked) => {
  const app = await afterTrial(script);
  await app.tap(button);
  expect(app.shows(message)).toBe(true);
  const restarted = await launch({ store: app.store });
  expect(isLocked(restarted)).toBe(locked);
  expect(app.store.values.get(app.store.keyOf("settings")).includes("receipt")).toBe(!locked);
  expect((await afterRestart(app.store)).persons).toEqual([person("p1")]);
});

test("a pending payment unlocks the app when the store confirms it", async () => {
  const app = await afterTrial({ purchase: "pending" });
  await app.tap("Purchase");
  app.billing.confirm("receipt");
  await app.settle();
  expect(app.shows(/^Purchase complete/)).toBe(true);
  await app.press(app.screen.getAllByRole("button", { name: "Close" }).at(-1));
  await app.keys("* 2 K 4 =");
  expect(app.text("display-value")).toBe("8");
});

test("the last millisecond of day 30 is free, and the next is locked", async () => {
  const app = await launch({ store: await storeWith() });
  const pressMemoryAt = async (instant) => {
    jest.setSystemTime(instant);
    await app.fire(app.id("key-m-plus"), "accessibilityTap");
    return app.shows("Unlock all features");
  };
  expect(await pressMemoryAt(NOW + 30 * DAY)).toBe(false);
  expect(await pressMemoryAt(NOW + 30 * DAY + 1)).toBe(true);
});

test("a form that was opened during the trial keeps its text but cannot be saved after it", async () => {
  const app = await launch();
  await app.tab("WorkRecords");
  await app.tap("Add");
  await app.fill({ Name: "Late" });
  jest.setSystemTime(NOW + 31 * DAY);
  await app.tap("Save");
  expect(app.shows("Unlock all features")).toBe(true);
  await app.press(app.screen.getAllByRole("button", { name: "Close" }).at(-1));
  expect(app.screen.getByLabelText("Name").props.value).toBe("Late");
  expect((await afterRestart(app.store)).persons).toEqual([]);
});
