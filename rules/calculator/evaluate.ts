import { Decimal, fitDisplay, ZERO } from "../number/decimal";
import { addTax, removeTax, type TaxSplit } from "../tax/tax";
import {
  isOperator,
  type Operator,
  PERCENT,
  readTaxStep,
  type TaxStep,
  type Token,
} from "./tokens";

/** Why a formula has no result. `unreadable` arises only from a hand-made backup file. */
export const FAULTS = ["overflow", "divide-by-zero", "unreadable"] as const;
export type Fault = (typeof FAULTS)[number];

interface Operation {
  operator: Operator;
  operand: Decimal;
}

/** A formula read from left to right up to some token. */
export interface Chain {
  /** The number in hand: the latest operand, or the result of the latest step. */
  value: Decimal;
  /** The running total and the operator that waits to join it to `value`. */
  pending: { total: Decimal; operator: Operator } | null;
  /** The operation that `=` would repeat. */
  last: Operation | null;
  /** Set while the latest token is a tax step. */
  taxed: { step: TaxStep; split: TaxSplit } | null;
}

export const EMPTY_CHAIN: Chain = { value: ZERO, pending: null, last: null, taxed: null };

export function isFault(outcome: unknown): outcome is Fault {
  return typeof outcome === "string";
}

const METHODS = { "+": "plus", "-": "minus", "*": "times", "/": "div" } as const;

/** Applies the pending operator and keeps all 40 digits. */
function resolve(chain: Chain): Chain | Fault {
  if (!chain.pending) return chain;
  const { total, operator } = chain.pending;
  if (operator === "/" && chain.value.isZero()) return "divide-by-zero";
  const value = total[METHODS[operator]](chain.value);
  if (!fitDisplay(value)) return "overflow";
  return { ...EMPTY_CHAIN, value, last: { operator, operand: chain.value } };
}

/** Applies the pending operator and makes the result exactly the number shown. */
export function finish(chain: Chain): Chain | Fault {
  const resolved = resolve(chain);
  if (isFault(resolved)) return resolved;
  const value = fitDisplay(resolved.value);
  return value ? { ...resolved, value } : "overflow";
}

function feedOperator(chain: Chain, operator: Operator): Chain | Fault {
  const resolved = resolve(chain);
  if (isFault(resolved)) return resolved;
  return { ...resolved, pending: { total: resolved.value, operator }, taxed: null };
}

function feedPercent(chain: Chain): Chain | Fault {
  const { pending } = chain;
  const share = chain.value.div(100);
  const ofTotal = pending?.operator === "+" || pending?.operator === "-";
  const done = finish({ ...chain, value: ofTotal ? share.times(pending.total) : share });
  return isFault(done) ? done : { ...EMPTY_CHAIN, value: done.value };
}

/** True when `step` is the opposite key at the same rate, which gives back what was taxed. */
export function undoes(step: TaxStep, earlier: TaxStep): boolean {
  return step.key !== earlier.key && step.rate === earlier.rate;
}

function feedTax(chain: Chain, step: TaxStep): Chain | Fault {
  const base = step.scope === "item" ? chain : finish(chain);
  if (isFault(base)) return base;
  const { taxed } = base;
  const split =
    taxed?.step.shows === "amount" && undoes(step, taxed.step)
      ? taxed.split
      : (step.key === "tax-in" ? addTax : removeTax)(base.value, step.rate, step.rounding);
  const amount = step.key === "tax-in" ? split.inclusive : split.preTax;
  const value = fitDisplay(step.shows === "tax" ? split.tax : amount);
  if (!value) return "overflow";
  return { value, pending: base.pending, last: null, taxed: { step, split } };
}

/** The one evaluator: the keypad feeds it key by key, and history feeds it whole rows. */
export function feed(chain: Chain, { type, value }: Token): Chain | Fault {
  if (type === "num") return { ...chain, value: new Decimal(value), taxed: null };
  if (isOperator(value)) return feedOperator(chain, value);
  if (value === PERCENT) return feedPercent(chain);
  const step = readTaxStep(value);
  return step ? feedTax(chain, step) : "unreadable";
}

export function isDecimalText(text: string): boolean {
  return /^-?\d+(\.\d+)?$/.test(text);
}

/** Numbers stand first and after each operator, and nowhere else. */
export function isWellFormed(tokens: readonly Token[]): boolean {
  let wantsNumber = true;
  for (const { type, value } of tokens) {
    if (wantsNumber ? type !== "num" || !isDecimalText(value) : type !== "op") return false;
    wantsNumber = type === "op" && isOperator(value);
  }
  return !wantsNumber;
}

export function feedAll(start: Chain, tokens: readonly Token[]): Chain | Fault {
  let chain = start;
  for (const token of tokens) {
    const next = feed(chain, token);
    if (isFault(next)) return next;
    chain = next;
  }
  return chain;
}

/** A whole formula, finished. */
export function evaluateChain(tokens: readonly Token[]): Chain | Fault {
  const chain = isWellFormed(tokens) ? feedAll(EMPTY_CHAIN, tokens) : "unreadable";
  return isFault(chain) ? chain : finish(chain);
}

export function evaluate(tokens: readonly Token[]): Decimal | Fault {
  const chain = evaluateChain(tokens);
  return isFault(chain) ? chain : chain.value;
}
