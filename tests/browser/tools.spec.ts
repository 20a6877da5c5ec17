import { expect, test } from "./support/app";

test("Margin marks the worked-out field, names a bad input and sends its result", async ({
  app,
}) => {
  await app.menu("Margin");
  await app.fill({ Cost: "¥1,000", Margin: "100" });
  await expect(app.text("Margin must be under 100%")).toBeVisible();
  await expect(app.field("Margin")).toHaveValue("100");
  await expect(app.button("Send to calculator")).toBeDisabled();
  await app.fill({ Price: "1429", Cost: "1000" });
  await expect(app.field("Margin")).toHaveValue("30.02");
  await app.radio("Cost ratio").tap();
  await app.fill({ Cost: "800", "Cost ratio": "６５％" });
  await expect(app.text("Worked out")).toBeVisible();
  await app.tap("Send to calculator");
  await expect(app.id("display-value")).toHaveText("1,231");
});

test("Time Mode refuses 75 minutes when they are used, and keeps the entry", async ({ app }) => {
  await app.menu("TimeMode");
  await app.keys("875");
  await expect(app.id("display-status")).toHaveCount(0);
  await app.keys("+");
  await expect(app.id("display-status")).toHaveText("Minutes must be under 60");
  await app.keys("BS BS 00 + 19 00 =");
  await expect(app.id("time-value")).toHaveText("27:00");
});

test("Shift echoes times, and gives hours and overtime across midnight", async ({ app }) => {
  await app.menu("TimeMode");
  await app.radio("Shift").tap();
  await app.fill({ "Clock-in": "１７００", "Clock-out": "8.45", Break: "60分" });
  await expect(app.field("Clock-in")).toHaveValue("17:00");
  await expect(app.text("A point is ambiguous in a time")).toBeVisible();
  await app.fill({ "Clock-out": "330", "Regular hours": "800" });
  await expect(app.id(/^shift-/)).toHaveText(["9:30 (9.50 h)", "1:30 (1.50 h)"]);
});

test("Conversion links its fields both ways, and a run of 0 gets a message", async ({ app }) => {
  await app.menu("Conversion");
  await app.fill({ To: "100" });
  await expect(app.field("From")).toHaveValue("30.25");
  await app.fill({ From: "1.2.3" });
  await expect(app.text("There is more than one decimal point")).toBeVisible();
  await expect(app.field("To")).toHaveValue("");
  await app.radio("Slope").tap();
  await app.fill({ Rise: "1", Run: "0" });
  await expect(app.text("This must be more than 0")).toBeVisible();
});

test("Shift shows how it read a clock-out and a break, refuses bare hours, and clears", async ({
  app,
}) => {
  await app.menu("TimeMode");
  await app.radio("Shift").tap();
  await app.fill({ "Clock-in": "1700", "Clock-out": "2600", Break: "100", "Regular hours": "40" });
  await expect(app.text("+1 day")).toBeVisible();
  await expect(app.field("Clock-out")).toHaveValue("2:00");
  await expect(app.text(/^1 h 40 min$/)).toBeVisible();
  await expect(app.text("Hours or minutes?")).toBeVisible();
  await expect(app.id(/^shift-/)).toHaveText(["7:20 (7.33 h)", "–"]);
  await app.tap("Clear");
  for (const label of ["Clock-in", "Clock-out", "Break", "Regular hours"]) {
    await expect(app.field(label)).toHaveValue("");
  }
});

test("Margin keeps a typed cost under a rounder price, and shows a loss with its sign", async ({
  app,
}) => {
  await app.menu("Margin");
  await app.fill({ Cost: "1000", Margin: "30", Price: "1500" });
  await expect(app.field("Cost")).toHaveValue("1000");
  await expect(app.field("Margin")).toHaveValue("33.33");
  await app.fill({ Price: "800" });
  await expect(app.field("Margin")).toHaveValue("−25");
  await expect(app.text("−¥200")).toBeVisible();
  await app.fill({ Margin: "−2" });
  await expect(app.field("Price")).toHaveValue("980");
});
