import * as fc from "fast-check";

import { Decimal } from "@/rules/number/decimal";
import { ROUNDINGS } from "@/rules/number/rounding";
import { amountOf, BLANK_AMOUNT, editAmount, entryOf, priceText } from "@/rules/tax/amountEntry";
import { readExtraRate, withExtraRate } from "@/rules/tax/extraRate";
import { listLines, withLinesBack } from "@/rules/tax/lines";
import { addTax, invoiceTax, removeTax } from "@/rules/tax/tax";
import { MAX_TAX_LINES, totalTaxLines } from "@/rules/tax/totals";

import { combine, roundWhole } from "../support/fractions";
import { keysOf } from "../support/keys";
import { check } from "../support/property";
import { range, taxLine } from "../support/records";

const MAX_YEN = 999_999_999_999;

const line = (amount, rate, inclusive = false) => taxLine("", { amount, rate, inclusive });
const figures = ({ preTax, tax, inclusive }) => `${preTax} ${tax} ${inclusive}`;

/** Pre-tax, tax and inclusive for each rate, then for the grand total. */
const rows = ({ byRate, grand }) => [
  ...byRate.map((row) => `${row.rate}%: ${figures(row)}`),
  figures(grand),
];

function table(lines, rounding = "nearest", extraRate = null) {
  const { perLine, invoice } = totalTaxLines(lines, rounding, extraRate);
  return { perLine: rows(perLine), invoice: invoice && rows(invoice) };
}

describe("totals", () => {
  test("each rate is totalled apart, and an invoice that agrees is not shown", () => {
    expect(table([line(1000, 8), line(2000, 10)])).toEqual({
      perLine: ["8%: 1000 80 1080", "10%: 2000 200 2200", "3000 280 3280"],
      invoice: null,
    });
  });

  test.each(ROUNDINGS)("an inclusive total stays as entered, by both methods (%s)", (rounding) => {
    const { perLine, invoice } = totalTaxLines([line(70000, 10, true)], rounding, null);
    expect([perLine.grand.inclusive, (invoice ?? perLine).grand.inclusive]).toEqual([70000, 70000]);
  });

  test("rounding once gives the invoice's tax and its total to pay", () => {
    expect(table(Array(10).fill(line(198, 8)), "down")).toEqual({
      perLine: ["8%: 1980 150 2130", "10%: 0 0 0", "1980 150 2130"],
      invoice: ["8%: 1980 158 2138", "1980 158 2138"],
    });
  });

  test("an invoice rounds the tax of an inclusive amount, not its pre-tax part", () => {
    const { perLine, invoice } = table([line(30000, 10, true)], "down");
    expect([perLine[1], invoice[0]]).toEqual(["10%: 27272 2728 30000", "10%: 27273 2727 30000"]);
  });

  test("fractions that add up to a whole yen are not rounded down past it", () => {
    const { invoice } = table(Array(11).fill(line(100, 10, true)), "down");
    expect(invoice[0]).toBe("10%: 1000 100 1100");
  });

  test("with both bases at one rate, only the exclusive lines' tax adds to the total", () => {
    const lines = [line(105, 10), line(105, 10), line(1000, 10, true)];
    expect(table(lines, "down").invoice[0]).toBe("10%: 1120 111 1231");
  });

  test("the invoice shows when two rates' differences cancel in the grand total", () => {
    const { perLine, invoice } = table([line(5, 8), line(5, 8), line(5, 10), line(5, 10)]);
    expect(perLine).toEqual(["8%: 10 0 10", "10%: 10 2 12", "20 2 22"]);
    expect(invoice).toEqual(["8%: 10 1 11", "10%: 10 1 11", "20 2 22"]);
  });

  test("a discount lowers the tax", () => {
    expect(table([line(1000, 10), line(-100, 10)]).perLine[1]).toBe("10%: 900 90 990");
  });

  test("the extra rate has a row before it has a line", () => {
    expect(table([], "nearest", 0).perLine[0]).toBe("0%: 0 0 0");
  });

  test.each([1, null, 5])("lines at 1%% count whether the extra rate is %s", (extraRate) => {
    const { perLine } = table([line(2000, 1), line(500, 8), line(300, 10)], "nearest", extraRate);
    expect([perLine[0], perLine.at(-1)]).toEqual(["1%: 2000 20 2020", "2800 90 2890"]);
  });
});

