import { range } from "../support/records";
import { expect, test } from "./support/app";
import { atRest } from "./support/rest";

/** The formula's numbers that are in view, and any that is cut by an edge or a line's end. */
function numbersInView(app) {
  return app.id("display-expression").evaluate((formula) => {
    const view = formula.closest("[data-testid=display-tape]").getBoundingClientRect();
    const found = { whole: [], cut: [] };
    for (const { 0: number, index } of formula.textContent.matchAll(/[\d,]+/g)) {
      const place = new Range();
      place.setStart(formula.firstChild, index);
      place.setEnd(formula.firstChild, index + number.length);
      const [box, ...others] = place.getClientRects();
      if (box.bottom <= view.top + 2) continue;
      const isWhole = others.length === 0 && box.top >= view.top - 2 && box.left >= view.left - 1;
      found[isWhole ? "whole" : "cut"].push(number);
    }
    return found;
  });
}

test("at 390×844 at least 12 four-digit amounts are in view, whole, and the newest last", async ({
  app,
}) => {
  await app.safeAreas(47, 34);
  for (const n of range(70, 1)) {
    await app.page.keyboard.type(`${1000 + n}+`);
    const { whole, cut } = await numbersInView(app);
    expect([cut, whole.at(-1)]).toEqual([[], (1000 + n).toLocaleString("en")]);
    expect(whole.length).toBeGreaterThanOrEqual(Math.min(n, 12));
  }
  await expect(app.id("display-count")).toContainText("70");
});

test("the display reads like a tape, and names what it holds and shows", async ({ app }) => {
  await app.keys("980 * 3 M+ 1250 * 12 M-");
  await expect(app.id("display-earlier")).toHaveText("980 × 3 = 2,940 M+");
  await expect(app.id("display-expression")).toHaveText("1,250 × 12 M−");
  await app.keys("MR");
  await expect(app.id("display-value")).toHaveText("−12,060");
  await expect(app.id("display-status")).toHaveText("MR Memory");
  await expect(app.id("key-mr")).toHaveText("MC");
  await app.keys("1 + 1 = = C * 1.3 K");
  await expect(app.page.getByTestId("display-expression")).toHaveText("");
  await expect(app.id("display-indicators")).toHaveText("GT (2) 5M −12,060K × 1.3");
  await app.keys("AC");
  await expect(app.id("display-status")).toHaveText("⌫ brings it back");
  await expect(app.id("display-tape")).toHaveText("");
  await app.keys("MR MR");
  await expect(app.id("display-indicators")).toHaveText("");
  await expect(app.id("display-status")).toHaveText("Memory cleared");
  await app.keys("/ 0 =");
  await expect(app.id("display-status")).toHaveText("Cannot divide by zero. Press C");
});

test("the tax alone is set apart, with the invoice's figure where it differs", async ({ app }) => {
  await app.tab("Settings");
  await app.radio("Down").tap();
  await app.tab("Calculator");
  await app.keys("465 out");
  await expect(app.id("display-label")).toHaveCount(0);
  await app.keys("out");
  await expect(app.id("display-label")).toHaveText("Tax");
  await expect(app.id("display-value")).toHaveText("43");
  await expect(app.id("display-status")).toHaveText("Tax 10% · Invoice 42");
});

test("a tap on the number pastes an amount from a mail, and copies plain digits", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.page.evaluate(() => navigator.clipboard.writeText("¥128,000"));
  await app.keys("2 *");
  await app.id("display-value").tap();
  await expect(app.page.getByRole("dialog").getByRole("button")).toHaveText([
    "Copy",
    "Paste",
    "Cancel",
  ]);
  await app.confirm("Paste");
  await expect(app.id("display-value")).toHaveText("128,000");
  await app.keys("=");
  await expect(app.id("display-reading")).toHaveText("25万6,000");
  await app.id("display-value").tap();
  await app.confirm("Copy");
  await expect(app.id("toast")).toContainText("Copied 256,000");
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe("256000");
});

for (const [width, height, top, bottom] of [
  [320, 533, 24, 48],
  [320, 569, 24, 48],
  [360, 640, 24, 48],
  [390, 844, 47, 34],
  [820, 1180, 24, 20],
  [1180, 820, 24, 20],
]) {
  for (const locale of ["en", "ja"]) {
    test.describe(() => {
      test.use({ viewport: { width, height }, locale });
      test(`at ${width}×${height} in ${locale} nothing is cut off, too small or moved by typing`, async ({
        app,
      }) => {
        const expectWholeKeys = async (count, floor) => {
          await atRest(app.page);
          const keys = await app
            .id(/^(key|rate)-/)
            .evaluateAll((all) => all.map((key) => key.getBoundingClientRect().toJSON()));
          expect(keys).toHaveLength(count);
          expect(
            Math.min(...keys.flatMap((key) => [key.width, key.height])),
          ).toBeGreaterThanOrEqual(44);
          expect(Math.max(...keys.map((key) => key.bottom))).toBeLessThanOrEqual(floor + 0.1);
        };
        await app.safeAreas(top, bottom);
        await app.keys("0");
        const places = () =>
          Promise.all(["keypad", "rate", "display-value"].map((id) => app.id(id).boundingBox()));
        const before = await places();
        for (const keys of [
          "999999999999 M- 999999999998 + 1 = * 123456789012 K",
          "999999999999 out out",
          "0 - 999999999999 =",
          "/ 0 =",
          "C K K",
        ]) {
          await app.keys(keys);
          await atRest(app.page);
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
        const bar = await app.page.getByRole("navigation").boundingBox();
        await expectWholeKeys(30, bar.y - (height >= 700 ? 12 : 0));
        await app.keys("1 + 2");
        await app.id("display-count").tap();
        await app.id("formula-line").last().tap();
        await expectWholeKeys(20, height - bottom);
        await app.back();
        await app.menu("TimeMode");
        await app.id("time-value").waitFor();
        await expectWholeKeys(17, height - bottom);
      });
    });
  }
}
