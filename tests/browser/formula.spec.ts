import { backupText, historyItem, range, tokens } from "../support/records";
import { expect, test } from "./support/app";

const AMOUNTS = range(25, 1).map((n) => 1000 + n * 137);
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount).toLocaleString("en");

test("a 25-line invoice is keyed, checked, corrected and finished across a restart", async ({
  app,
}) => {
  const slipped = AMOUNTS.with(8, 2323);
  await app.keys(`${slipped.slice(0, 20).join(" + ")} + AC`);
  await app.restart();
  await app.keys(`BS ${slipped.slice(20).join(" + ")}`);
  await app.restart();
  await expect(app.id("display-count")).toContainText("25");

  await app.id("display-expression").tap({
    position: { x: 200, y: (await app.id("display-expression").boundingBox()).height - 10 },
  });
  await expect(app.id("formula-line").nth(8)).toHaveText(`9+2,323${total(slipped.slice(0, 9))}`);
  await app.retype(9, `${AMOUNTS[8]}`);
  await expect(app.id("formula-result")).toHaveText(total(AMOUNTS));
  await app.tap("Done");
  await app.keys("=");
  await expect(app.id("display-value")).toHaveText(total(AMOUNTS));
  await expect(app.id("display-indicators")).toHaveText(`GT (1) ${total(AMOUNTS)}`);
});

test("lines are inserted and removed, a removal is undone, and leaving asks first", async ({
  app,
}) => {
  await app.keys("100 + 200 + 300 M+");
  await app.id("display-count").tap();
  await app.id("formula-line").first().tap();
  await app.tap("Insert");
  await app.keys("50 -");
  await app.id("formula-line").last().tap();
  await app.tap("Remove");
  await expect(app.id("formula-result")).toHaveText("250");
  await app.tap("Undo");
  await expect(app.id("formula-line")).toHaveText(["1100100", "2−5050", "3+200250", "4+300550"]);
  await app.back();
  await app.confirm("Keep editing");
  await app.tap("Done");
  await expect(app.id("display-indicators")).toHaveText("M 550");
});

test("a correction that divides by zero is not taken up", async ({ app }) => {
  await app.keys("8 / 2 =");
  await app.id("display-count").tap();
  await app.retype(2, "0");
  await app.tap("Done");
  await expect(app.id("toast")).toContainText("Cannot divide by zero");
  await app.keys("4");
  await app.tap("Done");
  await expect(app.id("display-value")).toHaveText("2");
});

test("the units stand under one another, whatever the fractions", async ({ app }) => {
  await app.keys("12345 + 1.5 + 7.125 + 20 =");
  await app.id("display-count").tap();
  await expect(app.id("formula-line")).toHaveCount(4);
  const ends = await app.id("formula-line").evaluateAll((lines) =>
    lines.map((line) => {
      const text = line.children[2].querySelector("[dir=auto]").firstChild;
      const units = new Range();
      units.setStart(text, 0);
      units.setEnd(text, text.data.split(".")[0].length);
      return units.getBoundingClientRect().right;
    }),
  );
  expect(Math.max(...ends) - Math.min(...ends)).toBeLessThan(1);
});

test("the longest formula opens in History, and its last line is corrected in view", async ({
  app,
}) => {
  const longest = historyItem(1, { tokens: tokens(range(2500, 1).join(" + ")), result: "3126250" });
  await app.importBackup(backupText({ history: [longest] }));
  await app.tab("History");
  await app.id("history-row").getByRole("button").first().tap();
  await app.id("formula-list").evaluate((list) => list.scrollBy(0, 1e6));
  const last = app.page.getByRole("button", { name: "Line 2500," });
  await last.tap();
  await app.keys("1");
  await expect(app.id("formula-result")).toHaveText("3,123,751");
  await expect(last).toBeInViewport({ ratio: 0.9 });
  expect(await app.id("formula-line").count()).toBeLessThan(100);
});
