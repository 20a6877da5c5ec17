import * as fc from "fast-check";

import { exportBackup, writeBackup } from "@/data/backup/export";
import { BACKUP_VERSION } from "@/data/backup/format";
import { importBackup, incomingOf } from "@/data/backup/import";
import { JsonSplitter } from "@/data/backup/jsonSplitter";
import { parseBackup, readBackup } from "@/data/backup/parse";
import { previewImport } from "@/data/backup/preview";
import { openDatabase } from "@/data/database";
import { MAX_TOKENS } from "@/rules/calculator/tokens";

import { afterRestart, quiet, storeWith } from "../support/database";
import { check } from "../support/property";
import {
  backupText,
  entry,
  historyItem,
  NOW,
  person,
  range,
  tokens,
  userData,
} from "../support/records";

const DATA = userData({
  persons: [person("p1", { name: '"]}\\{[' })],
  entries: [entry("2027-01-04", "9:00", "17:00"), entry("2027-02-01", "22:00", "6:00")],
  history: range(7).map((n) => historyItem(n, { note: "𠮷\uFFFD\\" })),
  holidays: [{ date: "2027-01-11", label: "成人の日" }],
  taxLines: [{ id: "t1", rate: 0, amount: -100, inclusive: true }],
  settings: { rounding: "down", defaultRate: 1, extraRate: 1, linesInclusive: true },
});
const WHOLE = { exportedAt: "2027-01-06T03:00:00.000Z", lacks: [], data: DATA };

/** A file that gives at most `most` bytes a read. */
function fileOf(contents, most = Infinity) {
  const bytes = Buffer.from(contents);
  let at = 0;
  return {
    size: bytes.length,
    read: async (count) => bytes.subarray(at, (at += Math.min(count, most))),
  };
}

/** A file that starts with `head` and then repeats `filler` without end. */
function endless(head, filler, size = 0) {
  const file = {
    size,
    given: 0,
    async read(count) {
      const bytes = file.given
        ? Buffer.from(filler.repeat(count / filler.length))
        : Buffer.from(head);
      file.given += bytes.length;
      return bytes;
    },
  };
  return file;
}

describe("a valid file", () => {
  test("an export comes back whole, and holds nothing of the purchase", async () => {
    const { text } = await exportBackup(openDatabase(await storeWith(DATA)), NOW, quiet);
    expect(text).not.toMatch(/firstLaunch|purchase/);
    expect(await parseBackup(text, quiet)).toEqual(WHOLE);
  });

  test("an export is written in small pieces, and its size is counted in bytes", async () => {
    const history = range(3001).map((n) => historyItem(n, { note: "請求書" }));
    const pieces = [];
    const db = openDatabase(await storeWith({ history }));
    const { bytes } = await writeBackup(db, NOW, quiet, (text) => pieces.push(text));
    expect(JSON.parse(pieces.join("")).history).toEqual(history);
    expect(bytes).toBe(Buffer.byteLength(pieces.join("")));
    expect(Math.max(...pieces.map((text) => text.length))).toBeLessThan(bytes / 5);
  });

  const json = JSON.parse(backupText(DATA));
  test.each([
    ["as exported", backupText(DATA)],
    [
      "with a BOM, indents and CRLF",
      `\uFEFF${JSON.stringify(json, null, 4).replaceAll("\n", "\r\n")}\r\n`,
    ],
    [
      "with its fields in reverse",
      JSON.stringify(Object.fromEntries(Object.entries(json).reverse())),
    ],
    [
      "with unknown fields",
      backupText({ ...DATA, "": [[1], {}], constructor: [1], x: { history: [1] } }),
    ],
  ])("reads the same wherever its pieces end: %s", async (_form, text) => {
    for (const most of [1, 2, 3, 7, 64, Infinity]) {
      expect(await readBackup(fileOf(text, most), quiet)).toEqual(WHOLE);
    }
  });

  test("operators may be spelt as on the keys", async () => {
    const history = [historyItem(1, { tokens: tokens("2 × 3 − 1 =") })];
    const { data } = await parseBackup(backupText({ history }), quiet);
    expect(data.history[0].tokens).toEqual(tokens("2 * 3 - 1"));
  });

  test("the longest row is not too long, even indented", async () => {
    const longest = range(MAX_TOKENS).map(() => ({
      type: "num",
      value: "1".repeat(64),
      recalled: "gt",
    }));
    const history = [historyItem(1, { tokens: longest })];
    const text = JSON.stringify(JSON.parse(backupText({ history })), null, 8);
    expect((await parseBackup(text, quiet)).data.history).toEqual(history);
  });

  test("a file that lacks its settings leaves the device's in force", async () => {
    const settingsAfter = async (lacks, unreadable = "none") => {
      const store = await storeWith(DATA);
      store.fails = (call, key) => call === "get" && key.includes(unreadable);
      const db = openDatabase(store);
      const file = await parseBackup(backupText({ lacks }), quiet);
      const incoming = incomingOf((await previewImport(db, file, NOW, quiet)).file);
      expect(await importBackup(db, incoming, "replace", NOW, quiet)).toBe(true);
      return (await afterRestart(store)).settings;
    };
    expect(await settingsAfter(["settings"])).toEqual(DATA.settings);
    expect(await settingsAfter(["settings"], "/settings/")).toEqual(DATA.settings);
    expect(await settingsAfter(["history"])).toEqual(userData().settings);
  });
});

