import { expect, test } from "./support/app";

const row = (app, name) => app.id(new RegExp(`^total-${name}-`));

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
  for (const line of ["#8 excl.", "#1 excl."]) {
    await app
      .text(line)
      .first()
      .evaluate((card) => card.scrollIntoView());
  }
  await expect(app.id("total-grand-tax")).not.toBeInViewport();
  await app.keys("5 @8");
  await expect(app.id("total-grand-tax")).toBeInViewport();
});

test("each line keeps its own basis, and a discount lowers the total", async ({ app }) => {
  await app.menu("TaxTotals");
  await app.keys("1000 @10 +/- 100 @10 @10");
  await app.radio("Tax-inclusive").tap();
  await app.keys("1080 @8");
  await expect(app.id("line-10")).toContainText(["-100#2 excl.", "1,000#1 excl."]);
  await expect(row(app, 10)).toHaveText(["900", "90", "990"]);
  await expect(row(app, 8)).toHaveText(["1,000", "80", "1,080"]);
  await app.tap("Delete -100 (10% excl.)");
  await expect(row(app, "grand")).toHaveText(["2,000", "180", "2,180"]);
});

test("the invoice figure shows where it differs, and Clear all asks first", async ({ app }) => {
  await app.tab("Settings");
  await app.radio("Down").tap();
  await app.menu("TaxTotals");
  await app.keys("198 @8 ".repeat(10).trim());
  await expect(row(app, 8)).toHaveText(["1,980", "150", "2,130", "158"]);
  await app.tap("Clear all");
  await app.confirm("Cancel");
  await expect(app.text("8% · 10 lines")).toBeVisible();
  await app.tap("Clear all");
  await app.confirm("Clear all");
  await expect(row(app, "grand")).toHaveText(["0", "0", "0"]);
});
