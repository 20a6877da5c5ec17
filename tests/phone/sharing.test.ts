import { afterRestart, storeWith } from "../support/database";
import { backupText, entry, historyItem, NOW, person, range } from "../support/records";
import { launch } from "./support/launch";

const nightShift = {
  persons: [person("p1", { name: "A/B" })],
  entries: [entry("2027-01-03", "22:00", "6:00")],
};

const disk = () => jest.requireMock("expo-file-system");
const sharing = () => jest.requireMock("expo-sharing");
const picker = () => jest.requireMock("expo-document-picker").getDocumentAsync;
const textAt = (uri) => disk().files.get(uri).bytes.toString();
const hang = () => new Promise(() => {});
const fail = async () => Promise.reject(new Error("refused"));
const fullDisk = () => {
  throw new Error("No space left on device");
};

async function openSummary() {
  const app = await launch({ store: await storeWith(nightShift) });
  await app.tab("WorkRecords");
  await app.tap(/A\/B/);
  await app.tap("Summary");
  return app;
}

async function openSettings(data = nightShift) {
  const app = await launch({ store: await storeWith(data) });
  await app.tab("Settings");
  return app;
}

/** The picker's answer: on iOS a copy in the app's inbox, on Android the user's own file. */
function answerWith(app, text, fields = {}) {
  const uri = app.native.Platform.OS === "ios" ? "file:///tmp/Inbox/a.json" : "content://drive/a";
  const bytes = Buffer.from(text);
  disk().files.set(uri, { bytes });
  return { canceled: false, assets: [{ uri, size: bytes.length, ...fields }] };
}

async function pick(app, text, fields) {
  picker().mockResolvedValue(answerWith(app, text, fields));
  await app.tap("Import");
}

function expectOnlyTheUsersFile(app) {
  const own = app.native.Platform.OS === "ios" ? [] : ["content://drive/a"];
  expect([[...disk().files.keys()], disk().handles.size]).toEqual([own, 0]);
}

const saysNothing = (app) => app.screen.queryByTestId("backup-outcome") === null;

describe("the Summary's share sheet", () => {
  test("takes the CSV as a file, and the text as a message", async () => {
    const app = await openSummary();
    await app.tap("Save CSV");
    const [uri, options] = sharing().shareAsync.mock.calls[0];
    expect([uri, options]).toEqual([
      "file:///cache/outgoing/2027-01_A_B.csv",
      { mimeType: "text/csv" },
    ]);
    expect(textAt(uri)).toMatch(/^\uFEFFperson,.*\r\nA\/B,2027-01-03,/);

    const share = jest.spyOn(app.native.Share, "share").mockResolvedValue({});
    await app.tap("Share text");
    expect(share.mock.calls[0][0].message).toContain("Regular wage: ¥8,000\nNight premium: ¥1,750");
  });

  test.each([
    [
      "Save CSV",
      "unavailable",
      () => sharing().isAvailableAsync.mockResolvedValue(false),
      "Sharing is not available",
    ],
    ["Save CSV", "failing", () => sharing().shareAsync.mockImplementation(fail), "Sharing failed"],
    [
      "Share text",
      "failing",
      ({ Share }) => jest.spyOn(Share, "share").mockImplementation(fail),
      "Sharing failed",
    ],
  ])("%s says so when it is %s", async (button, _how, arrange, message) => {
    const app = await openSummary();
    arrange(app.native);
    await app.tap(button);
    expect(app.text("toast")).toContain(message);
  });

  test("says nothing when cancelled, and one that never answers leaves the buttons working", async () => {
    const app = await openSummary();
    const share = jest.spyOn(app.native.Share, "share").mockImplementationOnce(hang);
    share.mockResolvedValue({ action: "dismissedAction" });
    sharing().shareAsync.mockImplementationOnce(hang);
    for (const button of ["Save CSV", "Share text", "Save CSV", "Share text"]) {
      await app.tap(button);
      await app.settle(2000);
    }
    expect([sharing().shareAsync.mock.calls.length, share.mock.calls.length]).toEqual([2, 2]);
    expect(app.screen.queryByTestId("toast")).toBeNull();
  });
});

