import { DAY, NOW } from "../support/records";
import { expect, test } from "./support/app";

/** The page's clock runs on, so each date keeps this far from the limit. */
const HOUR = DAY / 24;

const sheet = (app) => app.page.getByRole("dialog", { name: "Unlock all features" });

test("the lock follows the clock at the press, and a corrected clock recovers", async ({ app }) => {
  await app.setDate(NOW + 30 * DAY - HOUR);
  await app.keys("5 M+");
  await expect(app.id("display-indicators")).toHaveText("M 5");
  for (const wrong of [NOW + 30 * DAY + HOUR, NOW - DAY]) {
    await app.setDate(wrong);
    await app.keys("C MR");
    await expect(sheet(app)).toBeVisible();
    await app.confirm("Close");
    await expect(app.id("display-value")).toHaveText("0");
  }
  await app.setDate(NOW + 10 * DAY + HOUR);
  await app.keys("MR");
  await expect(app.id("display-value")).toHaveText("5");
  await app.tab("Settings");
  await expect(app.text("Trial: 20 days left")).toBeVisible();
});

test("after the trial the tools are locked, while tax, % and stored lines stay in reach", async ({
  app,
}) => {
  await app.menu("TaxTotals");
  await app.keys("1000 @8");
  await app.back();
  await app.setDate(NOW + 31 * DAY);
  await app.keys("200 + 50 % in");
  await expect(app.id("display-value")).toHaveText("330");
  await expect(app.id("lock-mark")).toHaveCount(5);

  for (const tool of ["Margin", "TimeMode", "Conversion"]) {
    await app.menu(tool);
    await app.confirm("Close");
  }
  await app.menu("TaxTotals");
  await app.confirm("View the stored lines");
  await app.tap("Delete 1,000 (8% excl.)");
  await app.confirm("Purchase");
  await expect(app.text("No store is available here.")).toBeVisible();
  await app.confirm("Close");
  await expect(app.id("total-grand-inclusive")).toHaveText("1,080");
});

for (const locale of ["en-US", "ja-JP"]) {
  test.describe(`${locale} on the smallest phone`, () => {
    test.use({ locale, viewport: { width: 320, height: 533 } });

    test("the trial's terms stand whole between the rate and the number, until a restart", async ({
      app,
    }) => {
      const [rate, terms, value] = await Promise.all(
        ["rate-10", "trial-notice", "display-value"].map((id) => app.id(id).boundingBox()),
      );
      expect(terms.y).toBeGreaterThanOrEqual(rate.y + rate.height);
      expect(terms.y + terms.height).toBeLessThanOrEqual(value.y);
      await app.restart();
      await expect(app.id("trial-notice")).toHaveCount(0);
    });
  });
}
