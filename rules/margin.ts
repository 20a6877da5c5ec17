import { notNegative, positive, readNumber } from "./input/number";
import { accept, andThen, type Problems, type Reading, readFields, refuse } from "./input/reading";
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
  /** The fields that the user has edited, latest last. */
  edited: MarginField[];
}

export const BLANK_MARGIN_FORM: MarginForm = {
  mode: "margin",
  texts: { cost: "", price: "", percent: "" },
  edited: [],
};

const HUNDRED = new Decimal(100);

/** An emptied field stops counting as an input once the user moves on to another. */
export function editMargin(form: MarginForm, field: MarginField, text: string): MarginForm {
  const others = form.edited.filter((other) => other !== field && form.texts[other].trim());
  return { ...form, texts: { ...form.texts, [field]: text }, edited: [...others, field] };
}

/** A typed percentage is restated, so that the switch changes no price. */
export function switchMarginMode(form: MarginForm, mode: MarginMode): MarginForm {
  const typed = readNumber(form.texts.percent, "percent");
  if (mode === form.mode || !typed.ok) return { ...form, mode };
  return { ...form, mode, texts: { ...form.texts, percent: plain(HUNDRED.minus(typed.value)) } };
}

export interface MarginAnswer {
  /** The value of the worked-out field. */
  value: Decimal;
  profit: Decimal;
  /** The percentage that the third field does not show. */
  otherPercent: Decimal;
}

export interface MarginSolution {
  /** The field that the other two give, once there are two. */
  worked: MarginField | null;
  answer: MarginAnswer | null;
  problems: Problems<MarginField>;
}

/** The percent field as a cost ratio, whichever mode it is in. */
function readRatio({ mode, texts }: MarginForm): Reading<Decimal> {
  return andThen(readNumber(texts.percent, "percent"), (percent) => {
    if (mode === "ratio") return positive(percent);
    return percent.lt(HUNDRED) ? accept(HUNDRED.minus(percent)) : refuse("margin-too-high");
  });
}

type Figures = Record<MarginField, Decimal>;

function complete(
  { cost, price, percent }: Figures,
  worked: MarginField,
  rounding: Rounding,
): Figures {
  if (worked === "percent") return { cost, price, percent: cost.times(HUNDRED).div(price) };
  return worked === "price"
    ? { cost, percent, price: roundToYen(cost.times(HUNDRED).div(percent), rounding) }
    : { price, percent, cost: roundToYen(price.times(percent).div(HUNDRED), rounding) };
}

export function solveMargin(form: MarginForm, rounding: Rounding): MarginSolution {
  const inputs = form.edited.slice(-2);
  const worked = inputs.length < 2 ? undefined : MARGIN_FIELDS.find((f) => !inputs.includes(f));
  const { value: given, problems } = readFields<Figures>({
    cost: andThen(readNumber(form.texts.cost, "amount"), notNegative),
    price: andThen(readNumber(form.texts.price, "amount"), positive),
    percent: readRatio(form),
    // The worked-out field's old text takes no part.
    ...(worked && { [worked]: accept(HUNDRED) }),
  });
  if (!worked || !given) return { worked: worked ?? null, answer: null, problems };

  const { cost, price, percent: ratio } = complete(given, worked, rounding);
  const percents = [HUNDRED.minus(ratio), ratio].map((percent) => percent.toDecimalPlaces(2));
  const [percent, otherPercent] = (form.mode === "margin" ? percents : percents.reverse()) as [
    Decimal,
    Decimal,
  ];
  const value = fitDisplay({ cost, price, percent }[worked]);
  if (!value) return { worked, answer: null, problems: { [worked]: "result-too-large" } };
  return { worked, answer: { value, profit: price.minus(cost), otherPercent }, problems };
}
