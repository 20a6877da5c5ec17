import { backupText, range, taxLine } from "../support/records";
import { expect, test } from "./support/app";
import { DOUBLE_TAP_GAPS, doubleTap } from "./support/doubleTap";

const row = (app, name) => app.id(new RegExp(`^total-${name}-`));
const linesAt = (app, rate) => app.id(`line-${rate}`);
const tapLine = (app, text) =>
  app.id("tax-lines").getByRole("button").filter({ hasText: text }).tap();
const extraRate = (app) => app.field(app.t.settings.extraRate);
const defaultRates = (app) =>
  app.page.getByRole("radiogroup", { name: "Default tax rate" }).getByRole("radio");
const defaultRate = (app) => defaultRates(app).and(app.page.getByRole("radio", { checked: true }));

test.beforeEach(({ app }) => app.holdUndoOffers());

async function openWith(app, taxLines) {
  await app.importBackup(backupText({ taxLines }));
  await app.menu("TaxTotals");
}

test("a 30-line receipt takes the amount and one key a line, and survives a restart", async ({
  app,
}) => {
  await app.menu("TaxTotals");
  await app.keys("1 00 @8 2 00 @10 ".repeat(15).trim());
  await app.restart();
  await app.menu("TaxTotals");
  await expect(app.text("8% · 15 lines")).toBeVisible();
  await expect(row(app, 8)).toHaveText(["1,500", "120", "1,620"]);
  await expect(row(app, 10)).toHaveText(["3,000", "300", "3,300"]);
  await expect(row(app, "grand")).toHaveText(["4,500", "420", "4,920"]);
  for (const line of ["#15 excl.", "#1 excl."])
    await app.text(line).evaluate((card) => card.scrollIntoView());
  await expect(app.text("#29 excl.")).not.toBeInViewport();
  await expect(app.id("total-grand-tax")).toBeInViewport();
  await app.keys("5 @8");
  await expect(app.text("#31 excl.")).toBeInViewport();
});

test("lines are numbered across the lists, and keep their own basis and quantity", async ({
  app,
}) => {
  await app.menu("TaxTotals");
  await app.keys("1000 @10 98 * 3");
  await expect(app.id(/^tax-(factors|amount)$/)).toHaveText(["98 × 3", "294"]);
  await app.keys("@8 +/- 100 @10 @10");
  await app.radio("Tax-inclusive").tap();
  await app.keys("1080 @8");
  await expect(linesAt(app, 10)).toContainText(["−100#3 excl.", "1,000#1 excl."]);
  await expect(linesAt(app, 8)).toContainText(["1,080#4 incl.", "294#2 excl. 98×3"]);
  await expect(row(app, 10)).toHaveText(["900", "90", "990"]);
  await expect(row(app, 8)).toHaveText(["1,294", "104", "1,398"]);

  await app.restart();
  await app.menu("TaxTotals");
  await app.keys("110 @10");
  await expect(linesAt(app, 10).first()).toContainText("110#5 incl.");
  await expect(linesAt(app, 8).last()).toContainText("98×3");
});

test("the invoice's total to pay shows where it differs, and can be copied or sent", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.tab("Settings");
  await app.radio("Down").tap();
  await app.menu("TaxTotals");
  await app.keys("198 @8");
  await expect(row(app, "grand")).toHaveText(["198", "15", "213"]);
  await expect(row(app, "invoice")).toHaveCount(0);
  await app.keys("198 @8 ".repeat(9).trim());
  await expect(row(app, "grand")).toHaveText(["1,980", "150", "2,130"]);
  await expect(row(app, "invoice")).toHaveText(["1,980", "158", "2,138"]);
  await expect(app.id("invoice-tax-8")).toHaveText("158");

  await app.id("tax-totals").tap();
  await app.radio("Pre-tax").tap();
  await app.tap("Copy Grand total");
  await expect(app.id("toast")).toContainText("Copied 1,980");
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe("1980");
  await app.id("tax-totals").tap();
  await app.tap("Send Invoice total to calculator");
  await expect(app.id("display-value")).toHaveText("2,138");
});

