import { backupText, entry, historyItem, DAY, NOW, person, tokens } from "../../support/records";
import { atRest } from "./rest";

function sample(names) {
  const day = (date, ...shift) => entry(`2027-01-${date}`, ...shift);
  const row = (n, mode, formula, result, fields = {}) =>
    historyItem(n, { mode, tokens: tokens(formula), result, ...fields });
  return backupText({
    persons: [
      person("p1", { name: names[0], wageRegular: 1200, wageWeekend: 1300, transportPerDay: 480 }),
      person("p2", { name: names[1], closingDay: 20, wageRegular: null }),
    ],
    entries: [
      day("04", "9:00", "19:30", 60),
      day("05", "22:00", "6:00", 45),
      day("09", "10:00", "15:00"),
      day("11", "9:00", "17:00", 60),
    ],
    history: [
      row(-90_000, "time", "8:45 + 7:30", "16.25"),
      row(-60, "tax", "1980 tax-in:8:nearest:total:amount", "2138"),
      row(-30, "calc", "1000 * 1.1", "1100", { note: names[2], saved: true }),
    ],
    holidays: [{ date: "2027-01-11", label: "成人の日" }],
  });
}

/** Walks through every screen and sheet, and calls `look(name)` once each is at rest. */
export async function tour(app, look) {
  const { t, page } = app;
  const stop = (name) => atRest(page).then(() => look(name));
  const closeSheet = () => page.keyboard.press("Escape");
  await stop("first-launch");
  await app.tab("History");
  await stop("history-empty");
  await app.tab("WorkRecords");
  await stop("people-empty");
  await app.importBackup(
    sample(
      t.language === "ja"
        ? ["スタッフA", "スタッフB", "1月の請求書"]
        : ["Staff A", "Staff B", "January invoice"],
    ),
  );
  await app.restart();

  await app.keys("980 * 3 M+ 1250 * 12 M+ 4800 + 12600 + 3980 + 7 00 + 215 00 + 880 in");
  await stop("calculator");
  await app.id("display-count").tap();
  await app.retype(3, "3890");
  await stop("formula");
  await app.tap(t.formula.done);
  await app.keys("in");
  await stop("calculator-tax");
  await app.id("display-value").tap();
  await stop("number-menu");
  await closeSheet();
  await app.keys("* 123456789012 K 0 - 999999999999 =");
  await stop("calculator-longest");
  await app.keys("8 / 0 =");
  await stop("calculator-error");
  await app.id("menu").tap();
  await stop("menu");
  await closeSheet();

  await app.menu("TaxTotals");
  await stop("tax-totals-empty");
  await app.keys("198 @8 198 @8 218 @8 131 @8 131 @8 2480 @10 +/- 1 00 @10 12 00");
  await stop("tax-totals");
  await app.id("line-8").first().getByRole("button").first().tap();
  await stop("tax-totals-correction");
  await app.tap(t.common.cancel);
  await app.id("tax-totals").tap();
  await stop("tax-totals-figures");
  await closeSheet();
  await app.keys("C 999999999999 @10 999999999999");
  await stop("tax-totals-longest");
  await app.back();

  await app.menu("Margin");
  await app.fill({ [t.margin.cost]: "1000", [t.margin.modes.margin]: "30" });
  await stop("margin");
  await app.back();
  await app.menu("TimeMode");
  await app.keys("845 + 730 =");
  await stop("time");
  await app.radio(t.time.tabs.shift).tap();
  await app.fill({
    [t.time.clockIn]: "900",
    [t.time.clockOut]: "1930",
    [t.time.break]: "60",
    [t.time.regular]: "800",
  });
  await stop("shift");
  await app.back();
  await app.menu("Conversion");
  await app.fill({ [t.conversion.sides.from]: "40" });
  await stop("conversion");
  await page.getByRole("button", { name: t.conversion.unitOf(t.conversion.sides.to) }).tap();
  await stop("unit-picker");
  await closeSheet();
  await app.radio(t.conversion.categories.slope).tap();
  await app.fill({ [t.conversion.rise]: "4", [t.conversion.run]: "10" });
  await stop("slope");
  await app.back();

  await app.tab("History");
  await stop("history");
  await app.tap(t.common.clear);
  await stop("history-clear");
  await closeSheet();
  await app.radio(t.history.filters.starred).tap();
  await stop("history-starred");
  await app.text("1,000 × 1.1").tap();
  await stop("history-detail");
  await app.back();

  await app.tab("WorkRecords");
  await stop("people");
  await app.id("person-row").first().tap();
  await stop("person");
  await app.id("period").tap();
  await stop("month-picker");
  await closeSheet();
  await app.tap(t.people.editTitle);
  await stop("person-edit");
  await app.tap(t.common.delete);
  await page.getByRole("dialog").waitFor();
  await stop("person-delete");
  await closeSheet();
  await app.back();
  await app.tap(t.summary.title);
  await stop("summary");
  await app.back();
  await app.id("entry-row").first().tap();
  await stop("work-entry-correct");
  await app.back();
  await app.tap(t.entries.add);
  await app.fill({ [t.time.clockIn]: "900", [t.time.clockOut]: "18" });
  await app.save();
  await stop("work-entry");
  await app.tap(t.dates.pickDate);
  await stop("calendar");
  await closeSheet();
  await app.fill({ [t.time.clockOut]: "1800" });
  await app.save(t.entries.saveAndNext);
  await app.id("entry-saved").waitFor();
  await stop("work-entry-saved");
  await app.tap(t.entries.done);
  await app.back();

  await app.tab("Settings");
  await stop("settings");
  await app.tap(t.holidays.title);
  await stop("holidays");
  await app.back();
  await app.tap(t.privacy.title);
  await stop("privacy");
  await closeSheet();
  await app.pick(backupText({ lacks: ["entries"] }));
  await page.getByRole("dialog").waitFor();
  await stop("import");
  await closeSheet();
  await app.pick("{");
  await app.tap(t.purchase.purchase);
  await app.text(t.purchase.afterTrial).scrollIntoViewIfNeeded();
  await stop("settings-end");

  await app.setDate(NOW + 31 * DAY);
  await app.tab("Calculator");
  await app.keys("C");
  await stop("locked");
  await app.keys("K");
  await stop("purchase");
  await closeSheet();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage is full");
    };
  });
  await app.keys("1 + 1 =");
  await app.id("toast").waitFor();
  await stop("unsaved");
  await app.tab("History");
  await app.id("toast").waitFor({ state: "hidden" });
  await stop("unsaved-notice");
}

/** Both languages and both appearances, on the smallest phone and a usual one. */
export const LOOKS = ["en", "ja"].flatMap((locale) =>
  ["light", "dark"].flatMap((colorScheme) =>
    [
      { width: 320, height: 568 },
      { width: 390, height: 844 },
    ].map((viewport) => ({
      name: `${locale}-${colorScheme}-${viewport.width}`,
      options: { locale, colorScheme, viewport },
    })),
  ),
);
