import { backupText, historyItem, range } from "../support/records";
import { expect, test } from "./support/app";

test("a long history draws a part of itself, and scrolls to its oldest row", async ({ app }) => {
  await app.importBackup(backupText({ history: range(200).map((n) => historyItem(n)) }));
  await app.tab("History");
  await expect(app.id("history-row").first()).toContainText("199 + 1");
  await expect(async () => {
    await app.id("history-list").evaluate((list) => list.scrollBy(0, 1500));
    await expect(app.id("history-row").last()).toHaveText("0 + 11", { timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await app.id("history-row").count()).toBeLessThan(100);
});
