import { receive } from "@/rules/calculator/amend";
import { AMOUNTS } from "@/rules/calculator/notation";
import {
  asRow,
  formulaOfRow,
  notationOf,
  otherTaxFigure,
  resultText,
  resultToSend,
  workOut,
} from "@/rules/history";

import { play, playOn } from "../support/calculator";
import { tokens } from "../support/records";

test.each([
  ["calc", "2000 * 1.1", "2,200"],
  ["calc", "300 + 10 %", "330"],
  ["tax", "198 tax-in:8:down:total:amount", "213"],
  ["tax", "2000 tax-in:1:down:total:amount", "2,020"],
  ["tax", "7100 tax-out:10:down:total:amount tax-in:10:down:total:amount", "7,100"],
  ["tax", "1000 tax-in:10:up:total:amount + 101 tax-in:8:up:item:amount", "1,210"],
  ["time", "8:45 + -9:00", "−0:15"],
  ["time", "999999:59 + 0:01", "overflow"],
  ["time", "8:45 + 875", "unreadable"],
  ["calc", "8 / 0", "divide-by-zero"],
  ["calc", "999999999999 * 2", "overflow"],
  ["calc", "8 ^ 2", "unreadable"],
])("a %s row %s works out as %s", (mode, formula, expected) => {
  const row = workOut(formulaOfRow({ mode, tokens: tokens(formula) }), notationOf(mode));
  expect(typeof row === "string" ? row : resultText(row.mode, row.result)).toBe(expected);
});

test("a row with a tax step is a tax row", () => {
  expect(asRow(tokens("1 + 2"), "3", AMOUNTS).mode).toBe("calc");
  expect(asRow(tokens("1 tax-in:8:up:total:tax + 2"), "3", AMOUNTS).mode).toBe("tax");
});

test.each([
  ["980 * 3 tax-in:10:nearest:total:amount", { name: "tax", value: "294" }],
  ["980 * 3 tax-in:10:nearest:total:tax", { name: "tax-in", value: "3234" }],
  ["1000 tax-in:10:up:total:amount + 101 tax-in:8:up:item:amount", null],
  ["980 * 3", null],
])("the row %s shows %j with its result", (formula, figure) => {
  expect(otherTaxFigure({ tokens: tokens(formula) })).toEqual(figure);
});

test("a time is sent as exact hours: 45:20 × 1,200 is 54,400", () => {
  const state = receive(play("1200 *").state, resultToSend({ mode: "time", result: "45.33" }));
  expect([playOn({ state }, []).display, playOn({ state }, "=").display]).toEqual([
    "45.3333333333",
    "54,400",
  ]);
});