describe("Export", () => {
  test.each([
    ["is cancelled, which reads the same as used", async () => {}],
    ["never answers", hang],
  ])("claims no backup when the sheet %s, and can be used again", async (_how, sheet) => {
    const app = await openSettings();
    sharing().shareAsync.mockImplementation(sheet);
    await app.tap("Export");
    await app.settle(2000);
    expect(app.text("backup-outcome")).toContain(
      "A backup is kept only if you saved or sent the file.",
    );
    const [uri] = sharing().shareAsync.mock.calls[0];
    await app.tap("Export");
    expect(sharing().shareAsync).toHaveBeenCalledTimes(2);
    expect(JSON.parse(textAt(uri))).toMatchObject(nightShift);
  });

  test.each([
    [
      "sharing is unavailable",
      () => sharing().isAvailableAsync.mockResolvedValue(false),
      "Sharing is not available",
    ],
    ["the sheet fails", () => sharing().shareAsync.mockImplementation(fail), "Sharing failed"],
  ])("says so when %s", async (_how, arrange, message) => {
    const app = await openSettings();
    arrange();
    await app.tap("Export");
    expect(app.text("backup-outcome")).toContain(message);
  });

  test("offers no half-written file when the disk fills, and leaves none", async () => {
    const app = await openSettings();
    disk().before.write = jest.fn(fullDisk).mockImplementationOnce(() => {});
    await app.tap("Export");
    expect(app.text("backup-outcome")).toContain("Check the free storage");
    expect(sharing().shareAsync).not.toHaveBeenCalled();
    expect([disk().files.size, disk().handles.size]).toEqual([0, 0]);
  });

  test("removes old shared files, but not one that another app may still be reading", async () => {
    const app = await openSettings();
    disk().files.set("file:///cache/outgoing/old.json", { at: NOW - 7_200_000 });
    disk().files.set("file:///cache/outgoing/recent.csv", { at: NOW - 60_000 });
    await app.tap("Export");
    expect([...disk().files.keys()].map((uri) => uri.split(".").at(-1))).toEqual(["csv", "json"]);
  });
});

describe("the picker", () => {
  test("gives a file that is read in pieces, and no copy of it stays", async () => {
    const app = await openSettings({});
    const history = range(1500).map((n) => historyItem(n, { note: "𠮷".repeat(60) }));
    disk().files.set("file:///cache/DocumentPicker/interrupted.json", {});
    disk().before.read = jest.fn();
    await pick(app, `\uFEFF${backupText({ ...nightShift, history })}`, { size: undefined });
    expect(picker().mock.calls[0][0].copyToCacheDirectory).toBe(false);
    expect(disk().before.read.mock.calls.length).toBeGreaterThan(2);
    expectOnlyTheUsersFile(app);
    await app.tap("Replace");
    await app.settle(2000);
    expect(await afterRestart(app.store)).toMatchObject({ ...nightShift, history });
  });

  test("gives a file over the limit, which is neither copied nor read", async () => {
    const app = await openSettings();
    disk().before.copy = disk().before.read = jest.fn();
    await pick(app, backupText(), { size: 100_000_001 });
    expect(app.text("backup-outcome")).toContain("The file is over the limit of 100 MB.");
    expect(disk().before.copy).not.toHaveBeenCalled();
    expectOnlyTheUsersFile(app);
  });

  test.each([
    ["cannot be copied", { copy: fail }, backupText()],
    ["never arrives", { copy: hang }, backupText()],
    ["arrives empty", {}, ""],
    ["cannot be read", { read: fullDisk }, backupText()],
  ])("gives a file that %s, which is not called invalid", async (_how, faults, text) => {
    const app = await openSettings();
    Object.assign(disk().before, faults);
    await pick(app, text, { size: 500 });
    await app.settle(180_000);
    expect(app.text("backup-outcome")).toContain("The file could not be opened.");
    expect(app.shows("Not a valid backup")).toBe(false);
    expectOnlyTheUsersFile(app);
  });

  test("says so when it fails, and nothing when it is cancelled", async () => {
    const app = await openSettings();
    picker().mockImplementationOnce(fail).mockResolvedValue({ canceled: true, assets: null });
    await app.tap("Import");
    expect(app.text("backup-outcome")).toContain("The file picker did not open.");
    await app.tap("Import");
    expect(saysNothing(app)).toBe(true);
  });

  test("blocks nothing while it does not answer, and a late answer counts", async () => {
    const app = await openSettings();
    let answer;
    picker().mockImplementation(() => new Promise((resolve) => (answer = resolve)));
    await app.tap("Import");
    await app.tap("Export");
    expect(sharing().shareAsync).toHaveBeenCalledTimes(1);
    answer(answerWith(app, backupText()));
    await app.settle();
    expect(app.shows("Import this backup?")).toBe(true);
  });
});

