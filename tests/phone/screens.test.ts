import { storeWith } from "../support/database";
import { historyItem, person, range } from "../support/records";
import { launch } from "./support/launch";

test("Tax Totals, Time Mode, Margin and Conversion work", async () => {
  const app = await launch();
  await app.menu("Tax Totals");
  await app.keys("1000 @8 2 00 0 @10");
  expect(app.text("total-grand-inclusive")).toBe("3,280");
  await app.tap("Back");
  await app.menu("Time Mode");
  await app.keys("845 + 730 =");
  expect([app.text("time-value"), app.text("time-hours")]).toEqual(["16:15", "16.25 h"]);
  await app.tap("Back");
  await app.menu("Conversion");
  await app.fill({ From: "40" });
  expect(app.screen.getByLabelText("To").props.value).toBe("132.23");
  await app.tap("Back");
  await app.menu("Margin");
  await app.fill({ Cost: "1000", Margin: "30" });
  await app.tap("Send to calculator");
  expect(app.text("display-value")).toBe("1,429");
});

test("Work Entry keeps its fields and buttons above the keyboard, and picks a date", async () => {
  const app = await launch({ store: await storeWith({ persons: [person("p1")] }) });
  await app.tab("WorkRecords");
  await app.tap(/Name p1/);
  await app.tap("Add entry");
  await app.fire(app.screen.getByRole("button", { name: "Save" }), "layout", {
    nativeEvent: { layout: { height: 65 } },
  });
  const ancestors = (node) => (node ? [node.props, ...ancestors(node.parent)] : []);
  const clockIn = app.screen.getByLabelText("Clock-in");
  expect(clockIn.props.keyboardType).toBe("number-pad");
  expect(ancestors(clockIn).find((props) => props.bottomOffset).bottomOffset).toBeGreaterThan(65);
  expect(ancestors(app.screen.getByText("Save & next day")).some((props) => props.offset)).toBe(
    true,
  );

  await app.tap("Pick from the calendar");
  await app.tap("Fri, Jan 8, 2027");
  await app.fill({ "Clock-in": "900", "Clock-out": "1700" });
  await app.tap("Save & next day");
  expect(app.screen.getByLabelText("Date").props.value).toBe("2027-01-09");
});

test("a missing clock-out stays marked when the focus leaves a time that is then echoed", async () => {
  const app = await launch({ store: await storeWith({ persons: [person("p1")] }) });
  await app.tab("WorkRecords");
  await app.tap(/Name p1/);
  await app.tap("Add entry");
  await app.fill({ "Clock-in": "900" });
  await app.tap("Save");
  await app.fire(app.screen.getByLabelText("Clock-in"), "blur");
  expect(app.screen.getByLabelText("Clock-in").props.value).toBe("9:00");
  expect(app.shows("Fill this in")).toBe(true);
});

test.each([
  ["Conversion", null, { From: "4" }, { From: "40" }, "132.23 m²"],
  [
    "Conversion",
    "Slope",
    { Rise: "4", Run: "1" },
    { Run: "10" },
    "Sun 4 sun, Fraction 1/2.5, Percentage 40%, Angle 21.80°",
  ],
  ["Margin", null, { Cost: "1000", Margin: "3" }, { Margin: "30" }, "Price 1,429 yen"],
  [
    "Margin",
    null,
    { Cost: "1000", Margin: "10" },
    { Margin: "100" },
    "Margin: Margin must be under 100%",
  ],
  [
    "Time Mode",
    "Shift",
    { "Clock-in": "900", "Clock-out": "193", "Regular hours": "800" },
    { "Clock-out": "1930" },
    "Hours worked 10 h 30 min, Overtime 2 h 30 min",
  ],
])("%s (%s) speaks its result once, when typing pauses", async (tool, tab, begun, ended, said) => {
  const app = await launch();
  await app.menu(tool);
  if (tab) await app.tap(tab, "radio");
  const speak = app.native.AccessibilityInfo.announceForAccessibilityWithOptions;
  speak.mockClear();
  await app.fill(begun);
  await app.settle(500);
  await app.fill(ended);
  await app.settle(500);
  expect(speak).not.toHaveBeenCalled();
  await app.settle(3000);
  expect(speak.mock.calls.map(([text]) => text)).toEqual([said]);
});

test("buttons take smaller type only on the narrowest phones, where three must share a row", async () => {
  const sizeAt = async (width) => {
    const app = await launch({ window: { width } });
    await app.tab("WorkRecords");
    return app.style(app.screen.getByText("Add")).fontSize;
  };
  expect([await sizeAt(320), await sizeAt(360)]).toEqual([14, 15]);
});

test("History opens with one screenful of its rows", async () => {
  const history = range(100).map((n) => historyItem(n));
  const app = await launch({ store: await storeWith({ history }), window: { height: 568 } });
  await app.tab("History");
  expect(app.screen.getAllByTestId("history-row")).toHaveLength(6);
});

test("a number field selects its text on focus, on Android without the prop that drops digits", async () => {
  const app = await launch();
  await app.menu("Margin");
  await app.fill({ Cost: "1000" });
  const setSelection = (app.native.TextInput.prototype.setSelection = jest.fn());
  const cost = app.screen.getByLabelText("Cost");
  await app.fire(cost, "focus");
  const expected = { ios: [true, []], android: [false, [[0, 4]]] }[app.native.Platform.OS];
  expect([cost.props.selectTextOnFocus, setSelection.mock.calls]).toEqual(expected);
});
