import { entryForm } from "@/rules/work/entry";
import { correctedBy, firstStep, hasTyped } from "@/rules/work/entryStep";

import { entry } from "../../support/records";

const stored = entry("2027-01-05", "9:00", "18:00", 60);
const texts = entryForm(stored);
const tapped = firstStep(stored);
const comeUpon = { texts, stored };

test("a new date moves the entry that was tapped", () => {
  expect(correctedBy(tapped, { ...texts, date: "2027-01-04" })).toBe(stored);
});

test("an entry that was only come upon is corrected on its own date and on no other", () => {
  const on = (date) => correctedBy(comeUpon, { ...texts, date });
  expect(["2027/1/5", "2027-01-04", "2027-01-0"].map(on)).toEqual([stored, undefined, undefined]);
});

test("a form that was opened to add corrects nothing", () => {
  expect(correctedBy(firstStep(stored.date), texts)).toBeUndefined();
});

test("a changed time or a moved entry counts as typed, and another spelling does not", () => {
  const typed = (fields) => hasTyped(tapped, { ...texts, ...fields });
  expect([{ inMin: "901" }, { outMin: "" }, { date: "2027-01-06" }].map(typed)).toEqual([
    true,
    true,
    true,
  ]);
  expect(typed({ inMin: "900", breakMin: "1:00", date: "2027/1/5" })).toBe(false);
});

test("a new entry's date alone does not count as typed", () => {
  const step = firstStep("2027-01-05");
  expect(hasTyped(step, { ...step.texts, date: "2027-01-09" })).toBe(false);
  expect(hasTyped(step, { ...step.texts, inMin: "9" })).toBe(true);
});
