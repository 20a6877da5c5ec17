import { KEYPAD_CASES, testIdsOf } from "../support/keys";
import { expect, test } from "./support/app";

/** Fingers that go down and up on their own. */
async function hand(app) {
  const cdp = await app.page.context().newCDPSession(app.page);
  const down = new Map();
  const send = (type, touchPoints) => cdp.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    async land(fingers) {
      for (const [id, testId] of Object.entries(fingers))
        down.set(+id, { id: +id, ...(await app.centre(testId)) });
      await send("touchStart", [...down.values()]);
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
  await fingers.land({ 0: "key-7" });
  await expect(app.id("display-value")).toHaveText("7");
  await expect(app.id("key-7")).toHaveCSS("opacity", "0.6");
  await fingers.lift(0);
  await expect(app.id("key-7")).toHaveCSS("opacity", "1");
  await expect(app.id("display-value")).toHaveText("7");
});

test("no press is lost or doubled when each lands before the last has lifted", async ({ app }) => {
  const fingers = await hand(app);
  for (const [n, testId] of testIdsOf("12 00 + 34 r8 in").entries()) {
    await fingers.land({ [n % 2]: testId });
    if (n > 0) await fingers.lift((n + 1) % 2);
  }
  await expect(app.id("display-expression")).toHaveText("1,200 + 34 Tax-In 8%");
});

test("two fingers that land together each count once", async ({ app }) => {
  await (await hand(app)).land({ 0: "key-1", 1: "key-2" });
  await expect(app.id("display-value")).toHaveText(/^(12|21)$/);
});

test("a mouse, a keyboard and a screen reader each press a key once", async ({ app }) => {
  await app.id("key-1").click();
  await app.id("key-2").press("Enter");
  await app.id("key-3").press("Space");
  await app.id("key-4").evaluate((key) => key.click());
  await app.id("rate-8").press("Space");
  await app.button("Tax-In").dblclick();
  await expect(app.id("display-expression")).toHaveText("1,234 Tax-In 8% → Tax");
});

test("a long press copies the result", async ({ app, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.keys("1234567 * 2 =");
  await expect(app.id("display-reading")).toHaveText("246万9,134");
  await (await hand(app)).land({ 0: "display-value" });
  await expect(app.id("toast")).toContainText("Copied 2,469,134");
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe("2469134");
});

test("the indicators show what is stored, and E its cause", async ({ app }) => {
  await app.keys("5 M+ 1 + 1 = * 1.1 K");
  await expect(app.id("display-indicators")).toHaveText("GTMK × 1.1");
  await app.keys("AC MR MR");
  await expect(app.id("display-indicators")).toHaveText("");
  await expect(app.id("display-status")).toHaveText("Memory cleared");
  await app.keys("/ 0 =");
  await expect(app.id("display-status")).toHaveText("Cannot divide by zero. Press C");
});

test("the expression keeps its newest part in view, also after being scrolled back", async ({
  app,
}) => {
  const overhang = async () => {
    const [line, card] = [
      await app.id("display-expression").boundingBox(),
      await app.id("display-value").boundingBox(),
    ];
    return {
      left: Math.round(card.x - line.x),
      right: Math.round(line.x + line.width - card.x - card.width),
    };
  };
  await app.keys("12345 + ".repeat(14).trim());
  expect((await overhang()).left).toBeGreaterThan(300);
  expect((await overhang()).right).toBe(0);
  await app
    .id("display-expression")
    .evaluate((line) => line.parentElement.parentElement.scrollBy(5000, 0));
  await expect.poll(async () => Math.abs((await overhang()).left)).toBeLessThan(2);
  await app.page.waitForTimeout(150);
  await app.keys("7");
  await expect.poll(async () => (await overhang()).right).toBe(0);
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [820, 1180],
  [1180, 820],
]) {
  for (const locale of ["en", "ja"]) {
    test.describe(() => {
      test.use({ viewport: { width, height }, locale });
      test(`at ${width}×${height} in ${locale} nothing is cut off, too small or moved by typing`, async ({
        app,
      }) => {
        const places = () =>
          Promise.all(["keypad", "rate", "display-value"].map((id) => app.id(id).boundingBox()));
        const before = await places();
        for (const keys of [
          "5 M+ 1 + 1 = * 123456789012 K",
          "999999999999 out",
          "0 - 999999999999 =",
          "/ 0 =",
          "C K K",
        ]) {
          await app.keys(keys);
          expect(await places()).toEqual(before);
          const cut = await app.page
            .locator("[dir=auto]")
            .evaluateAll((texts) =>
              texts
                .filter((text) => text.scrollWidth > text.clientWidth + 1)
                .map((text) => text.textContent),
            );
          expect(cut).toEqual([]);
        }
        const sides = await app
          .id(/^(key|rate)-/)
          .evaluateAll((keys) => keys.map((key) => Math.min(key.offsetWidth, key.offsetHeight)));
        expect(sides).toHaveLength(30);
        expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
        expect(before[0].y + before[0].height).toBeLessThanOrEqual(
          (await app.id("menu").boundingBox()).y,
        );
      });
    });
  }
}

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
  await expect(app.id("history-row")).toHaveText(["6 × 742"]);
});
