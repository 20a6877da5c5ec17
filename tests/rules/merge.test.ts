import { lossesOnReplace, mergeData, namesakesAfterMerge } from "@/rules/merge";

import { entry, historyItem, person, userData } from "../support/records";

const [EARLY, LATE] = ["2027-01-01T09:00:00+09:00", "2027-01-01T01:00:00Z"];

test.each([
  ["the newer createdAt", { createdAt: EARLY, updatedAt: LATE }, { createdAt: LATE }, "file"],
  ["the newer createdAt", { createdAt: LATE }, { createdAt: EARLY, updatedAt: LATE }, "device"],
  ["the edited one", {}, { updatedAt: EARLY }, "file"],
  ["the later edit", { updatedAt: LATE }, { updatedAt: EARLY }, "device"],
  ["the device's on a tie", {}, {}, "device"],
])("Merge keeps %s", (_rule, mine, theirs, winner) => {
  const device = userData({ persons: [person("p", { ...mine, name: "device" })] });
  const file = userData({ persons: [person("p", { ...theirs, name: "file" })] });
  expect(mergeData(device, file).persons.map((row) => row.name)).toEqual([winner]);
});

test("Merge does not double a shift, but keeps other overlaps and other people's", () => {
  const shift = (id, to, personId = "p1") => entry("2027-01-04", "9:00", to, 0, { id, personId });
  const device = userData({ entries: [shift("mine", "17:00")] });
  const file = userData({
    entries: [shift("same", "17:00"), shift("longer", "18:00"), shift("other", "17:00", "p2")],
  });
  const merged = mergeData(device, file);
  expect(merged.entries.map((row) => row.id)).toEqual(["mine", "longer", "other"]);
  expect(mergeData(merged, file)).toEqual(merged);
});

test("Merge does not double a shift that the other device corrected to match", () => {
  const shift = (id, date, fields) => entry(date, "9:00", "18:00", 60, { id, ...fields });
  const device = userData({ entries: [shift("a", "2027-01-04"), shift("b", "2027-01-05")] });
  const file = userData({
    entries: [shift("a", "2027-01-05", { updatedAt: "2027-02-01T00:00:00Z" })],
  });
  expect(mergeData(device, file).entries).toEqual([shift("b", "2027-01-05")]);
});

test("Merge matches holidays by date and keeps the device's settings", () => {
  const device = userData({ holidays: [{ date: "2027-01-01", label: "mine" }] });
  const holidays = [
    { date: "2027-01-01", label: "theirs" },
    { date: "2027-01-11", label: "new" },
  ];
  const merged = mergeData(
    device,
    userData({ holidays, settings: { rounding: "up", defaultRate: 8 } }),
  );
  expect(merged.holidays.map((day) => day.label)).toEqual(["mine", "new"]);
  expect(merged.settings).toEqual(device.settings);
});

test("Merge keeps a shift that differs only in its break", () => {
  const shift = (id, breakMin) =>
    userData({ entries: [entry("2027-01-04", "9:00", "17:00", breakMin, { id })] });
  const { entries } = mergeData(shift("mine", 60), shift("theirs", 45));
  expect(entries.map((row) => row.breakMin)).toEqual([60, 45]);
});

const line = (id) => ({ id, rate: 8, amount: 100, inclusive: false });

test("Merge keeps the device's open receipt, and takes the file's only where there is none", () => {
  const [mine, theirs] = [[line("mine")], [line("theirs")]];
  const after = (taxLines) => mergeData(userData({ taxLines }), userData({ taxLines: theirs }));
  expect([after(mine).taxLines, after([]).taxLines]).toEqual([mine, theirs]);
});

test("namesakes are found however the name is spaced, and by the name that Merge leaves", () => {
  const device = [
    person("a", { name: "山田 太郎" }),
    person("b", { name: "Same record" }),
    person("c", { name: "Old name" }),
    person("d", { name: "ｻﾄｳ" }),
  ];
  const file = [
    person("x", { name: "山田\u3000太郎" }),
    person("b", { name: "Same record" }),
    person("c", { name: "New name", updatedAt: "2027-02-01T00:00:00Z" }),
    person("y", { name: "Old name" }),
    person("z", { name: "サトウ" }),
  ];
  expect(namesakesAfterMerge(device, file)).toEqual(["山田 太郎", "ｻﾄｳ"]);
});

test("Replace loses the records that the file lacks, and the edits made since", () => {
  const holiday = (date) => ({ date, label: "" });
  const device = userData({
    persons: [
      person("edited", { updatedAt: LATE }),
      person("same", { updatedAt: LATE }),
      person("gone"),
    ],
    entries: [entry("2027-01-04", "9:00", "17:00"), entry("2027-01-05", "9:00", "17:00")],
    history: [historyItem(1, { updatedAt: EARLY })],
    holidays: [holiday("2027-01-01"), holiday("2027-01-11")],
    taxLines: [line("mine")],
  });
  const file = userData({
    persons: [person("edited"), person("same", { updatedAt: LATE }), person("new")],
    history: [historyItem(1, { updatedAt: LATE })],
    holidays: [holiday("2027-01-01")],
  });
  expect(lossesOnReplace(device, file)).toEqual({
    removed: { persons: 1, entries: 2, history: 0, holidays: 1, taxLines: 1 },
    reverted: 1,
  });
});

test("Replace counts a corrected tax line and a relabelled holiday as edits lost", () => {
  const data = (quantity, label) =>
    userData({
      taxLines: [{ ...line("a"), ...quantity }, line("b")],
      holidays: [{ date: "2027-01-01", label }],
    });
  expect(lossesOnReplace(data({}, "new"), data({ quantity: 2 }, "old")).reverted).toBe(2);
});