test.describe("correcting a line", () => {
  test.beforeEach(async ({ app }) => {
    await app.menu("TaxTotals");
    await app.keys("100 @8 200 @8 300 @8 45");
    await tapLine(app, "#2");
  });

  test("changes its amount, rate and basis in place, and leaves the next line alone", async ({
    app,
  }) => {
    await app.radio("Tax-inclusive").tap();
    await app.keys("220 @10");
    await expect(linesAt(app, 10)).toContainText(["220#2 incl."]);
    await app.keys("@8");
    await app.restart();
    await app.menu("TaxTotals");
    await expect(linesAt(app, 10)).toContainText(["220#2 incl."]);
    await expect(linesAt(app, 8)).toContainText(["45#4 excl.", "300#3", "100#1"]);
    await expect(app.radio("Tax-exclusive")).toBeChecked();
  });

  test("Done keeps the rate, and Undo brings the old line back", async ({ app }) => {
    await app.keys("* 3");
    await app.tap("Done");
    await expect(linesAt(app, 8)).toContainText(["300#3", "600#2 excl. 200×3", "100#1"]);
    await app.id("tax-totals").tap();
    await app.tap("Undo");
    await expect(app.page.getByRole("dialog")).toHaveCount(0);
    await expect(row(app, "grand")).toHaveText(["600", "48", "648"]);
  });

  test("no amount is refused, and Cancel or leaving changes nothing", async ({ app }) => {
    await app.keys("C @8");
    await expect(app.id("toast")).toContainText("Type an amount other than 0");
    await app.tap("Cancel");
    await expect(app.id("tax-amount")).toHaveText("45");
    await tapLine(app, "#2");
    await app.keys("9");
    await app.back();
    await app.menu("TaxTotals");
    await app.keys("@8");
    await expect(linesAt(app, 8)).toContainText(["45#4", "300#3", "200#2", "100#1"]);
  });
});

test("a deleted line and a cleared receipt come back in place, before later lines", async ({
  app,
}) => {
  await app.menu("TaxTotals");
  await app.keys("1 @8 2 @8 3 @8");
  await app.tap("Delete 2 (8% excl.)");
  await expect(linesAt(app, 8)).toContainText(["3#2", "1#1"]);
  await app.tap("Undo");
  await app.tap("Clear all");
  await app.confirm("Cancel");
  await expect(linesAt(app, 8)).toContainText(["3#3", "2#2", "1#1"]);
  await app.tap("Clear all");
  await app.confirm("Clear all");
  await expect(row(app, "grand")).toHaveText(["0", "0", "0"]);
  await app.keys("4 @8");
  await app.tap("Undo");
  await app.restart();
  await app.menu("TaxTotals");
  await expect(linesAt(app, 8)).toContainText(["4#4", "3#3", "2#2", "1#1"]);
});

for (const gap of DOUBLE_TAP_GAPS) {
  test(`a double tap ${gap} ms apart deletes one line, and types nothing after Clear all`, async ({
    app,
  }) => {
    await app.menu("TaxTotals");
    await app.keys("1 @8 2 @8 3 @8");
    await doubleTap(app, app.button("Delete 3 (8% excl.)"), gap);
    await expect(app.id("total-grand-preTax")).toHaveText("3");
    await app.tap("Undo");
    await app.tap("Clear all");
    await doubleTap(app, app.page.getByRole("dialog").getByText("Clear all"), gap);
    await app.keys("198 @8");
    await expect(app.id("total-grand-preTax")).toHaveText("198");
  });
}

test("a product past 12 digits and a 1,001st line are refused, and stay typed", async ({ app }) => {
  await openWith(
    app,
    range(999).map((n) => taxLine(`t${n}`)),
  );
  await app.keys("1000000 * 1000000 @8");
  await expect(app.id("toast")).toContainText("over 12 digits");
  await app.keys("BS @8 7 @8");
  await expect(app.id("toast")).toContainText("A receipt holds 1,000 lines");
  await expect(app.id("tax-amount")).toHaveText("7");
  await expect(app.id("total-grand-inclusive")).toHaveText("108,000,107,892");
  expect(await linesAt(app, 8).count()).toBeLessThan(20);
});

