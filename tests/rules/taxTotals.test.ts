import { plain } from "@/rules/number/decimal";
import { amountText, amountValue, BLANK_AMOUNT, editAmount } from "@/rules/tax/amountEntry";
import { totalTaxLines } from "@/rules/tax/totals";

import { keysOf } from "../support/keys";

const line = (amount, rate, inclusive = false) => ({ id: "", amount, rate, inclusive });

/** Pre-tax, tax, inclusive and invoice figure for 8%, 10% and the grand total. */
function table(lines, rounding = "nearest") {
  const { byRate, grand } = totalTaxLines(lines, rounding);
  return [...byRate, grand].map((row) =>
    [row.preTax, row.tax, row.inclusive, row.invoiceTax].filter(Boolean).map(plain).join(" "),
  );
}

test("each rate is totalled apart", () => {
  expect(table([line(1000, 8), line(2000, 10)])).toEqual([
    "1000 80 1080",
    "2000 200 2200",
    "3000 280 3280",
  ]);
});

test.each(["down", "nearest", "up"])("an inclusive total stays as entered (%s)", (rounding) => {
  expect(plain(totalTaxLines([line(70000, 10, true)], rounding).grand.inclusive)).toBe("70000");
});

test("the invoice figure appears where rounding once gives another tax", () => {
  expect(table(Array(10).fill(line(198, 8)), "down")[0]).toBe("1980 150 2130 158");
  expect(table([line(30000, 10, true)], "down")[1]).toBe("27272 2728 30000 2727");
});

test("the invoice figure is exact when the lines' fractions add up to a whole yen", () => {
  expect(table(Array(11).fill(line(100, 10, true)), "down")[1]).toBe("990 110 1100 100");
  expect(table([...Array(11).fill(line(100, 10, true)), line(5, 10)])[1]).toBe("1006 100 1106 101");
});

test("a discount lowers the tax", () => {
  expect(table([line(1000, 10), line(-100, 10)])[1]).toBe("900 90 990");
});

test.each([
  ["12 00", "1200", 1200],
  ["+/-", "-", null],
  ["+/- 5 00", "-500", -500],
  ["5 +/- +/-", "5", 5],
  ["+/- 5 BS BS 3", "3", 3],
  ["+/- 5 C", "0", null],
  ["1234567890123", "123456789012", 123456789012],
])("typing %s", (keys, text, value) => {
  const entry = keysOf(keys).reduce(editAmount, BLANK_AMOUNT);
  expect([amountText(entry), amountValue(entry)]).toEqual([text, value]);
});
