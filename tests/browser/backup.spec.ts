import { backupText, entry, historyItem, person } from "../support/records";
import { expect, test } from "./support/app";

const stored = (app) => app.page.evaluate(() => ({ ...localStorage }));
const withShift = (...shift) => backupText({ persons: [person("p1")], entries: [entry(...shift)] });

test("an invalid file names its cause and changes nothing", async ({ app }) => {
  await app.importBackup(`\uFEFF${withShift("2027-01-04", "9:00", "17:00")}`);
  const before = await stored(app);
  for (const [file, cause] of [
    [withShift("2027-02-31", "9:00", "17:00"), 'entries[0].date cannot be "2027-02-31".'],
    [backupText().slice(0, 50), "The file is cut short or is not JSON."],
    ['{"version":2}', "It is version 2, from a newer app."],
  ]) {
    await app.pick(file);
    await expect(app.id("backup-outcome")).toContainText(`Not a valid backup${cause}`);
  }
  expect(await stored(app)).toEqual(before);
});

test("Merge keeps overlapping shifts and marks them", async ({ app }) => {
  await app.importBackup(withShift("2027-01-04", "9:00", "17:00"));
  await app.importBackup(withShift("2027-01-04", "16:00", "20:00"), "merge");
  await app.tab("WorkRecords");
  await app.id("person-row").tap();
  await expect(app.text("Overlaps another entry")).toHaveCount(2);
  await app.tap("Summary");
  await expect(app.text("Entries overlap on Mon, Jan 4.")).toBeVisible();
});

test("an unreadable value is reported, left alone and named by the backup", async ({ app }) => {
  await app.importBackup(backupText({ history: [historyItem(1)] }));
  const key = Object.keys(await stored(app)).find((name) => name.includes("history"));
  await app.page.evaluate((name) => localStorage.setItem(name, "{broken"), key);
  await app.restart();
  await app.keys("2 + 2 =");
  await expect(app.id("toast")).toContainText("Some stored data could not be read: history.");
  await app.tab("History");
  await expect(app.id("history-row")).toHaveText(["2 + 24"]);
  await expect(app.id("storage-notice")).toBeVisible();
  await app.tab("Settings");
  await app.download("Export");
  await expect(app.id("backup-outcome")).toContainText(
    "This backup lacks data that could not be read: history.",
  );
  expect((await stored(app))[key]).toBe("{broken");
});
