import { type Rounding, ROUNDINGS } from "../number/rounding";
import { type TaxRate } from "../tax/tax";

/** One step of a formula, in the form that history stores. */
export interface Token {
  type: "num" | "op";
  value: string;
  /** Names a number that was recalled, not typed. */
  recalled?: Register;
}

/** The keys that recall a total. */
export const REGISTERS = ["gt", "mr"] as const;
export type Register = (typeof REGISTERS)[number];

export const MEMORY_KEYS = ["m-plus", "m-minus"] as const;
export type MemoryKey = (typeof MEMORY_KEYS)[number];

/** The most numbers and operations that one formula holds. */
export const MAX_TOKENS = 5000;

export const OPERATORS = ["+", "-", "*", "/"] as const;
export type Operator = (typeof OPERATORS)[number];

export const PERCENT = "%";

export const TAX_KEYS = ["tax-in", "tax-out"] as const;
export type TaxKey = (typeof TAX_KEYS)[number];

/** A tax step carries its own rate and rounding, so later settings never change a stored row. */
export interface TaxStep {
  key: TaxKey;
  rate: TaxRate;
  rounding: Rounding;
  /** `item` taxes the entry alone and leaves the sum open. */
  scope: "total" | "item";
  shows: "amount" | "tax";
}

export function num(value: string): Token {
  return { type: "num", value };
}

export function op(value: string): Token {
  return { type: "op", value };
}

export function isOperator(value: string): value is Operator {
  return (OPERATORS as readonly string[]).includes(value);
}

export function taxToken({ key, rate, rounding, scope, shows }: TaxStep): Token {
  return op([key, rate, rounding, scope, shows].join(":"));
}

const TAX_TOKEN = /^(tax-in|tax-out):(\d\d?):(\w+):(total|item):(amount|tax)$/;

export function readTaxStep(value: string): TaxStep | null {
  const [, key, rateText, roundingText, scope, shows] = TAX_TOKEN.exec(value) ?? [];
  const rate = Number(rateText);
  const rounding = ROUNDINGS.find((known) => known === roundingText);
  return rounding ? ({ key, rate, rounding, scope, shows } as TaxStep) : null;
}
