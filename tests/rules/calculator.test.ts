import { amend, canAmend, receive } from "@/rules/calculator/amend";
import {
  invoiceFigure,
  nextRecallClears,
  numberCount,
  shownTape,
} from "@/rules/calculator/display";
import { closersText, earlierText } from "@/rules/calculator/formula";
import { AMOUNTS } from "@/rules/calculator/notation";
import { leaveKeypad } from "@/rules/calculator/press";
import { tokensOf } from "@/rules/calculator/tape";
import { MAX_TOKENS } from "@/rules/calculator/tokens";
import { myriadReading } from "@/rules/number/format";

import { play, playOn, TAX_WORDS, textOf, withPlainSpaces } from "../support/calculator";
import { KEYPAD_CASES } from "../support/keys";

test.each(KEYPAD_CASES)("%s shows %s (%s)", (keys, display, rounding) => {
  expect(play(keys, rounding).display).toBe(display);
});

test.each([
  ["7 =", []],
  ["7 M+", []],
  ["8 / 0 =", []],
  ["1 + 2 * 3 =", ["1 + 2 × 3 = 9"]],
  ["100 + 50 = =", ["100 + 50 = 150", "150 + 50 = 200"]],
  ["12 * =", ["12 × 12 = 144"]],
  ["2 + 3 + =", ["2 + 3 = 5"]],
  ["1.50 + 2. M+", ["1.5 + 2 = 3.5 m-plus"]],
  ["2 * 3 = M+", ["2 × 3 = 6 m-plus"]],
  ["2 * 3 M-", ["2 × 3 = 6 m-minus"]],
  ["1000 in M+", ["1,000 → Tax-In 10% = 1100 m-plus"]],
  ["1000 in in M+", ["1,000 → Tax-In 10% → Tax = 100 m-plus"]],
  ["1980 * 20 % - =", ["1,980 − 20 % = 1584"]],
  ["5 M+ 100 / MR =", ["100 ÷ MR 5 = 20"]],
  ["1000 in AC BS * 2 =", ["1,000 → Tax-In 10% × 2 = 2200"]],
  ["999999999999 M+ 1 + 1 M+", []],
  ["300 + 10 % + 10 % =", ["300 + 10 % + 10 % = 363"]],
  ["980 * 3 in in", ["980 × 3 → Tax-In 10% = 3234"]],
  ["980 * 3 in in =", ["980 × 3 → Tax-In 10% = 3234"]],
  ["1000 in r8 in", ["1,000 → Tax-In 8% = 1080"]],
  ["1000 in + r8 500 in =", ["1,000 → Tax-In 10% + [500 → Tax-In 8%] = 1640"]],
  ["1000 in + 500 in AC", ["1,000 → Tax-In 10% = 1100"]],
  ["1000 in 2000 in", ["1,000 → Tax-In 10% = 1100", "2,000 → Tax-In 10% = 2200"]],
  ["100 + 200 = in", ["100 + 200 = 300", "300 → Tax-In 10% = 330"]],
  ["* 1.1 K 1000 = 2000 M+", ["1,000 × 1.1 = 1100", "2,000 × 1.1 = 2200 m-plus"]],
])("%s leaves the history %j", (keys, expected) => {
  const rows = play(keys).rows.map((row) =>
    `${textOf(row.tokens)} = ${row.result} ${row.closedBy ?? ""}`.trim(),
  );
  expect(rows).toEqual(expected);
});

test.each([
  ["9999", ""],
  ["10000", "1万"],
  ["10500", "1万500"],
  ["1234567", "123万4,567"],
  ["12345678", "1,234万5,678"],
  ["100000005", "1億5"],
  ["-999999999999", "−9,999億9,999万9,999"],
  ["12345.60", "1万2,345.60"],
  ["10000.5", "1万0.5"],
])("%s reads as %j", (digits, reading) => {
  expect(myriadReading(digits)).toBe(reading);
});

test("E keeps its cause", () => {
  expect(play("8 / 0 = 5").state.fault).toBe("divide-by-zero");
  expect(play("999999999999 * 9 =").state.fault).toBe("overflow");
});

test("clearing the memory, or Constant with nothing to store, says so until the next key", () => {
  expect(play("5 M+ MR MR").state.remark).toBe("memory-cleared");
  expect(play("5 M+ MR MR 1").state.remark).toBeNull();
  expect(play("* 2 K K").state.remark).toBe("constant-released");
  expect(play("5 K").state.remark).toBe("constant-needs-operation");
});

test.each([
  ["100 +", "2,300"],
  ["100 + 7", "2,300"],
  ["1 / 0 =", "2,200"],
  ["5 + 5 =", "2,200"],
])("a number received after %s is the current entry", (keys, expected) => {
  const state = receive(play(keys).state, "2200");
  expect(playOn({ state }, "=").display).toBe(expected);
});

test("a full formula refuses another operator, and = still gives the whole sum", () => {
  const ones = "1 + ".repeat(MAX_TOKENS / 2).trim();
  expect(play(ones).state.remark).toBe("formula-full");
  const { display, rows } = play(`${ones} =`);
  expect(display).toBe("2,500");
  expect(rows[0].tokens).toHaveLength(MAX_TOKENS - 1);
});

test("at a full formula the next amount's digits do not join the last one's", () => {
  const full = play(`${"1 + ".repeat(MAX_TOKENS / 2 - 1)}12 +`);
  const after = playOn(full, "34 . 5 + r8 00 GT");
  expect([after.display, after.state.remark]).toEqual(["12", "formula-full"]);
  expect(receive(after.state, "7")).toBe(after.state);
  expect(playOn(after, "= + 34 =").display).toBe("2,545");
});

