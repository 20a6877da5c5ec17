import { KEYPAD_CASES, testIdsOf } from "../support/keys";
import { DAY, NOW } from "../support/records";
import { expect, test } from "./support/app";
import { doubleTap } from "./support/doubleTap";

/** Fingers that go down and up on their own. */
async function hand(app) {
  const cdp = await app.page.context().newCDPSession(app.page);
  const down = new Map();
  const send = (type, touchPoints) => cdp.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    /** Each finger lands on the middle of a key, or at `x` in its row. */
    async land(fingers, x) {
      for (const [id, testId] of Object.entries(fingers))
        down.set(+id, { id: +id, ...(await app.centre(testId)), ...(x && { x }) });
      await send("touchStart", [...down.values()]);
    },
    async slide(id, x) {
      down.set(id, { ...down.get(id), x });
      await send("touchMove", [...down.values()]);
    },
    async cancel() {
      down.clear();
      await send("touchCancel", []);
    },
    async lift(id) {
      await send("touchEnd", [down.get(id)]);
      down.delete(id);
    },
  };
}

for (const [rounding, label] of Object.entries({ nearest: "Nearest", down: "Down", up: "Up" })) {
  test(`every keypad case that rounds ${rounding}`, async ({ app }) => {
    test.slow();
    await app.tab("Settings");
    await app.radio(label).tap();
    await app.tab("Calculator");
    for (const [keys, display] of KEYPAD_CASES.filter((row) => row[2] === rounding)) {
      await app.keys(`AC ${keys}`);
      await expect(app.id("display-value"), keys).toHaveText(display);
      await app.keys(/M/.test(keys) ? "AC MR MR r10" : "AC r10");
    }
  });
}

test("a key acts as the finger lands, and is shaded while held", async ({ app }) => {
  const fingers = await hand(app);
  await fingers.land({ 0: "key-8" });
  await expect(app.id("display-value")).toHaveText("8");
  await expect(app.id("key-8")).toHaveCSS("opacity", "0.6");
  await fingers.lift(0);
  await expect(app.id("key-8")).toHaveCSS("opacity", "1");
  await expect(app.id("display-value")).toHaveText("8");
});

test("no press is lost or doubled when each lands before the last has lifted", async ({ app }) => {
  const fingers = await hand(app);
  for (const [n, testId] of testIdsOf("12 00 + 34 r8 in").entries()) {
    await fingers.land({ [n % 2]: testId });
    if (n > 0) await fingers.lift((n + 1) % 2);
  }
  await fingers.lift(1);
  await expect(app.id("display-expression")).toHaveText("1,200 + 34 → Tax-In 8%");
});

test("two fingers that land together each count once", async ({ app }) => {
  await (await hand(app)).land({ 0: "key-3", 1: "key-2" });
  await expect(app.id("display-value")).toHaveText(/^(32|23)$/);
});

test("a mouse, a keyboard and a screen reader each press a key once", async ({ app }) => {
  await app.id("key-1").click();
  await app.id("key-2").press("Enter");
  await app.id("key-3").press("Space");
  await app.id("key-4").evaluate((key) => key.click());
  await app.id("rate-8").press("Space");
  await app.button("Tax-In").dblclick();
  await expect(app.id("display-expression")).toHaveText("1,234 → Tax-In 8% → Tax");
});

test("a back swipe presses nothing, and a tap at the edge counts", async ({ app }) => {
  const fingers = await hand(app);
  await app.keys("12 +");
  await fingers.land({ 0: "key-ac" }, 386);
  await fingers.cancel();
  await fingers.land({ 0: "key-7" }, 3);
  await fingers.slide(0, 90);
  await fingers.lift(0);
  await fingers.land({ 0: "key-4" }, 3);
  await fingers.land({ 1: "key-5" });
  await fingers.lift(1);
  await fingers.land({ 1: "key-equals" }, 386);
  await fingers.lift(0);
  await fingers.lift(1);
  await expect(app.id("display-expression")).toHaveText("12 + 45 =");
});

test("a keyboard works the keypad that is in view, and no other", async ({ app }) => {
  const { keyboard } = app.page;
  await app.id("key-9").click();
  await keyboard.type("87*2.5");
  await keyboard.press("Backspace");
  await keyboard.press("Enter");
  await expect(app.id("display-value")).toHaveText("1,974");
  await app.menu("TimeMode");
  await app.id("time-value").waitFor();
  await keyboard.type("845+730");
  await keyboard.press("Enter");
  await expect(app.id("time-value")).toHaveText("16:15");
  await app.back();
  await app.id("menu").tap();
  await app.page.getByRole("menu").waitFor();
  await keyboard.type("5");
  await keyboard.press("Escape");
  await expect(app.id("display-value")).toHaveText("1,974");
  await keyboard.press("Escape");
  await expect(app.id("display-value")).toHaveText("0");
});

test("a double tap on the menu, Back or a locked key does one thing, and 00 twice counts twice", async ({
  app,
}) => {
  const twice = (control) => doubleTap(app, control, 150);
  await twice(app.id("menu"));
  await twice(app.page.getByRole("menuitem", { name: "Tax Totals" }));
  await expect(app.id("tax-amount")).toHaveText("0");
  await twice(app.button("Back"));
  await app.keys("1");
  await twice(app.id("key-00"));
  await app.keys("in");
  await expect(app.id("display-value")).toHaveText("11,000");
  await app.setDate(NOW + 31 * DAY);
  await twice(app.id("key-constant"));
  await expect(app.page.getByRole("dialog")).toBeVisible();
});

test("the default rate and the rounding survive a restart", async ({ app }) => {
  await app.tab("Settings");
  await app.radio("8%").tap();
  await app.radio("Down").tap();
  await app.restart();
  await app.keys("198 in");
  await expect(app.id("display-value")).toHaveText("213");
});

test("a calculation is stored even when the app is closed straight after it", async ({ app }) => {
  await app.keys("6 * 7 =");
  await app.page.reload();
  await app.tab("History");
  await expect(app.id("history-row")).toHaveText([/^6 ×\s7.*42$/]);
  await app.tab("Calculator");
  await expect(app.id("display-value")).toHaveText("42");
});
