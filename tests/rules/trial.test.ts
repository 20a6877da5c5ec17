import { newLicense } from "@/rules/settings";
import { accessAt, isLocked } from "@/rules/trial";

import { DAY, NOW } from "../support/records";

const license = newLicense(NOW);

test.each([
  [0, { kind: "trial", daysLeft: 30 }],
  [DAY, { kind: "trial", daysLeft: 29 }],
  [30 * DAY - 1, { kind: "trial", daysLeft: 1 }],
  [30 * DAY, { kind: "trial", daysLeft: 1 }],
  [30 * DAY + 1, { kind: "expired" }],
  [-1, { kind: "expired" }],
])("%d ms after the first launch", (elapsed, access) => {
  expect(accessAt(license, NOW + elapsed)).toEqual(access);
  expect(accessAt({ ...license, purchased: true }, NOW + elapsed)).toEqual({ kind: "purchased" });
});

test("only paid features lock, and only after the trial", () => {
  const names = ["gt", "mr", "percent", "tax-in", "00", "Margin", "History", "change-work"];
  const locked = (kind) => names.filter((name) => isLocked(name, { kind }));
  expect(locked("expired")).toEqual(["gt", "mr", "Margin", "change-work"]);
  expect([...locked("trial"), ...locked("purchased")]).toEqual([]);
});
