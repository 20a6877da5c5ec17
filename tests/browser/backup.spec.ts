import { backupText, DAY, entry, historyItem, NOW, person, range } from "../support/records";
import { expect, test } from "./support/app";

const stored = (app) => app.page.evaluate(() => ({ ...localStorage }));
const withShift = (...shift) => backupText({ persons: [person("p1")], entries: [entry(...shift)] });

test("an invalid file names its cause and changes nothing", async ({ app }) => {
  await app.importBackup(`\uFEFF${withShift("2027-01-04", "9:00", "17:00")}`);
  const before = await stored(app);
  for (const [file, cause] of [
    [withShift("2027-02-31", "9:00", "17:00"), 'entries[0].date cannot be "2027-02-31".'],
    [backupText().slice(0, 50), "The file is cut short or is not JSON."],
    ['{"version":3}', "The file is not a backup of this app."],
    [backupText({ version: 99 }), "It is version 99, from a newer app."],
    [`{"history":${"[".repeat(2_000_000)}`, "The file is nested too deeply"],
  ]) {
    await app.pick(file);
    await expect(app.id("backup-outcome")).toContainText(`Not a valid backup${cause}`);
  }
  expect(await stored(app)).toEqual(before);
});

test("Merge keeps a shift that differs only in its break, and marks both", async ({ app }) => {
  await app.importBackup(withShift("2027-01-04", "9:00", "17:00", 60));
  await app.importBackup(withShift("2027-01-04", "9:00", "17:00", 45, { id: "other" }), "merge");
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
  await expect(app.id("history-row")).toHaveText([/^2\s\+\s2\d+:\d\d4/]);
  await expect(app.id("storage-notice")).toBeVisible();
  await app.tab("Settings");
  await app.download("Export");
  await expect(app.id("backup-outcome")).toContainText(
    "This backup lacks data that could not be read: history.",
  );
  expect((await stored(app))[key]).toBe("{broken");
});

test("a file of many pieces is imported and exported whole", async ({ app }) => {
  const history = range(2000).map((n) => historyItem(n, { note: "𠮷田商店".repeat(20) }));
  await app.importBackup(backupText({ history }));
  expect(JSON.parse((await app.download("Export")).text).history).toEqual(history);
});

test("a double tap on Replace does not answer the question about an incomplete file", async ({
  app,
}) => {
  await app.importBackup(withShift("2027-01-04", "9:00", "17:00"));
  const before = await stored(app);
  await app.pick(backupText({ persons: [person("p1")], lacks: ["entries"] }));
  await app.button("Replace").tap({ trial: true });
  const { x, y, width, height } = await app.button("Replace").boundingBox();
  const tap = () => app.page.touchscreen.tap(x + width / 2, y + height / 2);
  // The clock stands still, so the gap is the same on a busy machine.
  await app.page.clock.pauseAt(NOW + DAY);
  await tap();
  await app.page.clock.runFor(150);
  await tap();
  await app.page.clock.resume();
  await expect(app.text("Replace with an incomplete backup?")).toBeVisible();
  await app.confirm("Cancel");
  expect(await stored(app)).toEqual(before);
});
