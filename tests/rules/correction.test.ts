import * as fc from "fast-check";

import { correct, formulaToCheck } from "@/rules/calculator/correct";
import { shownNumber } from "@/rules/calculator/display";
import {
  insertLine,
  openDraft,
  pressOnDraft,
  removeLine,
  selectLine,
  settledLines,
} from "@/rules/calculator/draft";
import { evaluate } from "@/rules/calculator/evaluate";
import { tokensOfLines } from "@/rules/calculator/lines";
import { AMOUNTS, TIMES } from "@/rules/calculator/notation";
import { awaitsOperand, withoutBlank } from "@/rules/calculator/operand";
import { isClosed } from "@/rules/calculator/state";
import { MAX_TOKENS } from "@/rules/calculator/tokens";
import { plain } from "@/rules/number/decimal";

import { anyKeys, anyRounding, play, playOn, textOf } from "../support/calculator";
import { keysOf } from "../support/keys";
import { check } from "../support/property";
import { tokens } from "../support/records";

/** `#2` selects the second line, and `insert` and `remove` are the buttons. The rest are keys. */
function edit(formula, script, notation = AMOUNTS) {
  return script.split(" ").reduce((draft, word) => {
    if (word.startsWith("#")) return selectLine(draft, draft.lines[word.slice(1) - 1].id);
    if (word === "insert") return insertLine(draft);
    if (word === "remove") return removeLine(draft);
    return keysOf(word).reduce((held, key) => pressOnDraft(held, key, notation), draft);
  }, openDraft(formula));
}

function corrected(played, script) {
  const step = correct(played.state, settledLines(edit(formulaToCheck(played.state), script)));
  if (typeof step === "string") return step;
  const kept = step.row?.updates ? played.rows.slice(0, -1) : played.rows;
  return playOn({ state: step.state, rows: step.row ? [...kept, step.row] : kept }, []);
}

test.each([
  ["the first digit replaces the number", "10 + 20", "#2 35", "10 + 35"],
  ["⌫ works on the number that is there", "10 + 125", "#2 BS 0", "10 + 120"],
  ["an operator changes the line's operator", "10 + 20", "#2 -", "10 − 20"],
  ["± changes the sign", "10 + 20", "#1 +/-", "−10 + 20"],
  ["a retyped total loses its name", "5 = 1 + GT", "#2 6", "1 + 6"],
  ["a line goes in below", "10 + 20", "#1 insert 5", "10 + 5 + 20"],
  ["an inserted line with no digit goes again", "10 + 20", "#1 insert #1", "10 + 20"],
  [
    "an inserted line goes before the tax on the total",
    "10 + 20 in",
    "#2 insert 5",
    "10 + 20 + 5 → Tax-In 10%",
  ],
  [
    "a line inserted among taxed items is taxed",
    "10 in + 20 in",
    "#1 insert 5",
    "10 → Tax-In 10% + [5 → Tax-In 10%] + [20 → Tax-In 10%]",
  ],
  [
    "removing the last number keeps the tax on the total",
    "10 + 20 + 30 in",
    "#3 remove",
    "10 + 20 → Tax-In 10%",
  ],
  ["the tax on the total can be removed", "10 + 20 in", "#3 remove", "10 + 20"],
  [
    "a taxed item goes with its tax",
    "10 in + 20 in + 30 in",
    "#1 remove",
    "20 → Tax-In 10% + [30 → Tax-In 10%]",
  ],
  [
    "a multiplier under a taxed item is not taxed",
    "980 in",
    "#1 insert * 12",
    "980 → Tax-In 10% × 12",
  ],
  [
    "an item keeps its tax across a slip on ×",
    "10 in + 20 in",
    "#2 * +",
    "10 → Tax-In 10% + [20 → Tax-In 10%]",
  ],
  ["digits keep a line's sign", "10 + 20", "#2 +/- #1 #2 35", "10 + −35"],
  ["a percentage goes with its %", "300 + 15 % + 1", "#2 remove", "300 + 1"],
  ["a minus that moves to the top stays", "10 - 20 + 5", "#1 remove", "−20 + 5"],
  ["the only number cannot be removed", "10 in", "#1 remove", "10 → Tax-In 10%"],
])("%s", (_rule, keys, script, formula) => {
  const draft = edit(formulaToCheck(play(keys).state), script);
  expect(textOf(tokensOfLines(settledLines(draft)))).toBe(formula);
});

test("a time with 75 minutes holds the selection until it is mended", () => {
  const refused = edit(tokens("525 + 450"), "#2 875 #1", TIMES);
  expect([refused.selected, refused.problem, settledLines(refused)]).toEqual([
    1,
    "minutes-over-59",
    null,
  ]);
  expect(tokensOfLines(settledLines(edit(tokens("525 + 450"), "#2 BS BS 45", TIMES)))).toEqual(
    tokens("525 + 465"),
  );
});

test("a full formula takes no further line", () => {
  expect(edit(tokens(`${"1 + ".repeat(MAX_TOKENS / 2 - 1)}1`), "#1 insert")).toBeNull();
});

