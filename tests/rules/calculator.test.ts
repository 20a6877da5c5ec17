import { formulaText } from "@/rules/calculator/formula";
import { press, receive } from "@/rules/calculator/press";
import { MAX_TOKENS } from "@/rules/calculator/tokens";
import { myriadReading } from "@/rules/number/format";

import { displayOf, play } from "../support/calculator";
import { KEYPAD_CASES } from "../support/keys";

const WORDS = { "tax-in": "Tax-In", "tax-out": "Tax-Out", tax: "Tax" };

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
  ["1.50 + 2. M+", ["1.5 + 2 = 3.5"]],
  ["2 * 3 = M+", ["2 × 3 = 6"]],
  ["300 + 10 % + 10 % =", ["300 + 10 % + 10 % = 363"]],
  ["1000 in in", ["1,000 Tax-In 10% → Tax = 100"]],
  ["1000 in r8 in", ["1,000 Tax-In 8% = 1080"]],
  ["1000 in + r8 500 in =", ["1,000 Tax-In 10% + 500 (Tax-In 8%) = 1640"]],
  ["1000 in + 500 in AC", ["1,000 Tax-In 10% = 1100"]],
  ["1000 in 2000 in", ["1,000 Tax-In 10% = 1100", "2,000 Tax-In 10% = 2200"]],
  ["100 + 200 = in", ["100 + 200 = 300", "300 Tax-In 10% = 330"]],
  ["* 1.1 K 1000 = 2000 M+", ["1,000 × 1.1 = 1100", "2,000 × 1.1 = 2200"]],
])("%s leaves the history %j", (keys, expected) => {
  const rows = play(keys).rows.map((row) => `${formulaText(row.tokens, WORDS)} = ${row.result}`);
  expect(rows).toEqual(expected);
});

test.each([
  ["9999", ""],
  ["10000", "1万"],
  ["10500", "1万500"],
  ["1234567", "123万4,567"],
  ["12345678", "1,234万5,678"],
  ["100000005", "1億5"],
  ["-999999999999", "-9,999億9,999万9,999"],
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
  expect(play("5 K").state.remark).toBe("constant-needs-operation");
});

test.each([
  ["100 +", "2,300"],
  ["100 + 7", "2,300"],
  ["1 / 0 =", "2,200"],
  ["5 + 5 =", "2,200"],
])("a number received after %s is the current entry", (keys, expected) => {
  const state = receive(play(keys).state, "2200");
  expect(displayOf(press(state, "equals", "nearest").state)).toBe(expected);
});

test("a full formula refuses another operator, and = still gives the whole sum", () => {
  const ones = "1 + ".repeat(MAX_TOKENS / 2).trim();
  expect(play(ones).state.remark).toBe("formula-full");
  const { display, rows } = play(`${ones} =`);
  expect(display).toBe("2,500");
  expect(rows[0].tokens).toHaveLength(MAX_TOKENS - 1);
});
