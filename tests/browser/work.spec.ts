import { backupText, DAY, entry, NOW, person, range } from "../support/records";
import { expect, test } from "./support/app";
import { DOUBLE_TAP_GAPS, doubleTap } from "./support/doubleTap";

async function openPerson(app, fields = {}, entries = []) {
  await app.importBackup(backupText({ persons: [person("p1", fields)], entries }));
  await app.tab("WorkRecords");
  await app.id("person-row").tap();
}

for (const timezoneId of ["Asia/Tokyo", "America/Los_Angeles"]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`a week is copied with one tap a day, with a holiday wage (${timezoneId})`, async ({
      app,
    }) => {
      const wages = { wageWeekend: 1100, wageHoliday: 1300, transportPerDay: 500 };
      await app.importBackup(backupText({ persons: [person("p1", { closingDay: 20, ...wages })] }));
      await app.tap("Holiday list");
      await app.fill({ Date: "2027年1月11日" });
      await app.tap("Add");
      await expect(app.id("holiday-row")).toContainText("Mon, Jan 11, 2027");
      await app.back();

      await app.tab("WorkRecords");
      await app.id("person-row").tap();
      await expect(app.id("period")).toContainText("Dec 21 – Jan 20");
      await app.tap("Add entry");
      await app.tap("Pick from the calendar");
      await app.confirm("Next month");
      await expect(app.button("Fri, Jan 8, 2027")).toHaveText("8");
      await app.confirm("Fri, Jan 8, 2027");
      await app.fill({ "Clock-in": "1000", "Clock-out": "1200" });
      await app.save("Save & next day");
      await app.save("Save & next day");
      await app.tap("Skip day");
      await app.save();
      await expect(app.id("entry-row")).toContainText([
        "Fri, Jan 8",
        "Sat, Jan 9",
        "Mon, Jan 11 · Holiday",
      ]);
      await app.tap("Summary");
      await expect(app.id(/^pay-/)).toHaveText(["¥6,800", "¥0", "¥0", "¥1,500", "¥8,300"]);
    });
  });
}

test("a missing time, a long break and an overlap are refused, and a third entry asks", async ({
  app,
}) => {
  const day = (from, to) => entry("2027-01-05", from, to);
  await openPerson(app, {}, [
    entry("2027-01-04", "22:00", "6:00"),
    day("12:00", "13:00"),
    day("14:00", "15:00"),
  ]);
  await app.tap("Add entry");
  await app.fill({ Date: "2027/1/5", "Clock-in": "500" });
  await app.save();
  await expect(app.text("Fill this in")).toBeVisible();
  await app.fill({ "Clock-out": "800", Break: "181" });
  await expect(app.text("The break must be shorter than the shift")).toBeVisible();
  await app.fill({ Break: "" });
  await app.save();
  await expect(app.text("Overlaps the entry on Mon, Jan 4 22:00 – 6:00")).toBeVisible();
  await app.fill({ "Clock-in": "600" });
  await app.save();
  await expect(app.text("This day already has two entries")).toBeVisible();
  await app.confirm("Save");
  await expect(app.id("entry-row")).toHaveCount(4);
});

test("an entry can be moved to another month, and deleted", async ({ app }) => {
  await openPerson(app, {}, [entry("2027-01-31", "9:00", "17:00")]);
  await app.id("entry-row").tap();
  await app.fill({ Date: "2027-02-01" });
  await app.save();
  await expect(app.id("period")).toContainText("Feb 2027");
  await app.id("entry-row").tap();
  await app.tap("Delete");
  await app.confirm("Delete");
  await expect(app.text("No entries in this period")).toBeVisible();
  await app.id("period").tap();
  await app.confirm("Jan");
  await app.tap("Summary");
  await expect(app.id("hours-worked")).toHaveText("0:00 (0.00 h)");
  await expect(app.button("Save CSV")).toBeDisabled();
  await expect(app.button("Share text")).toBeDisabled();
});

test("no wage hides the pay, and the exports carry the Summary", async ({ app }) => {
  await openPerson(app, { name: "=1+1", wageRegular: null }, [
    entry("2027-01-04", "9:00", "19:00", 60),
  ]);
  await app.tap("Summary");
  await expect(app.id("hours-overtime")).toHaveText("1:00 (1.00 h)");
  await expect(app.id(/^pay-/)).toHaveCount(0);
  expect(await app.download("Save CSV")).toEqual({
    name: "2027-01_=1+1.csv",
    text: "\uFEFFperson,date,in,out,break,worked,night,overtime\r\n'=1+1,2027-01-04,9:00,19:00,1:00,9:00,0:00,1:00\r\n",
  });
  expect((await app.download("Share text")).text).toContain("Actual hours: 9:00 (9.00 h)");
});

