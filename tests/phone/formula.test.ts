import { storeWith } from "../support/database";
import { DAY, historyItem, NOW, tokens } from "../support/records";
import { launch } from "./support/launch";

const line = (app, position) => app.screen.getAllByTestId("formula-line")[position - 1];

test("a history row is corrected, and Use result keeps the correction without a star", async () => {
  const app = await launch();
  await app.keys("1000 * 1.1 =");
  await app.tab("History");
  await app.tap(/1,000 × 1.1/);
  await app.press(line(app, 1));
  await app.keys("2000");
  await app.tap("Use result");
  expect(app.text("display-value")).toBe("2,200");
  await app.tab("History");
  expect(app.shows("2,000 × 1.1")).toBe(true);
  expect(app.screen.queryByRole("button", { name: "Remove star" })).toBeNull();
});

test("after a restart, a correction still reaches the formula's row, GT and the memory", async () => {
  const first = await launch();
  await first.keys("r8 * 2 K 500 M+ 10 + 20 =");
  const app = await launch({ store: first.store });
  expect(app.text("display-indicators")).toBe("GT (1) 30M 1,000K × 2");
  expect(app.id("rate-10").props["aria-checked"]).toBe(true);
  await app.press(app.id("display-count"));
  await app.press(line(app, 2));
  await app.keys("25");
  await app.tap("Done");
  expect(app.text("display-indicators")).toBe("GT (1) 35M 1,000K × 2");
  await app.tab("History");
  expect([app.shows("10 + 25"), app.shows("10 + 20")]).toEqual([true, false]);
});

test("a note written before a restart is not overwritten by carrying on after it", async () => {
  const first = await launch();
  await first.keys("1000 in");
  await first.tab("History");
  await first.tap(/1,000 →/);
  await first.fill({ Note: "Quote 7" });
  await first.tap("Save");
  const app = await launch({ store: first.store });
  await app.keys("* 2 =");
  await app.tab("History");
  expect([app.shows(/Quote 7/), app.screen.getAllByTestId("history-row").length]).toEqual([
    true,
    2,
  ]);
});

test("Time Mode's sum survives a restart", async () => {
  const first = await launch();
  await first.menu("Time Mode");
  await first.keys("845 + 73");
  const app = await launch({ store: first.store });
  await app.menu("Time Mode");
  await app.keys("0 =");
  expect(app.text("time-value")).toBe("16:15");
});

test("an unreadable copy gives a fresh calculator and leaves history whole", async () => {
  const first = await launch();
  await first.keys("6 * 7 = 5 +");
  first.store.values.set("desk/calculator", "{");
  const app = await launch({ store: first.store });
  expect([app.text("display-value"), app.text("display-indicators")]).toEqual(["0", ""]);
  await app.tab("History");
  expect(app.shows("6 × 7")).toBe(true);
});

test("after the trial the list can be looked at, and a line offers the purchase", async () => {
  const app = await launch({ store: await storeWith() });
  jest.setSystemTime(NOW + 31 * DAY);
  await app.keys("10 + 20 +");
  await app.press(app.id("display-count"));
  expect(app.text("formula-result")).toBe("30");
  await app.press(line(app, 1));
  expect(app.shows("Unlock all features")).toBe(true);
});

test("a hand-made row that cannot be recalculated shows its result and can be sent", async () => {
  const history = [historyItem(1, { tokens: tokens("8 ^ 2"), result: "64" })];
  const app = await launch({ store: await storeWith({ history }) });
  await app.tab("History");
  await app.tap(/8 \^ 2/);
  expect([app.text("formula-result"), app.shows("This formula cannot be recalculated")]).toEqual([
    "64",
    true,
  ]);
  await app.tap("Use result");
  expect(app.text("display-value")).toBe("64");
});

test("an open sum that cannot be stored is marked, and is stored with the next key", async () => {
  const first = await launch();
  first.store.fails = (call) => call === "set";
  await first.keys("12 + 3");
  expect(first.shows("Not saved")).toBe(true);
  first.store.fails = () => false;
  await first.keys("0");
  expect(first.shows("Not saved")).toBe(false);
  const app = await launch({ store: first.store });
  await app.keys("=");
  expect(app.text("display-value")).toBe("42");
});
