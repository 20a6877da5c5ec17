import { notNegative, positive, readNumber } from "./input/number";
import {
  accept,
  andThen,
  type FormReading,
  type Reading,
  readFields,
  refuse,
} from "./input/reading";
import { Decimal, fitDisplay } from "./number/decimal";
import { formatNumber } from "./number/format";

/** Each unit in square metres or metres, as an exact fraction. */
const SIZES = {
  tsubo: [400, 121],
  tatami: [162, 100],
  m2: [1, 1],
  shaku: [10, 33],
  cm: [1, 100],
  m: [1, 1],
  yard: [9144, 10_000],
  foot: [3048, 10_000],
  inch: [254, 10_000],
  mile: [1_609_344, 1000],
} as const;

export type Unit = keyof typeof SIZES;

export const UNITS = {
  area: ["tsubo", "tatami", "m2"],
  length: ["shaku", "cm", "m", "yard", "foot", "inch", "mile"],
} as const satisfies Record<string, readonly Unit[]>;

export type Dimension = keyof typeof UNITS;

/** 2 places, or 4 significant digits below 1. */
function measure(value: Decimal): string {
  return formatNumber(value.lt(1) ? value.toSignificantDigits(4) : value.toDecimalPlaces(2));
}

export function readQuantity(text: string): Reading<Decimal> {
  return andThen(readNumber(text, "plain"), notNegative);
}

export function convert(quantity: Decimal, from: Unit, to: Unit): Reading<string> {
  const [fromTop, fromBottom] = SIZES[from];
  const [toTop, toBottom] = SIZES[to];
  const value = quantity.times(fromTop * toBottom).div(fromBottom * toTop);
  return fitDisplay(value) ? accept(measure(value)) : refuse("result-too-large");
}

export type SlopeField = "rise" | "run";

export interface Slope {
  sun: string;
  /** The n of 1/n. Level ground has none. */
  oneIn: string | null;
  percent: string;
  degrees: string;
}

export function readSlope(texts: Record<SlopeField, string>): FormReading<Slope, SlopeField> {
  const { value, problems } = readFields<Record<SlopeField, Decimal>>({
    rise: readQuantity(texts.rise),
    run: andThen(readQuantity(texts.run), positive),
  });
  if (!value) return { value, problems };
  const { rise, run } = value;
  const gradient = rise.div(run);
  const slope = {
    sun: measure(gradient.times(10)),
    oneIn: rise.isZero() ? null : measure(run.div(rise)),
    percent: measure(gradient.times(100)),
    // An angle is irrational, so the double's 15 digits lose nothing that 2 places could show.
    degrees: new Decimal((Math.atan(gradient.toNumber()) * 180) / Math.PI).toFixed(2),
  };
  return { value: slope, problems };
}