describe.each(ROUNDINGS)("against exact fractions, rounding %s", (rounding) => {
  const total = (values) => values.reduce((sum, value) => sum + value, 0n);
  const roundSum = (fractions) =>
    roundWhole(
      fractions.reduce((sum, next) => combine(sum, "+", next), [0n, 1n]),
      rounding,
    );
  const exactTax = ({ amount, rate, inclusive }) => [
    BigInt(amount) * BigInt(rate),
    BigInt(inclusive ? 100 + rate : 100),
  ];
  const lineTax = (item) =>
    item.inclusive
      ? BigInt(item.amount) - roundSum([[BigInt(item.amount) * 100n, BigInt(100 + item.rate)]])
      : roundSum([exactTax(item)]);
  const split = (paid, tax) => figures({ preTax: paid - tax, tax, inclusive: paid });

  function expectExact(lines) {
    const entered = total(lines.map(({ amount }) => BigInt(amount)));
    const exclusive = lines.filter((item) => !item.inclusive);
    const { perLine, invoice } = totalTaxLines(lines, rounding, null);
    expect([figures(perLine.grand), figures((invoice ?? perLine).grand)]).toEqual([
      split(entered + total(exclusive.map(lineTax)), total(lines.map(lineTax))),
      split(entered + roundSum(exclusive.map(exactTax)), roundSum(lines.map(exactTax))),
    ]);
  }

  const amount = fc.oneof(
    fc.integer({ min: -300, max: 3000 }),
    fc.integer({ min: -MAX_YEN, max: MAX_YEN }),
  );

  test("both methods are exact on mixed receipts at every rate from 0 to 99", () => {
    const receipt = fc.array(fc.tuple(amount, fc.boolean()), { minLength: 1, maxLength: 8 });
    check(
      fc.property(receipt, (items) => {
        for (const rate of range(100))
          expectExact(items.map(([yen, inclusive]) => line(yen, rate, inclusive)));
      }),
      30,
    );
  });

  test("one amount's invoice tax is exact for every remainder at every rate from 0 to 99", () => {
    const zero = new Decimal(0);
    const wrong = range(100).flatMap((rate) =>
      range(200, -100).filter((yen) => {
        const found = [
          invoiceTax(new Decimal(yen), zero, rate, rounding),
          invoiceTax(zero, new Decimal(yen), rate, rounding),
        ];
        const exact = [false, true].map((basis) => roundSum([exactTax(line(yen, rate, basis))]));
        return `${found.map((tax) => tax.toFixed())}` !== `${exact}`;
      }),
    );
    expect(wrong).toEqual([]);
  });

  test("a full receipt of the largest amounts loses no yen", () => {
    expectExact(range(MAX_TAX_LINES).map((n) => line(MAX_YEN - n, 99, n % 100 === 0)));
  });

  test("a line is taxed as the calculator's tax keys tax it", () => {
    check(
      fc.property(amount, fc.nat(99), fc.boolean(), (yen, rate, inclusive) => {
        const byKey = (inclusive ? removeTax : addTax)(new Decimal(yen), rate, rounding);
        const { grand } = totalTaxLines([line(yen, rate, inclusive)], rounding, null).perLine;
        expect(figures(grand)).toBe(figures(byKey));
      }),
    );
  });
});