test.each([
  ["a point that was erased is no typed 0", "1200 + 3800 * . BS + 300 =", "5,300"],
  ["a typed 0 stays one when its point is erased", "1200 + 3800 * 0 . BS + 300 =", "300"],
  ["⌫ takes back a second C", "700 + 5000 C C BS 300 =", "1,000"],
  ["⌫ takes back C on a result", "7 * 6 = C BS + 1 =", "43"],
  ["⌫ does not end an E", "8 / 0 = BS", "E"],
  ["MR after taking back a clear does not clear", "5 M+ MR AC BS MR AC MR", "5"],
  ["= after Constant drops an operator that has no operand", "1200 + K =", "1,200"],
  ["a running total is a constant with all its digits", "1000 / 3 * K 3 =", "1,000"],
  ["a cleared entry is no constant", "1200 * 5 C K 3 =", "3,600"],
  ["C after Constant leaves the constant alone", "* 1.1 K C 1000 =", "1,100"],
  ["M+ does not apply the constant to MR", "* 2 K 10 M+ MR M+ MR", "40"],
  ["each M+ counts", "1 M+ M+ M+ MR", "3"],
  ["M+ closes Casio's order too", "1980 * 20 % - M+ MR", "1,584"],
  ["taxed items go on adding up across =", "1000 in = + 500 in = + 200 in =", "1,870"],
  ["a rate of 0 adds nothing", "r0 1000 in", "1,000"],
  [
    "an exact half that a division left as …4999 rounds up",
    "1 / 3 * 0.00000000003 / 2 =",
    "0.00000000001",
  ],
])("%s", (_rule, keys, display) => {
  expect(play(keys).display).toBe(display);
});

test.each([
  ["980 * 3 M+ 1250 * 12 M-", ["980 × 3 = 2,940 M+", "1,250 × 12 M−"], 2],
  ["500 M- 7 = 1000 in 2 +", ["500 M−", "7 =", "1,000 → Tax-In 10% = 1,100", "2 +"], 1],
  ["1 + 2 = * 4", ["1 + 2 = 3", "3 ×"], 2],
  ["1 + 2 = C", ["1 + 2 = 3", ""], 0],
  ["1 + 2 = 5 AC", [""], 0],
  ["2 + 3 = GT * 2 =", ["2 + 3 = 5", "GT 5 × 2 ="], 2],
  ["0 - 5 = * 2 +", ["0 − 5 = −5", "−5 × 2 +"], 2],
  ["* 1.3 K", [""], 0],
  ["12", [""], 1],
])("%s reads as the tape %j", (keys, lines, count) => {
  const { state } = play(keys);
  const earlier = state.earlier.map((done) => earlierText(done, TAX_WORDS, AMOUNTS));
  const current = textOf(tokensOf(shownTape(state))) + closersText(state.closers);
  expect([[...earlier, current].map(withPlainSpaces), numberCount(state)]).toEqual([lines, count]);
});

test("GT counts its results, also when they cancel out", () => {
  const { grandTotal, resultCount } = play("5 = 0 - 5 = M+ 2 M+").state;
  expect([grandTotal, resultCount]).toEqual(["0", 2]);
});

test("MR would clear only straight after MR, with something in the memory", () => {
  const clears = ["5 M+ MR", "5 M+ MR r8", "5 M+ MR MR", "MR"].map((keys) =>
    nextRecallClears(play(keys).state),
  );
  expect(clears).toEqual([true, false, false, false]);
  expect(nextRecallClears(leaveKeypad(play("5 M+ MR").state))).toBe(false);
});

test("rounding down, 465 Tax-Out Tax-Out is 43 beside the invoice's 42, and to nearest 42 alone", () => {
  const shown = ["down", "nearest"].map((rounding) => play("465 out out", rounding));
  expect(shown.map(({ display, state }) => [display, invoiceFigure(state)])).toEqual([
    ["43", "42"],
    ["42", null],
  ]);
});

test.each([
  ["100 + 30", "sign", "=", "70"],
  ["100 + 30", "sign", "5 =", "105"],
  ["0", "sign", "=", "0"],
  ["198 - 15 %", "round", "in", "184"],
  ["198 - 15 % in", "round", "+ 500 in =", "735"],
  ["1000 in =", "sign", "+ 500 in =", "−550"],
  ["1000 in = * 2 =", "sign", "+ 200 in =", "−2,200"],
  ["1200 + 3800 * C", "sign", "+ 300 =", "5,300"],
  ["* 2 K 5", "sign", "M+ MR", "−10"],
  ["* 2 K 5 =", "sign", "M+ MR", "−10"],
])("after %s, %s and then %s, rounding down, give %s", (keys, amendment, later, display) => {
  expect(playOn({ state: amend(play(keys).state, amendment, "down") }, later, "down").display).toBe(
    display,
  );
});

test("neither an E nor a running total can have its sign changed", () => {
  expect(["8 / 0 =", "8 +", "8 + 1"].map((keys) => canAmend(play(keys).state))).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  [31, "0"],
  [32, "0"],
  [33, "0.00000000001"],
])("of a number just under a half with %i digits, 32 are trusted", (digits, shown) => {
  expect(AMOUNTS.show(`0.000000000004${"9".repeat(digits - 1)}`)).toBe(shown);
});
