import { afterRestart, storeWith } from "../support/database";
import { DAY, NOW, person } from "../support/records";
import { fakeStore } from "./support/fakeStore";
import { launch } from "./support/launch";

const BUY = /^Purchase( for .+)?$/;
const CONTACTING = "Contacting the store…";
const ENDED = "The 30-day trial has ended";
const QUERY_LIMIT = 15_000;

async function afterTrial(outcomes) {
  const store = await storeWith({ persons: [person("p1")] });
  jest.setSystemTime(NOW + 31 * DAY);
  const shop = fakeStore(outcomes);
  return { ...(await launch({ store, billing: shop.billing })), shop };
}

async function onSheet(outcomes) {
  const app = await afterTrial(outcomes);
  await app.keys("K");
  return app;
}

const isLocked = (app) => app.id("key-constant").props["aria-label"] === "Constant, locked";
const canTap = (app, name) => app.screen.queryByRole("button", { name, disabled: false }) !== null;
const close = (app) => app.press(app.screen.getAllByRole("button", { name: "Close" }).at(-1));

test.each([
  [BUY, { purchase: "purchased" }, /^Purchase complete/],
  ["Restore", { owned: "purchased" }, /^Purchase restored/],
])("%s unlocks for good, and the sheet stops selling", async (button, outcomes, message) => {
  const app = await onSheet();
  expect(app.shows(ENDED)).toBe(true);
  Object.assign(app.shop.script, outcomes);
  await app.tap(button);
  expect([message, "All features are unlocked"].map(app.shows)).toEqual([true, true]);
  expect([ENDED, /^Pay once/, /stay free/, BUY, "Restore"].filter(app.shows)).toEqual([]);
  expect(app.shop.calls).toContain("finish");
  expect(isLocked(await launch({ store: app.store }))).toBe(false);
  expect((await afterRestart(app.store)).persons).toEqual([person("p1")]);
});

test.each([
  [BUY, { purchase: "cancelled" }, /^Cancelled/],
  [BUY, { purchase: "refused" }, /^The store could not/],
  [BUY, { purchase: "throws" }, /^The store could not/],
  [BUY, { purchase: "pending" }, /^The payment is pending/],
  [BUY, { findProduct: "unsupported" }, /^No store is available/],
  [BUY, { findProduct: "not-for-sale" }, /^The store could not/],
  [BUY, { findProduct: "unreachable" }, /^Purchase needs a connection/],
  [BUY, { online: false, purchase: "purchased" }, /^Purchase needs a connection/],
  ["Restore", {}, /no purchase to restore/],
  ["Restore", { owned: "unreachable", sync: "unreachable" }, /^Purchase needs a connection/],
  ["Restore", { owned: "throws" }, /^The store could not/],
])("%s answered with %j says so, and stays locked", async (button, outcomes, message) => {
  const app = await onSheet(outcomes);
  await app.tap(button);
  expect([app.shows(message), canTap(app, BUY)]).toEqual([true, true]);
  await close(app);
  expect(isLocked(app)).toBe(true);
  expect((await afterRestart(app.store)).persons).toEqual([person("p1")]);
});

test("the trial's terms show at first launch with no tap and no price query, and not again", async () => {
  const terms = /^Everything is free for 30 days\. Then .* lock, and one payment unlocks them/;
  const shop = fakeStore({ connect: "hangs", owned: "hangs" });
  const first = await launch({ billing: shop.billing });
  expect(first.shows(terms)).toBe(true);
  await first.keys("1 + 2 =");
  expect(first.text("display-value")).toBe("3");
  expect(shop.calls).not.toContain("findProduct");
  const untouched = await launch();
  expect((await launch({ store: untouched.store })).shows(/^Everything is free/)).toBe(false);
});

test("a buyer who reinstalls is not told of a trial", async () => {
  const app = await launch({ billing: fakeStore({ owned: "purchased" }).billing });
  expect(app.shows(/^Everything is free/)).toBe(false);
});

