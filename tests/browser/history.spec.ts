import { backupText, DAY, historyItem, NOW, range } from "../support/records";
import { expect, test } from "./support/app";
import { DOUBLE_TAP_GAPS, doubleTap } from "./support/doubleTap";
import { atRest } from "./support/rest";

async function openHistory(app, history) {
  await app.importBackup(backupText({ history }));
  await app.tab("History");
  await app.id("history-row").first().waitFor();
}

const STARRED = [0, 1, 2, 3].map((n) => historyItem(n, { saved: n % 2 === 0 }));

/**
 * Runs in the page. Scrolls down half a screen a frame, waiting only while the list has drawn no
 * further, until row `last` is in view. Gives the number of the top row in view at each step.
 */
async function scrollSteadily(list, last) {
  const frame = list.getBoundingClientRect();
  const seen = { tops: [], mostDrawn: 0 };
  for (;;) {
    await new Promise(requestAnimationFrame);
    const rows = [...list.querySelectorAll("[data-testid=history-row]")];
    const inView = rows
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .map(({ row }) => parseInt(row.textContent.replace(",", "")));
    seen.tops.push(inView[0] ?? "blank");
    seen.mostDrawn = Math.max(seen.mostDrawn, rows.length);
    if (inView.length === 0 || inView.includes(last)) return seen;
    list.scrollBy(0, frame.height / 2);
  }
}

test("5,000 rows of uneven height scroll to their end with no blank, jump or false end", async ({
  app,
}) => {
  test.setTimeout(900_000);
  const row = (n) =>
    historyItem(n, {
      createdAt: new Date(NOW - (5000 - n) * 1_000_000).toISOString(),
      note: n % 7 === 0 ? "a note that is long enough to take up a second line" : "",
    });
  await openHistory(app, range(5000).map(row));
  const { tops, mostDrawn } = await app.id("history-list").evaluate(scrollSteadily, 0);
  expect(tops[0]).toBe(4999);
  const steps = tops.slice(1).map((top, n) => ({ from: tops[n], to: top }));
  expect(steps.filter(({ from, to }) => !(to <= from && from - to <= 6))).toEqual([]);
  expect(mostDrawn).toBeLessThan(200);
});

test("the list keeps its place while a row is open, and returns from elsewhere to the newest", async ({
  app,
}) => {
  await openHistory(
    app,
    range(100).map((n) => historyItem(n)),
  );
  await app.id("history-list").evaluate(scrollSteadily, 40);
  await app.text("42 + 1").tap();
  await app.back();
  await expect(app.text("42 + 1")).toBeInViewport();
  await app.text("42 + 1").tap();
  await app.tap("Use result");
  await app.setDate(NOW + DAY);
  await app.keys("7 * 8 =");
  await app.tab("History");
  await expect(app.text("7 × 8")).toBeInViewport();
  await app.id("history-list").evaluate(scrollSteadily, 40);
  await app.menu("Margin");
  await app.back();
  await expect(app.text("7 × 8")).toBeInViewport();
});

test("a scroll that is reported after a row has opened does not lose the list its place", async ({
  app,
}) => {
  await openHistory(
    app,
    range(100).map((n) => historyItem(n)),
  );
  await app.id("history-list").evaluate(scrollSteadily, 40);
  await app.text("42 + 1").tap();
  const list = app.page.getByTestId("history-list");
  await expect(list).toBeHidden();
  await list.dispatchEvent("scroll");
  await app.page.clock.runFor(1000);
  await app.back();
  await expect(list).toBeVisible();
  await atRest(app.page);
  await app.page.clock.runFor(1000);
  await expect(app.text("42 + 1")).toBeInViewport();
});

test("a row shows its local time of day, and the switch keeps to starred rows", async ({ app }) => {
  await openHistory(app, [...STARRED, historyItem(3900, { note: "Rent" })]);
  await expect(app.id("history-row").first()).toContainText("13:05 · Rent");
  await app.radio("Starred").tap();
  await expect(app.id("history-row")).toHaveText([/^2\s\+\s1/, /^0\s\+\s1/]);
  await app.radio("All").tap();
  await expect(app.id("history-row")).toHaveCount(5);
});

test("Clear asks first, and keeps the starred rows", async ({ app }) => {
  await openHistory(app, STARRED);
  await app.tap("Clear");
  await app.confirm("Cancel");
  await expect(app.id("history-row")).toHaveCount(4);
  await app.tap("Clear");
  await app.confirm("Clear");
  await expect(app.id("history-row")).toHaveText([/^2\s\+\s1/, /^0\s\+\s1/]);
});

test("after the trial Clear offers the purchase and deletes nothing", async ({ app }) => {
  await openHistory(app, STARRED);
  await app.setDate(NOW + 31 * DAY);
  await app.restart();
  await app.tab("History");
  await app.tap("Clear, locked");
  await expect(app.page.getByRole("dialog", { name: "Unlock all features" })).toBeVisible();
  await app.confirm("Close");
  await expect(app.id("history-row")).toHaveCount(4);
});

for (const gap of DOUBLE_TAP_GAPS) {
  test(`a double tap takes off one star and opens nothing, and Undo puts it back (${gap} ms)`, async ({
    app,
  }) => {
    await openHistory(app, STARRED);
    await app.holdUndoOffers();
    await doubleTap(app, app.button("Remove star").first(), gap);
    await expect(app.button("Remove star")).toHaveCount(1);
    await app.tap("Undo");
    await expect(app.button("Remove star")).toHaveCount(2);
  });
}

test("a long formula's card is cut between numbers, and gives their count", async ({ app }) => {
  await app.keys(`${"1280 + ".repeat(24)}1280 =`);
  await app.tab("History");
  await expect(app.id("history-row")).toContainText("1,280 + 1,280 + 1,280 + 1,280 … (25 numbers)");
});
