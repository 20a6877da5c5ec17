import * as fc from "fast-check";

import { invoiceFigure, shownNumber, shownTaxStep } from "@/rules/calculator/display";
import { evaluate } from "@/rules/calculator/evaluate";
import { leaveKeypad } from "@/rules/calculator/press";
import { plain } from "@/rules/number/decimal";

import { anyKeys, anyRounding, displayOf, play, playOn } from "../support/calculator";
import { combine, fraction, onDisplay, roundWhole } from "../support/fractions";
import { check } from "../support/property";

const anyNumber = fc.oneof(
  fc.constantFrom("3", "7", "9", "1.5", "0.5", "0"),
  fc.stringMatching(/^[1-9]\d{0,7}(\.\d{1,4})?$/),
);

test("no sequence shows NaN, −0, an exponent or a 13th digit", () => {
  check(
    fc.property(anyKeys, anyRounding, (keys, rounding) => {
      play(keys, rounding, (state) => {
        const display = displayOf(state);
        expect(display).toMatch(/^(E|(?!−0$)−?(0|[1-9]\d{0,2}(,\d{3})*)(\.\d*)?)$/);
        expect(display.replace(/\D/g, "").length).toBeLessThanOrEqual(12);
        expect(display === "E").toBe(state.fault !== null);
      });
    }),
  );
});

test("00 equals 0 pressed twice", () => {
  check(
    fc.property(anyKeys, (keys) => {
      const doubled = play(keys.flatMap((key) => (key === "00" ? ["0", "0"] : key)));
      const direct = play(keys);
      expect([direct.display, direct.rows]).toEqual([doubled.display, doubled.rows]);
    }),
  );
});

test("replaying a row's tokens gives its result, which is the number shown or its amount", () => {
  check(
    fc.property(anyKeys, anyRounding, (keys, rounding) => {
      play(keys, rounding, (state, row) => {
        if (!row) return;
        expect(plain(evaluate(row.tokens))).toBe(row.result);
        const showsTax = shownTaxStep(state)?.shows === "tax" && !row.closedBy;
        if (!showsTax) expect(shownNumber(state)).toBe(row.result);
      });
    }),
    2000,
  );
});

test("arithmetic agrees with exact fractions", () => {
  const steps = fc.array(fc.tuple(fc.constantFrom("+", "-", "*", "/"), anyNumber), {
    maxLength: 8,
  });
  check(
    fc.property(anyNumber, steps, (first, rest) => {
      let exact = fraction(first);
      for (const [operator, operand] of rest) {
        const stopped = !exact || !onDisplay(exact) || (operator === "/" && operand === "0");
        exact = stopped ? null : combine(exact, operator, fraction(operand));
      }
      const { state } = play([first, ...rest.flat(), "="].join(" "));
      expect(state.fault ? null : shownNumber(state)).toBe(exact && onDisplay(exact));
    }),
    3000,
  );
});

test("pre-tax plus tax equals inclusive, each as the exact formula gives it", () => {
  const amounts = fc.bigInt({ min: -500_000_000_000n, max: 500_000_000_000n });
  check(
    fc.property(amounts, fc.bigInt(0n, 99n), anyRounding, (amount, rate, rounding) => {
      const typed = `r${rate} ${String(amount).replace("-", "- ")}`;
      const after = (keys) => BigInt(shownNumber(play(`${typed} ${keys}`, rounding).state));
      expect(after("in in")).toBe(roundWhole([amount * rate, 100n], rounding));
      expect(after("out")).toBe(roundWhole([amount * 100n, 100n + rate], rounding));
      expect(amount + after("in in")).toBe(after("in"));
      expect(after("out") + after("out out")).toBe(amount);
      expect([after("in out"), after("out in")]).toEqual([amount, amount]);
    }),
  );
});

test("beside a Tax-Out stands the invoice's figure, exactly when it differs", () => {
  check(
    fc.property(
      fc.bigInt(1n, 9_999_999n),
      fc.bigInt(0n, 99n),
      anyRounding,
      (amount, rate, rounding) => {
        const tax = roundWhole([amount * rate, 100n + rate], rounding);
        for (const [keys, invoice] of [
          ["out out", tax],
          ["out", amount - tax],
        ]) {
          const { state } = play(`r${rate} ${amount} ${keys}`, rounding);
          expect(invoiceFigure(state)).toBe(
            shownNumber(state) === `${invoice}` ? null : `${invoice}`,
          );
        }
      },
    ),
  );
});

test("AC then ⌫ changes nothing, however often AC is pressed", () => {
  check(
    fc.property(
      anyKeys,
      fc.constantFrom("AC BS", "AC AC BS", "AC C AC BS"),
      anyKeys,
      (keys, slip, later) => {
        const before = play(keys);
        // An earlier clear or an E has a way back of its own, and any key ends a first C or MR.
        fc.pre(!before.state.undo && before.state.previous !== "c");
        fc.pre(before.state.tape !== null || before.state.entry !== null);
        const unslipped = playOn({ ...before, state: leaveKeypad(before.state) }, later);
        expect(playOn(playOn(before, slip), later)).toEqual(unslipped);
      },
    ),
    1000,
  );
});
