import { notNegative, positive, readNumber } from "./input/number";
import { accept, andThen, type Problems, type Reading, refuse } from "./input/reading";
import { Decimal, fitDisplay, plain } from "./number/decimal";
import { type Rounding, roundToYen } from "./number/rounding";

export const MARGIN_FIELDS = ["cost", "price", "percent"] as const;
export type MarginField = (typeof MARGIN_FIELDS)[number];

/** What the percent field holds. The two always add up to 100. */
export const MARGIN_MODES = ["margin", "ratio"] as const;
export type MarginMode = (typeof MARGIN_MODES)[number];

export interface MarginForm {
  mode: MarginMode;
  texts: Record<MarginField, string>;
  /** The fields that the user gave, two at most and latest last. The others are empty. */
  edited: MarginField[];
}

export const BLANK_MARGIN_FORM: MarginForm = {
  mode: "margin",
  texts: { cost: "", price: "", percent: "" },
  edited: [],
};

const HUNDRED = new Decimal(100);

/** A margin as a cost ratio, or a cost ratio as a margin. */
function complement(percent: Decimal): Decimal {
  return HUNDRED.minus(percent);
}

/**
 * One other field stays beside the edited one: a typed cost, or else the one edited last. The text
 * of the third is forgotten, so that nothing unseen can come back.
 */
export function editMargin(form: MarginForm, field: MarginField, text: string): MarginForm {
  const others = form.edited.filter((other) => other !== field && form.texts[other].trim());
  const kept = others.includes("cost") ? "cost" : others.at(-1);
  const texts = { ...BLANK_MARGIN_FORM.texts, [field]: text };
  if (!kept) return { ...form, texts, edited: [field] };
  return { ...form, texts: { ...texts, [kept]: form.texts[kept] }, edited: [kept, field] };
}

/** A typed percentage is restated, so that the switch changes no price. */
export function switchMarginMode(form: MarginForm, mode: MarginMode): MarginForm {
  const typed = readNumber(form.texts.percent, "percent");
  if (mode === form.mode || !typed.ok) return { ...form, mode };
  return { ...form, mode, texts: { ...form.texts, percent: plain(complement(typed.value)) } };
}

export interface MarginAnswer {
  /** The field that the other two give. */
  field: MarginField;
  value: Decimal;
  profit: Decimal;
  /** The percentage that the third field does not show. */
  otherPercent: Decimal;
}

export interface MarginSolution {
  answer: MarginAnswer | null;
  problems: Problems<MarginField>;
}

function readInputs({ mode, texts }: MarginForm): Record<MarginField, Reading<Decimal>> {
  return {
    cost: andThen(readNumber(texts.cost, "amount"), notNegative),
    price: andThen(readNumber(texts.price, "amount"), positive),
    percent: andThen(readNumber(texts.percent, "percent"), (percent) => {
      if (mode === "ratio") return positive(percent);
      return percent.lt(HUNDRED) ? accept(percent) : refuse("margin-too-high");
    }),
  };
}

type Figures = Record<MarginField, Decimal>;

/** All three figures from the two that can be read. */
function complete(
  { cost, price, percent }: Partial<Figures>,
  mode: MarginMode,
  rounding: Rounding,
): Figures | null {
  const ratio = percent && (mode === "ratio" ? percent : complement(percent));
  if (cost && price) {
    // The margin is what gets rounded in either mode, so the two add up to 100.
    const margin = price.minus(cost).times(HUNDRED).div(price).toDecimalPlaces(2);
    return { cost, price, percent: mode === "margin" ? margin : complement(margin) };
  }
  if (cost && ratio) {
    return { cost, percent, price: roundToYen(cost.times(HUNDRED).div(ratio), rounding) };
  }
  if (price && ratio) {
    return { price, percent, cost: roundToYen(price.times(ratio).div(HUNDRED), rounding) };
  }
  return null;
}

export function solveMargin(form: MarginForm, rounding: Rounding): MarginSolution {
  const readings = readInputs(form);
  const given: Partial<Figures> = {};
  const problems: Problems<MarginField> = {};
  for (const field of form.edited) {
    const reading = readings[field];
    if (reading.ok) given[field] = reading.value;
    else problems[field] = reading.problem;
  }
  const figures = complete(given, form.mode, rounding);
  const worked = MARGIN_FIELDS.find((field) => !given[field]);
  if (!figures || !worked) return { answer: null, problems };

  const value = fitDisplay(figures[worked]);
  if (!value) return { answer: null, problems: { [worked]: "result-too-large" } };
  const shown: Figures = { ...figures, [worked]: value };
  const { cost, price, percent } = shown;
  const profit = price.minus(cost);
  return { answer: { field: worked, value, profit, otherPercent: complement(percent) }, problems };
}
