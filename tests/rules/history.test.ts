import { calculatorMode, recalculate, resultText } from "@/rules/history";

import { historyItem, tokens } from "../support/records";

test.each([
  ["calc", "1000 * 1.1", { 0: "２，０００" }, "2,200"],
  ["calc", "300 + 15 %", { 2: "10" }, "330"],
  ["tax", "1000 tax-in:8:down:total:amount", { 0: "198" }, "213"],
  ["tax", "1000 tax-out:10:down:total:amount tax-in:10:down:total:amount", { 0: "7100" }, "7,100"],
  ["tax", "1000 tax-in:10:up:total:amount + 500 tax-in:8:up:item:amount", { 3: "101" }, "1,210"],
  ["time", "8:45 + 7:30", { 2: "-900" }, "-0:15"],
  ["calc", "8 / 2", { 2: "0" }, "divide-by-zero"],
  ["calc", "8 * 2", { 0: "999999999999" }, "overflow"],
  ["calc", "8 * 2", { 0: "1,98" }, "misplaced-comma"],
  ["calc", "8 * 2", { 0: "" }, "missing"],
  ["time", "8:45 + 7:30", { 0: "875" }, "minutes-over-59"],
  ["calc", "8 ^ 2", { 0: "9" }, "unreadable"],
])("a %s row %s edited with %j gives %s", (mode, formula, edits, expected) => {
  const { value, fault, problems } = recalculate(
    historyItem(1, { mode, tokens: tokens(formula) }),
    edits,
  );
  expect(value ? resultText(mode, value.result) : (fault ?? Object.values(problems)[0])).toBe(
    expected,
  );
});

test("a row with a tax step is a tax row", () => {
  expect(calculatorMode(tokens("1 + 2"))).toBe("calc");
  expect(calculatorMode(tokens("1 tax-in:8:up:total:tax + 2"))).toBe("tax");
});