describe("typing an amount", () => {
  const typed = (keys, from = BLANK_AMOUNT) => keysOf(keys).reduce(editAmount, from);

  test.each([
    ["00 is two zeros", "12 00", { amount: 1200 }],
    ["± may come first", "+/- 5 00", { amount: -500 }],
    ["± twice is no discount", "5 +/- +/-", { amount: 5 }],
    ["erasing past the digits drops the sign", "+/- 5 BS BS 3", { amount: 3 }],
    ["C clears price, sign and quantity", "+/- 5 * 2 C", "empty"],
    ["a 13th digit is ignored", "1234567890123", { amount: 123456789012 }],
    ["× makes one line with its quantity", "98 * 3", { amount: 294, quantity: 3 }],
    ["± after the quantity makes a discount", "50 * 2 +/-", { amount: -100, quantity: 2 }],
    ["× with no quantity is the price", "98 *", { amount: 98 }],
    ["× twice counts once", "98 * * 3", { amount: 294, quantity: 3 }],
    ["a second × carries on from the product", "98 * 3 * 2", { amount: 588, quantity: 2 }],
    ["× before a price is ignored", "* 98", { amount: 98 }],
    ["⌫ erases the quantity, then the ×", "98 * 3 BS BS 0", { amount: 980 }],
    ["a quantity of 0 makes no line", "98 * 0", "empty"],
    ["a product may have 12 digits", "333333333333 * 3", { amount: MAX_YEN, quantity: 3 }],
    ["a product past 12 digits is refused", "1000000 * 1000000", "too-large"],
  ])("%s", (_rule, keys, amount) => {
    expect(amountOf(typed(keys))).toEqual(amount);
  });

  test("a minus stands alone until its digits follow", () => {
    expect([priceText(typed("+/-")), priceText(typed("+/- 5"))]).toEqual(["-", "-5"]);
  });

  test.each([
    ["a digit types over it", { amount: 294, quantity: 3 }, "150", { amount: 150 }],
    ["⌫ edits it", { amount: 1980 }, "BS 5", { amount: 1985 }],
    [
      "× asks for a new quantity",
      { amount: 294, quantity: 3 },
      "* 4",
      { amount: 392, quantity: 4 },
    ],
    ["± alone turns its sign", { amount: -100 }, "+/-", { amount: 100 }],
    ["digits keep a discount a discount", { amount: -100 }, "150", { amount: -150 }],
    ["± and digits make a charge a discount", { amount: 100 }, "+/- 150", { amount: -150 }],
    [
      "a quantity that does not divide it is dropped",
      { amount: 100, quantity: 3 },
      "+/-",
      { amount: -100 },
    ],
  ])("on a stored line, %s", (_rule, stored, keys, amount) => {
    expect(amountOf(typed(keys, entryOf(stored)))).toEqual(amount);
  });
});

describe("lists", () => {
  test("lines keep their place in the receipt, and other rates share one list", () => {
    const lines = [10, 8, 1, 10, 15].map((rate) => line(100, rate));
    expect(listLines(lines, null)).toEqual([
      { rates: [1, 15], places: [2, 4] },
      { rates: [8], places: [1] },
      { rates: [10], places: [0, 3] },
    ]);
  });

  test("removed lines go back to their place once, and later lines stay", () => {
    const [a, b, c, d] = ["a", "b", "c", "d"].map((id) => taxLine(id));
    expect(withLinesBack([a, c, d], [b], 1)).toEqual([a, b, c, d]);
    expect(withLinesBack([b, c], [a, b], 0)).toEqual([a, b, c]);
  });
});

describe("the extra rate", () => {
  test.each([
    ["0", 0],
    ["99", 99],
    [" １２％ ", 12],
    ["01", 1],
    ["", null],
    ["8", "always-offered"],
    ["10%", "always-offered"],
    ...["100", "-1", "1.5", "abc", "1,5"].map((text) => [text, "not-a-rate"]),
  ])("%j reads as %j", (text, rate) => {
    expect(readExtraRate(text)).toBe(rate);
  });

  test.each([
    ["stays while it is offered", 8, 1, 8],
    ["stays on an extra rate of 0", 0, 0, 0],
    ["returns to 10% when the extra rate is emptied", 1, null, 10],
    ["returns to 10% when the extra rate changes", 1, 5, 10],
  ])("the default %s", (_rule, before, extraRate, defaultRate) => {
    expect(withExtraRate(before, extraRate)).toEqual({ defaultRate, extraRate });
  });
});