test("editing a person shows at once, and deleting one names their entries", async ({ app }) => {
  await openPerson(app, {}, [
    entry("2027-01-04", "9:00", "17:00"),
    entry("2026-03-04", "9:00", "17:00"),
  ]);
  await app.tap("Edit person");
  await app.radio("15th").tap();
  await app.save();
  await expect(app.id("period")).toContainText("Dec 16 – Jan 15");
  await app.tap("Edit person");
  await app.tap("Delete");
  await expect(app.text("This also deletes 2 work entries")).toBeVisible();
  await app.confirm("Delete");
  await expect(app.text("Add a person to start")).toBeVisible();
});

test("Save & next day goes on to correct a stored day, and Done leaves without adding one", async ({
  app,
}) => {
  await openPerson(app, {}, [
    entry("2027-01-04", "9:00", "17:00"),
    entry("2027-01-05", "10:00", "15:00"),
  ]);
  await app.id("entry-row").first().tap();
  await app.fill({ Break: "60" });
  await app.save("Save & next day");
  await expect(app.field("Clock-in")).toHaveValue("10:00");
  await app.fill({ Break: "30" });
  await app.save("Save & next day");
  await expect(app.id("entry-saved")).toContainText("Saved Tue, Jan 5");
  await app.tap("Done");
  await expect(app.id("entry-row")).toContainText(["7:00", "4:30"]);
  await expect(app.id("entry-row")).toHaveCount(2);
});

test("a refused Save goes to the field at fault, and the app's own commas hinder no edit", async ({
  app,
}) => {
  await openPerson(app, { wageRegular: 1200 });
  await app.tap("Edit person");
  await app.fill({ "Transport per day": "4.5", "Regular wage": "1,20" });
  await expect(app.field("Regular wage")).toHaveValue("120");
  await app.save();
  await expect(app.field("Transport per day")).toBeFocused();
});

const heading = (app, name) => app.page.getByRole("heading", { name, exact: true });

test("a date set back after Save & next day adds a shift, and leaves the next day's alone", async ({
  app,
}) => {
  await openPerson(app, {}, [
    entry("2027-01-04", "9:00", "13:00"),
    entry("2027-01-05", "9:00", "18:00"),
  ]);
  await app.id("entry-row").first().tap();
  await expect(heading(app, "Correct entry")).toBeVisible();
  await app.save("Save & next day");
  await expect(app.text("Saving replaces Tue, Jan 5 9:00 – 18:00")).toBeVisible();
  await app.fill({ Date: "2027-01-04", "Clock-in": "1700", "Clock-out": "2100" });
  await expect(heading(app, "New entry")).toBeVisible();
  await expect(app.button("Delete")).toHaveCount(0);
  await app.save();
  await expect(app.id("entry-row")).toContainText([
    "Jan 49:00 – 13:00",
    "Jan 417:00 – 21:00",
    "Jan 59:00 – 18:00",
  ]);
});

test("correcting goes on over a day off to the next stored day, and asks before it drops typing", async ({
  app,
}) => {
  await openPerson(app, {}, [
    entry("2027-01-04", "9:00", "13:00"),
    entry("2027-01-05", "9:00", "18:00"),
    entry("2027-01-07", "10:00", "15:00"),
  ]);
  await app.id("entry-row").first().tap();
  await app.save("Save & next day");
  await expect(app.field("Clock-out")).toHaveValue("18:00");
  await app.fill({ Break: "45" });
  await app.tap("Skip day");
  await app.confirm("Keep editing");
  await app.save("Save & next day");
  await expect(heading(app, "New entry")).toBeVisible();
  await app.tap("Skip day");
  await expect(heading(app, "Correct entry")).toBeVisible();
  await expect(app.field("Clock-in")).toHaveValue("10:00");
  await app.fill({ "Clock-out": "1600" });
  await app.save();
  await expect(app.id("entry-row")).toContainText(["4:00", "8:15", "10:00 – 16:00"]);
  await expect(app.id("entry-row")).toHaveCount(3);
});

test("a form opened with Add entry keeps adding on days that already have an entry", async ({
  app,
}) => {
  await openPerson(app, {}, [entry("2027-01-05", "9:00", "13:00")]);
  await app.tap("Add entry");
  await app.fill({ Date: "2027-01-04", "Clock-in": "1700", "Clock-out": "2100" });
  await app.save("Save & next day");
  await expect(app.field("Date")).toHaveValue("2027-01-05");
  await expect(heading(app, "New entry")).toBeVisible();
  await app.save();
  await expect(app.id("entry-row")).toContainText(["Jan 417:00", "Jan 59:00", "Jan 517:00"]);
});