test("the next amount does not run into a refused one", async ({ app }) => {
  await app.menu("TaxTotals");
  await app.keys("98 * 0 @8");
  await expect(app.id("toast")).toContainText("Type an amount");
  await app.keys("250 @8");
  await expect(linesAt(app, 8)).toContainText(["250#1"]);
});

test("a line that could not be stored is marked", async ({ app }) => {
  await app.menu("TaxTotals");
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage is full");
    };
  });
  await app.keys("100 @8");
  await expect(app.text("Not saved")).toBeInViewport();
});

test.describe("the extra rate", () => {
  test("gets a key and a list, and its lines outlive it", async ({ app }) => {
    await app.tab("Settings");
    await extraRate(app).fill("1");
    await app.menu("TaxTotals");
    await app.keys("2000 @1 500 @8 300 @10 7 @1");
    await tapLine(app, "#4");
    await app.tap("Delete");
    await expect(app.id(/^total-\d+-tax/)).toHaveText(["20", "40", "30"]);
    await expect(app.id("total-grand-inclusive")).toHaveText("2,890");

    await app.back();
    await extraRate(app).fill("0");
    await app.menu("TaxTotals");
    await expect(app.id(/^key-add-/)).toHaveText(["0%", "8%", "10%"]);
    await app.keys("50 @0");
    await tapLine(app, "#1");
    await app.keys("3000");
    await app.tap("Done");
    await expect(linesAt(app, 1)).toContainText(["3,000#1 1% excl."]);
    await expect(row(app, 0)).toHaveText(["50", "0", "50"]);
    await expect(row(app, 1)).toHaveText(["3,000", "30", "3,030"]);
  });

  test("can be the default, which returns to 10% when it goes", async ({ app }) => {
    await app.tab("Settings");
    await expect(defaultRates(app)).toHaveText(["8%", "10%"]);
    await extraRate(app).fill("０％");
    await defaultRates(app).getByText("0%", { exact: true }).tap();
    await expect(defaultRate(app)).toHaveText("0%");
    await app.restart();
    await app.tab("Settings");
    await expect(extraRate(app)).toHaveValue("0");
    await expect(defaultRate(app)).toHaveText("0%");
    await extraRate(app).fill("");
    await expect(defaultRates(app)).toHaveText(["8%", "10%"]);
    await expect(defaultRate(app)).toHaveText("10%");
  });

  for (const [text, message] of [
    ["1.5", "Type a whole percent from 0 to 99"],
    ["10", "8% and 10% are always offered"],
  ]) {
    test(`typing ${text} gets a message, and its first digit does not stay`, async ({ app }) => {
      await app.tab("Settings");
      await extraRate(app).pressSequentially(text.slice(0, 1));
      await expect(defaultRates(app)).toHaveText(["1%", "8%", "10%"]);
      await extraRate(app).press("End");
      await extraRate(app).pressSequentially(text.slice(1));
      await extraRate(app).blur();
      await expect(app.text(message)).toBeVisible();
      await expect(defaultRates(app)).toHaveText(["8%", "10%"]);
    });
  }
});

for (const [locale, height, totals] of [
  ["en", 568, /^(total|invoice-tax)-/],
  ["ja", 568, /^(total|invoice-tax)-/],
  ["ja", 533, /^(total-grand|total-invoice|invoice-tax)-/],
]) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 320, height } });
    test(`at 320×${height} in ${locale}, the keys, totals and newest line are whole`, async ({
      app,
    }) => {
      await app.safeAreas(24, 48);
      await app.tab("Settings");
      await extraRate(app).fill("1");
      await app.menu("TaxTotals");
      await app.keys("98765445 @1 87654345 @1 12345675 @10 23456785 @10 76543219 @8");
      await expect(app.id(totals)).toHaveCount(height === 568 ? 18 : 9);
      for (const figure of [...(await app.id(totals).all()), linesAt(app, 8)])
        await expect(figure).toBeInViewport({ ratio: 0.99 });
      await expect(app.id(/^key-/)).toHaveCount(18);
      for (const key of await app.id(/^key-/).all()) {
        const box = await key.boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        expect(box.y + box.height).toBeLessThanOrEqual(height - 48 + 0.1);
      }
    });
  });
}
