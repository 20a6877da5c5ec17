import * as fc from "fast-check";

import { TIMES } from "@/rules/calculator/notation";
import { newCalculator } from "@/rules/calculator/state";
import { asRow, formulaOfRow, resultText, workOut } from "@/rules/history";
import { pressTime, shownTime } from "@/rules/time/timeCalculator";

import { keysOf } from "../support/keys";
import { check } from "../support/property";

const play = (script) =>
  keysOf(script).reduce((state, key) => pressTime(state, key).state, newCalculator(10));

test.each([
  ["845 + 730 =", "16:15", "16.25", null],
  ["1900 + 1030 =", "29:30", "29.50", null],
  ["100 - 120 =", "-0:20", "-0.33", null],
  ["100 - 120 = + 5 =", "-0:15", "-0.25", null],
  ["8 00 + 8 00 = =", "24:00", "24.00", null],
  ["8 00 + - 1 00 +", "7:00", "7.00", null],
  ["- 30 =", "-0:30", "-0.50", null],
  ["845 + 730 + 800 + 9 BS C 915 =", "33:30", "33.50", null],
  ["845 + 730 + 9 BS C 915 =", "25:30", "25.50", null],
  ["845 + 730 AC BS =", "16:15", "16.25", null],
  ["845 + 730 = C BS + 45 =", "17:00", "17.00", null],
  ["845 + 9 C - 45 =", "8:00", "8.00", null],
  ["1234560 00 9", "123456:00", "123456.00", null],
  ["84", "0:84", null, null],
  ["875 +", "8:75", null, "minutes-over-59"],
  ["845 + 875 + 730 =", "8:75", null, "minutes-over-59"],
  ["845 + 875 + C 730 =", "16:15", "16.25", null],
  ["100 + 875 = BS BS 15 =", "9:15", "9.25", null],
  ["100 + 200 C 30 =", "1:30", "1.50", null],
  ["100 + 200 C C 30 =", "0:30", "0.50", null],
  ["100 + 200 = 5", "0:05", "0.08", null],
  ["99999959 + 1 =", "0:01", "0.02", "result-too-large"],
])("%s shows %s", (script, clock, hours, refusal) => {
  const state = play(script);
  expect({ ...shownTime(state), refusal: state.remark }).toEqual({ clock, hours, refusal });
});

test("a time row replays to the time shown, and its decimal hours give the minutes back", () => {
  const keys = fc.constantFrom(...keysOf("0 00 1 5 9 + - = = BS C AC"));
  check(
    fc.property(fc.array(keys, { maxLength: 40, size: "max" }), (pressed) => {
      pressed.reduce((before, key) => {
        const { state, row } = pressTime(before, key);
        if (row) {
          const stored = asRow(row.tokens, row.result, TIMES);
          expect(workOut(formulaOfRow(stored), TIMES)).toEqual(stored);
          expect(resultText("time", stored.result).replace("−", "-")).toBe(shownTime(state).clock);
        }
        return state;
      }, newCalculator(10));
    }),
  );
});
