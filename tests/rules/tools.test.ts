import { convert, readSlope } from "@/rules/conversion";
import { BLANK_MARGIN_FORM, editMargin, solveMargin, switchMarginMode } from "@/rules/margin";
import { Decimal, plain } from "@/rules/number/decimal";

/** Plays `field=text` edits and `mode` switches. */
function play(script) {
  return script.split(" ").reduce((held, step) => {
    const [field, text] = step.split("=");
    return text === undefined ? switchMarginMode(held, field) : editMargin(held, field, text);
  }, BLANK_MARGIN_FORM);
}

function margin(script, rounding = "nearest") {
  const { answer, problems } = solveMargin(play(script), rounding);
  if (!answer) return Object.entries(problems).flat().join(" ");
  return `${answer.field}=${plain(answer.value)}`;
}

test.each([
  ["cost=1000 percent=30", "price=1429"],
  ["cost=1000 price=1429", "percent=30.02"],
  ["price=2000 percent=25", "cost=1500"],
  ["ratio cost=800 percent=65", "price=1231"],
  ["ratio cost=800 price=1231", "percent=64.99"],
  ["cost=1200 price=1000", "percent=-20"],
  ["cost=1200 percent=-20", "price=1000"],
  ["price=2000 percent=25 cost=1200", "price=1600"],
  ["cost=1000 price=1500 cost= percent=30", "cost=1050"],
  ["cost=1000 percent=30 price=2000 cost=500", "percent=75"],
  ["cost=1000 percent=30 percent= price=2000", "percent=50"],
  ["cost=1000 percent=30 ratio", "price=1429"],
  ["cost=1000 percent=100", "percent margin-too-high"],
  ["ratio cost=1000 percent=0", "percent zero"],
  ["cost=1000 price=0", "price zero"],
  ["cost=-1 price=5", "cost negative"],
  ["cost=999999999999 percent=50", "price result-too-large"],
])("Margin: %s gives %s", (script, expected) => {
  expect(margin(script)).toBe(expected);
});

test("a typed cost is never overwritten: a new price gives the margin, a new margin the price", () => {
  expect(margin("cost=1000 percent=30 price=1500")).toBe("percent=33.33");
  expect(margin("cost=1000 percent=30 price=1500 percent=50")).toBe("price=2000");
  expect(margin("cost=1000 percent=30 price=2000 price= percent=40")).toBe("price=1667");
});

test("a figure that was replaced by a worked-out one never comes back", () => {
  expect(play("cost=1000 percent=30 price=2000 price=").texts).toEqual({
    cost: "1000",
    price: "",
    percent: "",
  });
  expect(margin("price=2000 percent=25 cost=1200 cost= percent=40")).toBe("");
});

test("margin and cost ratio add up to 100, and are the same in either mode", () => {
  const percents = (script) => {
    const { value, otherPercent } = solveMargin(play(script), "nearest").answer;
    return [value, otherPercent].map(plain);
  };
  expect(percents("cost=799 price=800")).toEqual(["0.13", "99.87"]);
  expect(percents("ratio cost=799 price=800")).toEqual(["99.87", "0.13"]);
  expect(percents("cost=100001 price=100000")).toEqual(["0", "100"]);
  expect(percents("cost=1000 percent=30.125")).toEqual(["1431", "69.875"]);
});

test("Margin rounds money by the setting", () => {
  expect(margin("cost=1000 percent=30", "down")).toBe("price=1428");
  expect(margin("cost=700 percent=30", "down")).toBe("price=1000");
  expect(margin("price=999 percent=33", "up")).toBe("cost=670");
});

test.each([
  ["1", "tatami", "m2", "1.62"],
  ["100", "m2", "tsubo", "30.25"],
  ["40", "tsubo", "m2", "132.23"],
  ["1", "cm", "inch", "0.3937"],
  ["1", "shaku", "cm", "30.3"],
  ["1", "mile", "yard", "1,760"],
  ["1", "yard", "foot", "3"],
  ["1", "cm", "mile", "0.000006214"],
  ["0", "m", "cm", "0"],
  ["999999999999", "mile", "cm", "result-too-large"],
])("%s %s in %s is %s", (quantity, from, to, expected) => {
  const result = convert(new Decimal(quantity), from, to);
  expect(result.value ?? result.problem).toBe(expected);
});

test.each([
  ["1", "10", { sun: "1", oneIn: "10", percent: "10", degrees: "5.71" }],
  ["4", "10", { sun: "4", oneIn: "2.5", percent: "40", degrees: "21.80" }],
  ["0", "10", { sun: "0", oneIn: null, percent: "0", degrees: "0.00" }],
  ["1", "0", { run: "zero" }],
])("a rise of %s over %s", (rise, run, expected) => {
  const { value, problems } = readSlope({ rise, run });
  expect(value ?? problems).toEqual(expected);
});
