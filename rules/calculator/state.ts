import { type Decimal, ZERO } from "../number/decimal";
import type { DigitKey } from "../number/entry";
import type { TaxRate } from "../tax/tax";
import type { Fault, Operation } from "./evaluate";
import type { Tape } from "./tape";
import type { TaxKey, Token } from "./tokens";

export const OPERATOR_KEYS = { add: "+", subtract: "-", multiply: "*", divide: "/" } as const;
export type OperatorKey = keyof typeof OPERATOR_KEYS;

export type CalculatorKey =
  | DigitKey
  | OperatorKey
  | TaxKey
  | "point"
  | "equals"
  | "percent"
  | "gt"
  | "constant"
  | "m-plus"
  | "m-minus"
  | "mr"
  | "ac"
  | "c"
  | "backspace";

/** A number that is on the display but not yet on the tape. */
export interface Entry {
  text: string;
  /** Only a `typed` entry can be edited. After a `constant` one, a new number starts afresh. */
  origin: "typed" | "recalled" | "constant";
}

/** The calculation in hand, which C clears. */
export interface Calculation {
  tape: Tape | null;
  entry: Entry | null;
  /** Set once `=` or M± has closed the tape. */
  result: { value: Decimal; by: "equals" | "memory"; repeat: Operation | null } | null;
  /** Set while the display shows E. */
  fault: Fault | null;
  /** The key that made the running total's latest tax step. */
  taxedBy: TaxKey | null;
  /** Whether history holds a row for this tape, which carrying on then updates. */
  recorded: boolean;
}

/** A remark on the latest key, shown until the next one. */
export type Remark = "memory-cleared" | "constant-needs-operation" | "formula-full";

export interface Calculator extends Calculation {
  rate: TaxRate;
  memory: Decimal;
  grandTotal: Decimal;
  constant: Operation | null;
  previous: CalculatorKey | "rate" | null;
  remark: Remark | null;
}

/** A finished calculation for history. */
export interface FinishedRow {
  tokens: Token[];
  result: string;
  /** True when it takes the place of the row that this calculation wrote earlier. */
  updates: boolean;
}

export interface Step {
  state: Calculator;
  row?: FinishedRow;
}

const CLEARED: Calculation = {
  tape: null,
  entry: null,
  result: null,
  fault: null,
  taxedBy: null,
  recorded: false,
};

export function newCalculator(rate: TaxRate): Calculator {
  const registers = { memory: ZERO, grandTotal: ZERO, constant: null };
  return { ...CLEARED, ...registers, rate, previous: null, remark: null };
}

export function cleared(state: Calculator): Calculator {
  return { ...state, ...CLEARED };
}

export function failed(state: Calculator, fault: Fault): Calculator {
  return { ...state, ...CLEARED, fault };
}
