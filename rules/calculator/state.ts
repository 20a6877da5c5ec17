import type { DigitKey } from "../number/entry";
import type { TaxRate } from "../tax/tax";
import type { Fault } from "./evaluate";
import type { Tape } from "./tape";
import type { MemoryKey, Operator, Register, TaxKey, Token } from "./tokens";

export const OPERATOR_KEYS = { add: "+", subtract: "-", multiply: "*", divide: "/" } as const;
export type OperatorKey = keyof typeof OPERATOR_KEYS;

export function isOperatorKey(key: string): key is OperatorKey {
  return key in OPERATOR_KEYS;
}

/** The keys that close a formula. */
export type Closer = "equals" | MemoryKey;

export type CalculatorKey =
  | DigitKey
  | OperatorKey
  | TaxKey
  | Closer
  | Register
  | "point"
  | "percent"
  | "constant"
  | "ac"
  | "c"
  | "backspace";

/**
 * Only a `typed` entry can be edited. A `given` one was pasted or sent. A `total` was worked out
 * here, so M+ and M− do not apply the constant to it.
 */
export const ORIGINS = ["typed", "given", "total"] as const;

/** A number that is on the display but not yet on the tape. */
export interface Entry {
  /** A typed one is exactly what was typed: it is empty once cleared, and may start with a point. */
  text: string;
  origin: (typeof ORIGINS)[number];
  recalled?: Register;
}

export interface Constant {
  operator: Operator;
  operand: string;
}

/** The calculation in hand, which C clears. */
export interface Calculation {
  tape: Tape | null;
  entry: Entry | null;
  /** The keys that have closed the tape: at most one `=` and one of M+ and M−. None while open. */
  closers: readonly Closer[];
  /** Set while the display shows E. */
  fault: Fault | null;
  /** The tax key of the formula whose result this one carries on from. */
  carriedTax: TaxKey | null;
  /** Set once Constant has stored the pending operation. A new number then starts afresh. */
  madeConstant: boolean;
  /** Whether history holds a row for this tape, which carrying on or correcting then updates. */
  recorded: boolean;
}

/** An earlier calculation, as far as the display shows it. */
export interface Earlier {
  tokens: Token[];
  result: string;
  closers: readonly Closer[];
}

/** A remark on the latest key, shown until the next one. */
export const REMARKS = [
  "memory-cleared",
  "constant-released",
  "constant-needs-operation",
  "formula-full",
  "minutes-over-59",
  "result-too-large",
] as const;
export type Remark = (typeof REMARKS)[number];

/** The keys after which the next one acts differently. `rate` is the rate switch. */
export const PRIMERS = ["c", "mr", "rate"] as const;

export interface Calculator extends Calculation {
  rate: TaxRate;
  memory: string;
  grandTotal: string;
  /** How many results the grand total holds. */
  resultCount: number;
  constant: Constant | null;
  /** The latest calculations finished since AC, oldest first. */
  earlier: readonly Earlier[];
  previous: (typeof PRIMERS)[number] | null;
  remark: Remark | null;
  /** What ⌫ brings back: the state before a clearing, or before the key that caused an E. */
  undo: Calculator | null;
}

/** A finished calculation for history. */
export interface FinishedRow {
  tokens: Token[];
  result: string;
  closedBy?: MemoryKey;
  /** True when it takes the place of the row that this calculation wrote earlier. */
  updates: boolean;
}

export interface Step {
  state: Calculator;
  row?: FinishedRow;
}

export const NO_CALCULATION: Calculation = {
  tape: null,
  entry: null,
  closers: [],
  fault: null,
  carriedTax: null,
  madeConstant: false,
  recorded: false,
};

export function newCalculator(rate: TaxRate): Calculator {
  const registers = { memory: "0", grandTotal: "0", resultCount: 0, constant: null, earlier: [] };
  return { ...NO_CALCULATION, ...registers, rate, previous: null, remark: null, undo: null };
}

export function isClosed(state: Calculation): boolean {
  return state.closers.length > 0;
}

/** Shows E. `state` is the one before the key that failed. */
export function failed(state: Calculator, fault: Fault): Calculator {
  return { ...state, ...NO_CALCULATION, fault, undo: { ...state, undo: null } };
}