test("the confirmation names the break and another year, and goes when a save is refused", async ({
  app,
}) => {
  await openPerson(app);
  await app.tap("Add entry");
  await app.fill({ Date: "2026-12-31", "Clock-in": "900", "Clock-out": "1800", Break: "100" });
  await app.save("Save & next day");
  await expect(app.id("entry-saved")).toContainText(
    "Saved Thu, Dec 31, 20269:00 – 18:00 · Break 100 min",
  );
  await app.save("Save & next day");
  await expect(app.id("entry-saved")).toContainText("Saved Fri, Jan 19:00");
  await app.fill({ Break: "540" });
  await app.save();
  await expect(app.text("The break must be shorter than the shift")).toBeVisible();
  await expect(app.id("entry-saved")).toHaveCount(0);
  await expect(app.button("Done")).toBeVisible();
});

test("a stored entry whose break is its whole shift opens, and can be corrected", async ({
  app,
}) => {
  await openPerson(app, {}, [entry("2027-01-04", "9:00", "10:00", 60)]);
  await app.restart();
  await app.tab("WorkRecords");
  await app.id("person-row").tap();
  await app.id("entry-row").tap();
  await expect(app.text("The break must be shorter than the shift")).toBeVisible();
  await app.fill({ "Clock-out": "1800" });
  await app.save();
  await expect(app.id("entry-row")).toHaveText(/Break 60 min8:00$/);
});

test("after the trial the forms say why they are read-only", async ({ app }) => {
  await openPerson(app, {}, [entry("2027-02-04", "9:00", "17:00")]);
  await app.setDate(NOW + 31 * DAY);
  await app.restart();
  await app.tab("WorkRecords");
  await app.id("person-row").tap();
  await app.id("entry-row").tap();
  await expect(app.text("The trial has ended, so work records are read-only.")).toBeVisible();
  await expect(app.field("Clock-in")).not.toBeEditable();
  await app.back();
  await app.tap("Edit person");
  await expect(app.text("The trial has ended, so work records are read-only.")).toBeVisible();
});

test("another month's list starts at its top", async ({ app }) => {
  const month = (name) => range(20, 10).map((day) => entry(`${name}-${day}`, "9:00", "17:00"));
  await openPerson(app, {}, [...month("2026-12"), ...month("2027-01")]);
  await app.text("Fri, Jan 29").scrollIntoViewIfNeeded();
  await app.tap("Previous month");
  await expect(app.text("Thu, Dec 10")).toBeInViewport();
});

const HOLIDAYS = [
  { date: "2027-01-01", label: "元日" },
  { date: "2027-01-11", label: "成人の日" },
];

test("adding a listed holiday again keeps its label", async ({ app }) => {
  await app.importBackup(backupText({ holidays: HOLIDAYS }));
  await app.tap("Holiday list");
  await app.fill({ Date: "2027/1/11" });
  await app.tap("Add");
  await expect(app.id("toast")).toContainText("Saved Mon, Jan 11");
  await expect(app.id("holiday-row").filter({ hasText: "Jan 11" })).toContainText("成人の日");
});

for (const gap of DOUBLE_TAP_GAPS) {
  test(`a double tap on a holiday's × deletes one, and Undo brings it back (${gap} ms)`, async ({
    app,
  }) => {
    await app.importBackup(backupText({ holidays: HOLIDAYS }));
    await app.tap("Holiday list");
    await expect(app.id("holiday-row")).toHaveCount(2);
    const before = await app.id("holiday-row").allTextContents();
    await app.holdUndoOffers();
    await doubleTap(app, app.id("holiday-row").first().getByRole("button"), gap);
    await expect(app.id("holiday-row")).toHaveText(before.slice(1));
    await app.tap("Undo");
    await expect(app.id("holiday-row")).toHaveText(before);
  });

  test(`a double tap on either Save, or on Back, does one thing (${gap} ms)`, async ({ app }) => {
    await openPerson(app);
    await app.tap("Add entry");
    await app.fill({ "Clock-in": "900", "Clock-out": "1700" });
    await doubleTap(app, app.button("Save & next day"), gap);
    await expect(app.field("Date")).toHaveValue("2027-01-02");
    await doubleTap(app, app.button("Save"), gap);
    await expect(app.id("entry-row")).toHaveCount(2);
    await app.tap("Summary");
    await doubleTap(app, app.button("Back"), gap);
    await expect(app.id("entry-row")).toHaveCount(2);
  });
}

test.describe(() => {
  test.use({ locale: "ja-JP" });
  test("a Japanese date field shows slashes", async ({ app }) => {
    await openPerson(app);
    await app.tap("勤務を追加");
    await expect(app.field("日付")).toHaveValue("2027/01/01");
    await app.fill({ 日付: "20270111", 出勤: "900" });
    await expect(app.field("日付")).toHaveValue("2027/01/11");
  });
});