describe("a bad file", () => {
  const NEWER = BACKUP_VERSION + 1;
  const withEntry = (fields) =>
    backupText({ ...DATA, entries: [{ ...DATA.entries[0], ...fields }] });
  const invalid = (path, value) => ({ kind: "invalid", path, value });
  test.each([
    [backupText(DATA).slice(0, -40), { kind: "not-json" }],
    [Buffer.from('{"a":"請').subarray(0, -1), { kind: "not-json" }],
    [backupText() + backupText(), { kind: "not-json" }],
    ["", { kind: "not-json" }],
    [Buffer.from(`\uFEFF${backupText()}`, "utf16le"), { kind: "not-utf8" }],
    ["[]", { kind: "not-a-backup" }],
    ["person,date\r\n", { kind: "not-a-backup" }],
    ['{"version":3}', { kind: "not-a-backup" }],
    ['{"version":1,"history":["another app"]}', { kind: "not-a-backup" }],
    [
      '{"version":3,"exportedAt":"2027-01-01","entries":[],"settings":{}}',
      { kind: "not-a-backup" },
    ],
    [backupText({ version: NEWER }), { kind: "newer-version", version: NEWER }],
    [
      `{"history":[{"unheard":1}],${backupText({ version: NEWER, history: undefined }).slice(1)}`,
      { kind: "newer-version", version: NEWER },
    ],
    [backupText({ version: 0 }), invalid("version", "0")],
    [backupText({ version: 3.5 }), invalid("version", "3.5")],
    [backupText({ history: undefined }), { kind: "missing", path: "history" }],
    [backupText({ persons: {} }), invalid("persons", "{…}")],
    [backupText({ persons: [null] }), invalid("persons[0]", "null")],
    [backupText({ lacks: "entries" }), invalid("lacks", '"entries"')],
    [
      backupText({ persons: [person("a", { wageRegular: "1000" })] }),
      invalid("persons[0].wageRegular", '"1000"'),
    ],
    [
      backupText({ persons: [person("a"), person("a")] }),
      { kind: "duplicate", path: "persons[1].id", value: '"a"' },
    ],
    [
      backupText({ settings: { rounding: "up", defaultRate: 100 } }),
      invalid("settings.defaultRate", "100"),
    ],
    [withEntry({ date: "2027-02-31" }), invalid("entries[0].date", '"2027-02-31"')],
    [withEntry({ inMin: 1440 }), invalid("entries[0].inMin", "1440")],
    [withEntry({ breakMin: 481 }), invalid("entries[0].breakMin", "481")],
    [
      withEntry({ personId: "gone" }),
      { kind: "no-person", path: "entries[0].personId", value: '"gone"' },
    ],
  ])("names its cause (%#)", async (contents, problem) => {
    for (const most of [5, Infinity]) {
      expect(await readBackup(fileOf(contents, most), quiet)).toEqual({ problem });
    }
  });

  test.each([
    ["nested brackets", '{"history":', "[", 300_000],
    ["nested objects", "{", '"a":{', 300_000],
    ["one endless string", '{"a":"', "x", 3_500_000],
    ["one endless row", '{"history":[{"tokens":[', "{},", 3_500_000],
    ["endless fields", "{", `"${"a".repeat(99)}":[],`, 3_500_000],
  ])("is refused early for %s", async (_what, head, filler, most) => {
    const file = endless(head, filler);
    expect(await readBackup(file, quiet)).toEqual({ problem: { kind: "too-complex" } });
    expect(file.given).toBeLessThan(most);
  });

  test("is refused unread over 100 MB, and read at 100 MB", async () => {
    const [over, at] = [endless("x", "x", 100_000_001), endless("x", "x", 100_000_000)];
    expect([await readBackup(over, quiet), over.given]).toEqual([
      { problem: { kind: "too-large" } },
      0,
    ]);
    expect(await readBackup(at, quiet)).toEqual({ problem: { kind: "not-a-backup" } });
  });

  test("is refused at 100 MB when its size was not known", async () => {
    const file = endless('{"other":[', `["${"x".repeat(9995)}"],`);
    expect(await readBackup(file, quiet)).toEqual({ problem: { kind: "too-large" } });
    expect(file.given).toBeLessThan(100_500_000);
  });
});

test("in pieces, a JSON object is accepted, refused and read exactly as by JSON.parse", () => {
  const orNull = (read) => {
    try {
      return read();
    } catch {
      return null;
    }
  };
  const inPieces = (text, length) => {
    const lists = {};
    const splitter = new JsonSplitter((name, rows) => (lists[name] ??= []).push(...rows));
    for (let at = 0; at < text.length; at += length) splitter.write(text.slice(at, at + length));
    const { "": _standIn, ...outline } = splitter.end();
    return { ...outline, ...lists };
  };
  const mark = fc.constantFrom(...'[]{}",:\\ 1');
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.nat(9),
      fc.string({ unit: mark, maxLength: 4 }),
      fc.array(tie("value"), { maxLength: 3 }),
      fc.record({ k: tie("value") }),
    ),
  }));
  const document = fc.record({ aa: value, bb: fc.array(value, { maxLength: 4 }), cc: value });
  const slip = fc.record({
    at: fc.nat(),
    drop: fc.nat(1),
    add: fc.string({ unit: mark, maxLength: 1 }),
  });
  check(
    fc.property(
      document,
      slip,
      fc.integer({ min: 1, max: 20 }),
      (json, { at, drop, add }, length) => {
        const clean = JSON.stringify(json);
        const cut = at % (clean.length + 1);
        const text = clean.slice(0, cut) + add + clean.slice(cut + drop);
        expect(orNull(() => inPieces(text, length))).toEqual(orNull(() => JSON.parse(text)));
      },
    ),
    2000,
  );
});