describe("the import sheet", () => {
  test("gives the file's date and contents, and what Replace removes; Cancel changes nothing", async () => {
    const app = await openSettings();
    const exportedAt = new Date(2026, 11, 24, 9, 5).toISOString();
    await pick(app, backupText({ exportedAt, history: [historyItem(1), historyItem(2)] }));
    expect(app.shows("Thu, Dec 24, 2026, 9:05")).toBe(true);
    expect(app.shows("2 history rows")).toBe(true);
    expect(app.shows(/Removed from this device: 1 person, 1 work entry\./)).toBe(true);
    await app.tap("Cancel");
    expect(saysNothing(app)).toBe(true);
    expect(await afterRestart(app.store)).toMatchObject(nightShift);
  });

  test("warns of what a file lacks, and asks again before Replace removes anything", async () => {
    const app = await openSettings();
    await pick(app, backupText({ persons: nightShift.persons, lacks: ["entries"] }));
    expect(app.shows("This backup lacks data that could not be read: work entries.")).toBe(true);
    await app.tap("Replace");
    expect((await afterRestart(app.store)).entries).toEqual(nightShift.entries);
    await app.tap("Replace anyway");
    expect((await afterRestart(app.store)).entries).toEqual([]);
  });

  test("does not rise over the keypad when a slow check ends there", async () => {
    const app = await openSettings();
    disk().before.copy = () => new Promise((resolve) => setTimeout(resolve, 5000));
    await pick(app, backupText());
    await app.tab("Calculator");
    await app.settle(5000);
    expect(app.shows("Import this backup?")).toBe(false);
    await app.tab("Settings");
    expect(app.shows("Import this backup?")).toBe(true);
  });

  test("counts what was added while the checked file waited", async () => {
    const app = await openSettings({});
    disk().before.copy = () => new Promise((resolve) => setTimeout(resolve, 5000));
    await pick(app, backupText());
    await app.tab("Calculator");
    await app.settle(5000);
    await app.keys("2 * 3 =");
    await app.tab("Settings");
    expect(app.shows(/Removed from this device: 1.history row/)).toBe(true);
  });

  test("Merge says when it leaves two people with one name", async () => {
    const app = await openSettings();
    await pick(app, backupText({ persons: [person("p2", { name: "A/B" })] }));
    await app.tap("Merge");
    expect(app.text("backup-outcome")).toContain(
      "Backup mergedMore than one person now has the same name: A/B.",
    );
  });

  test("an import that cannot be stored says that nothing was changed", async () => {
    const app = await openSettings();
    await pick(app, backupText());
    app.store.fails = (call) => call === "set";
    await app.tap("Replace");
    expect(app.text("backup-outcome")).toContain("nothing was changed");
    expect(await afterRestart(app.store)).toMatchObject(nightShift);
  });
});
