import { DAY, NOW } from "../support/records";
import { expect, test } from "./support/app";

async function addNightShift(app) {
  await app.addPerson("Staff A", { "Regular wage": "1000" });
  await app.tap("Add entry");
  await app.fill({ Date: "2027-01-03", "Clock-in": "2200", "Clock-out": "600", Break: "0" });
  await app.save();
  await expect(app.id("entry-row")).toHaveCount(1);
}

test("1. operations run in the order they are pressed", async ({ app }) => {
  await app.keys("1 + 2 * 3 =");
  await expect(app.id("display-value")).toHaveText("9");
});

test("2. Tax-In gives the total, and again the tax", async ({ app }) => {
  await app.tab("Settings");
  await app.radio("Down").tap();
  await app.tab("Calculator");
  await app.keys("1000 in");
  await expect(app.id("display-value")).toHaveText("1,100");
  await expect(app.id("display-status")).toHaveText("Tax-In 10%");
  await app.keys("in");
  await expect(app.id("display-value")).toHaveText("100");
  await expect(app.id("display-status")).toHaveText("Tax 10%");
});

test("3. = repeats, and GT adds up each result", async ({ app }) => {
  for (const [keys, shown] of [
    ["100 + 50 =", "150"],
    ["=", "200"],
    ["=", "250"],
    ["GT", "600"],
  ]) {
    await app.keys(keys);
    await expect(app.id("display-value")).toHaveText(shown);
  }
});

test("4. cost and margin give the price", async ({ app }) => {
  await app.menu("Margin");
  await app.fill({ Cost: "1000", Margin: "30" });
  await expect(app.field("Price")).toHaveValue("1,429");
});

test("5. Time Mode adds clock times", async ({ app }) => {
  await app.menu("TimeMode");
  await app.keys("845 + 730 =");
  await expect(app.id("time-value")).toHaveText("16:15");
  await expect(app.id("time-hours")).toHaveText("16.25 h");
});

test("6. a night shift gives its hours and pay", async ({ app }) => {
  await addNightShift(app);
  await app.tap("Summary");
  await expect(app.id("hours-worked")).toHaveText("8:00 (8.00 h)");
  await expect(app.id("hours-night")).toHaveText("7:00 (7.00 h)");
  await expect(app.id("hours-overtime")).toHaveText("0:00 (0.00 h)");
  await expect(app.id("pay-regular")).toHaveText("¥8,000");
  await expect(app.id("pay-night")).toHaveText("¥1,750");
});

test("7. Save & next day saves one entry and keeps the times", async ({ app }) => {
  await app.addPerson("Staff A");
  await app.tap("Add entry");
  await expect(app.field("Date")).toHaveValue("2027-01-01");
  await app.fill({ "Clock-in": "900", "Clock-out": "1800", Break: "60" });
  await app.save("Save & next day");
  await expect(app.field("Date")).toHaveValue("2027-01-02");
  await expect(app.field("Clock-in")).toHaveValue("9:00");
  await expect(app.field("Clock-out")).toHaveValue("18:00");
  await expect(app.field("Break")).toHaveValue("60");
  await app.back();
  await expect(app.id("entry-row")).toHaveText(["Fri, Jan 19:00 – 18:00 · Break 60 min8:00"]);
});

test("8. after 31 days Constant is locked, history is read-only and export works", async ({
  app,
}) => {
  await app.keys("2 * 3 =");
  await addNightShift(app);
  await app.setDate(NOW + 31 * DAY);
  await app.restart();

  await app.keys("K");
  await expect(app.page.getByRole("dialog", { name: "Unlock all features" })).toBeVisible();
  await app.confirm("Close");

  await app.tab("History");
  await app.text("2 × 3").tap();
  await expect(app.id("formula-result")).toHaveText("6");
  await expect(app.field("Note")).not.toBeEditable();
  await app.id("formula-line").first().tap();
  await app.confirm("Close");
  await expect(app.id("keypad")).toHaveCount(0);
  await app.back();

  await app.tab("WorkRecords");
  await app.id("person-row").tap();
  await app.tap("Previous month");
  await app.tap("Summary");
  expect((await app.download("Save CSV")).text).toContain(
    "Staff A,2027-01-03,22:00,6:00,0:00,8:00,7:00,0:00",
  );
});

test("9. offline, Purchase asks for a connection and the app stays locked", async ({
  app,
  context,
}) => {
  await app.setDate(NOW + 31 * DAY);
  await app.page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await app.keys("GT");
  await app.confirm("Purchase");
  await expect(app.text("Purchase needs a connection")).toBeVisible();
  await app.confirm("Close");
  await expect(app.button("GT, grand total, locked")).toBeVisible();
});

test("10. a backup brings everything back after the app's data is deleted", async ({ app }) => {
  await app.keys("1000 * 1.1 =");
  await addNightShift(app);
  await app.back();
  await app.tab("Settings");
  const before = await app.download("Export");

  await app.page.evaluate(() => localStorage.clear());
  await app.restart();
  await app.tab("History");
  await expect(app.text("No calculations yet")).toBeVisible();
  await app.importBackup(before.text);

  const after = await app.download("Export");
  expect({ ...JSON.parse(after.text), exportedAt: "" }).toEqual({
    ...JSON.parse(before.text),
    exportedAt: "",
  });
  await app.tab("History");
  await expect(app.id("history-row")).toHaveText([/^1,000 ×\s1\.1.*1,100$/]);
  await app.tab("WorkRecords");
  await app.text("Staff A").tap();
  await expect(app.id("entry-row")).toContainText("22:00 – 6:00 (next day)");
});

test("11. a tatami in m², and a slope in four forms", async ({ app }) => {
  await app.menu("Conversion");
  await app.tap("From unit: tsubo");
  await app.confirm("tatami");
  await app.fill({ From: "1" });
  await expect(app.field("To")).toHaveValue("1.62");
  await app.radio("Slope").tap();
  await app.fill({ Rise: "1", Run: "10" });
  await expect(app.id(/^slope-/)).toHaveText(["1 sun", "1/10", "10%", "5.71°"]);
});

test("12. a corrected history row recalculates, and its result goes to the calculator", async ({
  app,
}) => {
  await app.keys("1000 * 1.1 =");
  await app.tab("History");
  await app.text("1,000 × 1.1").tap();
  await app.retype(1, "2000");
  await expect(app.id("formula-result")).toHaveText("2,200");
  await app.tap("Use result");
  await expect(app.id("display-value")).toHaveText("2,200");
});