describe("the price", () => {
  test("is the store's own, on the sheet and in Settings, and is asked for only there", async () => {
    const app = await afterTrial({ price: "1.234,50 €" });
    expect(app.shop.calls).not.toContain("findProduct");
    await app.keys("K");
    expect(canTap(app, "Purchase for 1.234,50 €")).toBe(true);
    await close(app);
    app.shop.script.price = "¥980";
    await app.tab("Settings");
    expect(canTap(app, "Purchase for ¥980")).toBe(true);
    expect(app.shop.calls).not.toContain("purchase");
  });

  test.each([
    { online: false },
    { findProduct: "unsupported" },
    { findProduct: "throws" },
    { findProduct: "hangs" },
  ])("is left out with %j, with no message and nothing disabled", async (outcomes) => {
    const app = await onSheet(outcomes);
    expect([canTap(app, "Purchase"), canTap(app, "Restore")]).toEqual([true, true]);
    await app.settle(QUERY_LIMIT);
    expect([/¥/, /\bstore\b/, /connection/].filter(app.shows)).toEqual([]);
  });

  test("comes back with the connection, and an older query that hung does not remove it", async () => {
    const app = await afterTrial({ findProduct: "hangs" });
    await app.tab("Settings");
    app.shop.script.findProduct = "ok";
    await app.tab("Calculator");
    await app.tab("Settings");
    await app.settle(QUERY_LIMIT);
    expect(canTap(app, "Purchase for ¥1,200")).toBe(true);
  });
});

describe("a store that does not answer", () => {
  test.each([
    [BUY, { findProduct: "hangs" }],
    [BUY, { connect: "hangs", findProduct: "hangs" }],
    ["Restore", { owned: "hangs" }],
  ])("ends %s with %j in a message, and the next try works", async (button, outcomes) => {
    const app = await onSheet(outcomes);
    await app.tap(button);
    expect([app.shows(CONTACTING), canTap(app, BUY)]).toEqual([true, false]);
    await app.settle(2 * QUERY_LIMIT);
    expect([app.shows(CONTACTING), app.shows(/^The store did not answer/)]).toEqual([false, true]);
    Object.assign(app.shop.script, { connect: "ok", findProduct: "ok", purchase: "purchased" });
    await app.tap(BUY);
    expect(app.shows(/^Purchase complete/)).toBe(true);
  });

  test("leaves a payment open for as long as it takes", async () => {
    let pay;
    const app = await onSheet({ purchase: new Promise((resolve) => (pay = resolve)) });
    await app.tap(BUY);
    await app.settle(3_600_000);
    expect([app.shows(CONTACTING), canTap(app, BUY)]).toEqual([true, false]);
    pay("purchased");
    await app.settle();
    expect(app.shows(/^Purchase complete/)).toBe(true);
  });

  test.each(["hangs", "cancelled"])(
    "unlocks on the way back from a bank app, whether or not the payment sheet then %s",
    async (outcome) => {
      let answer;
      const app = await onSheet({ purchase: new Promise((resolve) => (answer = resolve)) });
      await app.tap(BUY);
      app.shop.script.owned = "purchased";
      app.shop.resume();
      await app.settle();
      answer(outcome);
      await app.settle();
      expect([/^Purchase complete/, CONTACTING, /^Cancelled/].map(app.shows)).toEqual([
        true,
        false,
        false,
      ]);
    },
  );
});

test("a pending payment unlocks the app when the store confirms it", async () => {
  const app = await onSheet({ purchase: "pending" });
  await app.tap(BUY);
  app.shop.confirm();
  await app.settle();
  expect(app.shows(/^Purchase complete/)).toBe(true);
  await close(app);
  await app.keys("* 2 K 4 =");
  expect(app.text("display-value")).toBe("8");
});

test("a purchase found at launch reads as restored, and no price is asked for", async () => {
  const app = await afterTrial({ owned: "purchased" });
  expect(isLocked(app)).toBe(false);
  await app.tab("Settings");
  expect([/^Purchase restored/, /^Purchase complete/].map(app.shows)).toEqual([true, false]);
  expect(app.shop.calls).not.toContain("findProduct");
});

test.each([
  ["en-US", "Privacy policy", /sends nothing to its developer/],
  ["ja-JP", "プライバシーポリシー", /開発者に情報は送信しません/],
])("Settings holds the privacy policy in %s", async (language, title, promise) => {
  const app = await launch({ language });
  await app.tab("Settings");
  await app.tap(title);
  expect(app.shows(promise)).toBe(true);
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
  await close(app);
  expect(app.screen.getByLabelText("Name").props.value).toBe("Late");
  expect((await afterRestart(app.store)).persons).toEqual([]);
});
