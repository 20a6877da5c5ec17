import { evaluate, type Fault, isFault } from "./calculator/evaluate";
import { isOperator, type MemoryKey, num, readTaxStep, type Token } from "./calculator/tokens";
import { readNumber } from "./input/number";
import { accept, andThen, type Problem, type Reading } from "./input/reading";
import { readSignedTime } from "./input/time";
import { Decimal, plain } from "./number/decimal";
import { formatNumber } from "./number/format";
import type { Stamped } from "./records";
import { decimalHours, formatClock, hoursToMinutes } from "./time/clock";
import { evaluateTime } from "./time/timeCalculator";

export const HISTORY_MODES = ["calc", "tax", "time"] as const;
export type HistoryMode = (typeof HISTORY_MODES)[number];

export interface HistoryItem extends Stamped {
  mode: HistoryMode;
  tokens: Token[];
  /** A decimal number. For a time it is the hours, to 2 places. */
  result: string;
  /** Set when M+ or M− closed it. */
  closedBy?: MemoryKey;
  note: string;
  saved: boolean;
}

export function calculatorMode(tokens: readonly Token[]): HistoryMode {
  return tokens.some((token) => token.type === "op" && readTaxStep(token.value)) ? "tax" : "calc";
}

export function resultText(mode: HistoryMode, result: string): string {
  return mode === "time" ? formatClock(hoursToMinutes(result)) : formatNumber(new Decimal(result));
}

export interface Operand {
  /** Its place among the tokens. */
  index: number;
  value: string;
  /** The operator in front of it. */
  leading: Token[];
  /** The `%` and tax steps after it. */
  following: Token[];
}

export function operandsOf(tokens: readonly Token[]): Operand[] {
  const operands: Operand[] = [];
  let leading: Token[] = [];
  tokens.forEach((token, index) => {
    if (token.type === "num") {
      operands.push({ index, value: token.value, leading, following: [] });
      leading = [];
    } else if (isOperator(token.value)) leading.push(token);
    else operands.at(-1)?.following.push(token);
  });
  return operands;
}

/** The text typed over each operand, by the token's index. */
export type OperandEdits = Readonly<Record<number, string>>;

export interface Recalculation {
  /** Null while an operand is unreadable or the formula has a fault. */
  value: Pick<HistoryItem, "tokens" | "result"> | null;
  problems: Record<number, Problem>;
  fault: Fault | null;
}

function readOperand(mode: HistoryMode, text: string): Reading<string> {
  return mode === "time"
    ? andThen(readSignedTime(text), (minutes) => accept(formatClock(minutes)))
    : andThen(readNumber(text, "amount"), (value) => accept(plain(value)));
}

/** The row with its edits applied. A row with no edits keeps its stored result. */
export function recalculate(item: HistoryItem, edits: OperandEdits): Recalculation {
  const problems: Record<number, Problem> = {};
  if (Object.keys(edits).length === 0) return { value: item, problems, fault: null };
  const tokens = item.tokens.map((token, index) => {
    const text = edits[index];
    if (text === undefined) return token;
    const operand = readOperand(item.mode, text);
    if (!operand.ok) problems[index] = operand.problem;
    return operand.ok ? num(operand.value) : token;
  });
  if (Object.keys(problems).length > 0) return { value: null, problems, fault: null };
  const outcome = item.mode === "time" ? evaluateTime(tokens) : evaluate(tokens);
  if (isFault(outcome)) return { value: null, problems, fault: outcome };
  const result = typeof outcome === "number" ? decimalHours(outcome) : plain(outcome);
  return { value: { tokens, result }, problems, fault: null };
}
