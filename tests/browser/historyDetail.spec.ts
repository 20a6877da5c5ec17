import { expect, test } from "./support/app";

async function openNewest(app) {
  await app.tab("History");
  await app.id("history-row").first().getByRole("button").first().tap();
}

test("Save stores the edit and the note and stars the row, and the star comes off", async ({
  app,
}) => {
  await app.keys("r8 1000 in");
  await openNewest(app);
  await app.retype(1, "1980 =");
  await app.fill({ Note: "a".repeat(201) });
  await expect(app.text("Use 200 characters at most")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
  await app.fill({ Note: "Invoice 12" });
  await app.save();
  await app.restart();
  await app.tab("History");
  await expect(app.id("history-row")).toContainText(
    /^1,980\s→\sTax-In\s8%.*Invoice 12.*2,138\sTax 158/,
  );
  await app.tap("Remove star");
  await expect(app.button("Remove star")).toHaveCount(0);
});

test("carrying on at the keypad never overwrites a row that was edited meanwhile", async ({
  app,
}) => {
  await app.keys("1000 in");
  await openNewest(app);
  await app.retype(1, "500");
  await app.save();
  await app.tab("Calculator");
  await app.keys("* 2 =");
  await app.tab("History");
  await expect(app.id("history-row")).toContainText([
    /^1,000\s→\sTax-In\s10% ×\s2.*2,200$/,
    /^500\s→\sTax-In\s10%.*550\sTax 50/,
  ]);
});

test("an edit that divides by zero says so and cannot be saved, and leaving asks", async ({
  app,
}) => {
  await app.keys("8 / 2 =");
  await openNewest(app);
  await app.retype(2, "0");
  await expect(app.text("Cannot divide by zero")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
  await app.back();
  await app.confirm("Keep editing");
  await app.tap("Delete");
  await app.confirm("Delete");
  await expect(app.text("No calculations yet")).toBeVisible();
});

test("a time row recalculates, and its exact hours complete a pending operation", async ({
  app,
}) => {
  await app.keys("1200 *");
  await app.menu("TimeMode");
  await app.keys("845 + 730 =");
  await app.back();
  await openNewest(app);
  await app.retype(2, "735");
  await expect(app.id("formula-result")).toHaveText("16:20");
  await app.tap("Use result");
  await app.keys("=");
  await expect(app.id("display-value")).toHaveText("19,600");
});

test("History tells a refund from a sale, and keeps a taxed amount whose tax was looked at", async ({
  app,
}) => {
  await app.keys("980 * 3 in in 1250 * 2 M-");
  await app.tab("History");
  await expect(app.id("history-row")).toHaveText([/^1,250 ×\s2.*2,500\sM−$/, /3,234\sTax 294$/]);
});
