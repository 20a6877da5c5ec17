import { storeWith } from "../support/database";
import { backupText, entry, person } from "../support/records";
import { launch } from "./support/launch";

const nightShift = {
  persons: [person("p1", { name: "A/B" })],
  entries: [entry("2027-01-03", "22:00", "6:00")],
};

async function openSummary() {
  const app = await launch({ store: await storeWith(nightShift) });
  await app.tab("WorkRecords");
  await app.tap(/A\/B/);
  await app.tap("Summary");
  return app;
}

async function pick(app, contents) {
  jest.requireMock("expo-file-system").files.set("file:///picked", contents);
  jest
    .requireMock("expo-document-picker")
    .getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///picked" }] });
  await app.tap("Import");
}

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

test("a history row is corrected and used", async () => {
  const app = await launch();
  await app.keys("1000 * 1.1 =");
  await app.tab("History");
  await app.tap(/1,000 × 1.1/);
  await app.fill({ "Number 1": "2000" });
  await app.tap("Use result");
  expect(app.text("display-value")).toBe("2,200");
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

test("the CSV goes to the share sheet as a file, and the text as a message", async () => {
  const app = await openSummary();
  await app.tap("Save CSV");
  const [uri, options] = jest.requireMock("expo-sharing").shareAsync.mock.calls[0];
  expect([uri, options]).toEqual(["file:///cache/2027-01_A_B.csv", { mimeType: "text/csv" }]);
  expect(jest.requireMock("expo-file-system").files.get(uri)).toMatch(
    /^\uFEFFperson,.*\r\nA\/B,2027-01-03,/,
  );

  const share = jest.spyOn(app.native.Share, "share").mockResolvedValue({});
  await app.tap("Share text");
  expect(share.mock.calls[0][0].message).toContain("Regular wage: ¥8,000\nNight premium: ¥1,750");
});

test("where sharing is unavailable, a message says so", async () => {
  const app = await openSummary();
  jest.requireMock("expo-sharing").isAvailableAsync.mockResolvedValue(false);
  await app.tap("Save CSV");
  expect(app.text("toast")).toContain("Sharing is not available on this device");
});

test("a picked backup is imported, and one over the limit is refused unread", async () => {
  const app = await launch();
  await app.tab("Settings");
  const read = jest.fn();
  await pick(app, { length: 200_000_001, toString: read });
  expect(app.text("backup-outcome")).toContain("The file is over the limit of 200 MB.");
  expect(read).not.toHaveBeenCalled();

  await pick(app, `\uFEFF${backupText(nightShift)}`);
  await app.tap("Replace");
  await app.tab("WorkRecords");
  expect(app.shows("A/B")).toBe(true);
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
