import { mergeData } from "@/rules/merge";

import { entry, person, userData } from "../support/records";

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
