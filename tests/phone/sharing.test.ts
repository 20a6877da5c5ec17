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