test.each([
  ["an open formula stays open", "10 + 20 +", "#1 15", "5 =", "40"],
  ["a half-typed entry goes on", "10 + 2.", "#1 15", "5 =", "17.5"],
  [
    "after the entry's line is removed, digits start a new number",
    "10 + 20 + 3",
    "#3 remove",
    "5 =",
    "35",
  ],
  ["a removed multiplier takes its × along", "1200 + 3800 * 3", "#3 remove", "=", "5,000"],
  ["a removed line takes its − along", "1980 * 20 % - 100", "#3 remove", "=", "396"],
  [
    "without its tax, a sum takes no digits on its last number",
    "100 + 200 in",
    "#3 remove",
    "500 =",
    "800",
  ],
  ["an inserted last line takes no further digits", "10 in + 20 in", "#2 insert * 2", "5 =", "71"],
  ["a constant follows its total", "1200 * K", "#1 1300", "3 =", "3,900"],
  ["a constant follows its operand", "5 * 1.1 K", "#2 1.2", "10 =", "12"],
  ["GT follows", "1 + 1 = 10 + 20 =", "#2 25", "GT", "37"],
  ["M− follows", "100 M+ 10 * 2 M-", "#2 3", "MR", "70"],
  ["both follow a result that went to both", "2 * 3 = M+", "#1 4", "GT + MR =", "24"],
  ["= repeats the corrected operation", "10 + 20 =", "#2 5", "=", "20"],
])("%s", (_rule, keys, script, later, display) => {
  expect(playOn(corrected(play(keys), script), later).display).toBe(display);
});

test.each([
  ["100 + 200 in", "#3 remove", "300"],
  ["1000 in", "#1 insert 500", "1650"],
  ["300 + 15 %", "#2 remove", "300"],
])("after %s and %s, the display and the one row hold %s", (keys, script, result) => {
  const { display, rows } = corrected(play(keys), script);
  expect([display.replace(",", ""), ...rows.map((row) => row.result)]).toEqual([result, result]);
});

test("whatever is corrected, = gives the total that the list showed", () => {
  const change = fc.constantFrom("7", "remove", "insert 7", "insert * 7", "- 7", "/ 7");
  check(
    fc.property(anyKeys, fc.nat(), change, (keys, place, action) => {
      const played = play(keys);
      const { state } = played;
      const formula = formulaToCheck(state);
      // These have more to do at =: a waiting operator, the constant or a repeat.
      fc.pre(formula.length > 0 && !awaitsOperand(withoutBlank(state)) && !state.constant);
      const script = `#${(place % openDraft(formula).lines.length) + 1} ${action}`;
      const total = evaluate(tokensOfLines(settledLines(edit(formula, script))));
      const mended = corrected(played, script);
      fc.pre(typeof total !== "string" && typeof mended !== "string");
      const { state: done } = isClosed(state) ? mended : playOn(mended, "=");
      expect(shownNumber(done)).toBe(plain(total));
    }),
    2000,
  );
});

test.each([
  ["8 / 2 =", "#2 0", "divide-by-zero"],
  ["8 / 2 +", "#2 0", "divide-by-zero"],
  ["999999999990 M+ 1 + 1 M+", "#1 99", "overflow"],
])("correcting %s with %s is refused as %s", (keys, script, fault) => {
  expect(corrected(play(keys), script)).toBe(fault);
});

test("a corrected formula equals the same one keyed afresh, GT and memory included", () => {
  const number = fc.stringMatching(/^[1-9]\d{0,3}(\.\d?[1-9])?$/);
  const line = fc.tuple(fc.constantFrom("+", "+", "-", "*", "/"), number);
  const change = fc.tuple(fc.constantFrom("retype", "insert", "remove"), fc.nat(), line);
  const ending = fc.constantFrom(
    "",
    "+",
    "=",
    "M+",
    "M-",
    "= M+",
    "in",
    "out =",
    "in in M+",
    "in + 5 in =",
  );
  const script = (lines, end) => `${lines.flat().slice(1).join(" ")} ${end}`.trim();
  const outcome = ({ display, rows, state }) => ({
    display,
    rows: rows.map(({ updates, ...row }) => row),
    totals: [state.grandTotal, state.resultCount, state.memory],
  });
  const cases = [
    fc.array(line, { minLength: 3, maxLength: 6 }),
    change,
    ending,
    anyKeys,
    anyRounding,
  ];
  check(
    fc.property(...cases, (lines, [kind, place, [operator, amount]], end, later, rounding) => {
      const at = place % lines.length;
      // Without its entry or its first line, a formula is not keyed in the same way.
      fc.pre(kind !== "remove" || (at > 0 && (end !== "" || at < lines.length - 1)));
      const earlier = play("7 * 6 = 100 M+ C", rounding);
      const slipped = playOn(earlier, script(lines, end), rounding);
      const kept = {
        retype: [[operator, amount]],
        insert: [lines[at], [operator, amount]],
        remove: [],
      };
      const afresh = playOn(earlier, script(lines.toSpliced(at, 1, ...kept[kind]), end), rounding);
      fc.pre([slipped, afresh].every(({ state }) => state.tape?.numbers >= 1 && !state.fault));
      const typing = `${operator} ${amount}`;
      const action = { retype: typing, insert: `insert ${typing}`, remove: "remove" }[kind];
      const mended = corrected(slipped, `#${at + 1} ${action}`);
      expect(outcome(mended)).toEqual(outcome(afresh));
      expect(outcome(playOn(mended, later, rounding))).toEqual(
        outcome(playOn(afresh, later, rounding)),
      );
    }),
    1500,
  );
});
