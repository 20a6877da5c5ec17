import { evaluate, type Fault, isFault } from "../calculator/evaluate";
import type { FinishedRow } from "../calculator/state";
import { MAX_TOKENS, num, op, type Token } from "../calculator/tokens";
import { readSignedTime } from "../input/time";
import { type DigitKey, eraseLast, typeDigits } from "../number/entry";
import { CLOCK_DIGITS, decimalHours, digitsAsClock, digitsToMinutes, formatClock } from "./clock";

export type TimeKey = DigitKey | "add" | "subtract" | "equals" | "backspace" | "c" | "ac";

export interface TimeCalculator {
  /** Times as H:MM and their operators. Ends in an operator unless `finished`. */
  tokens: Token[];
  /** Minutes: the running total, or the result. */
  total: number;
  /** The digits being typed. */
  entry: string | null;
  finished: boolean;
  /** Why the latest key was refused. The entry stays, to be corrected. */
  refusal: "minutes-over-59" | "result-too-large" | "formula-full" | null;
}

export const NEW_TIME_CALCULATOR: TimeCalculator = {
  tokens: [],
  total: 0,
  entry: null,
  finished: false,
  refusal: null,
};

interface TimeStep {
  state: TimeCalculator;
  row?: FinishedRow;
}

const MAX_MINUTES = 10 ** (CLOCK_DIGITS - 2) * 60 - 1;

function inMinutes(token: Token): Token {
  if (token.type === "op") return token;
  const time = readSignedTime(token.value);
  return num(time.ok ? String(time.value) : "");
}

/** A formula of times, in minutes, through the calculator's evaluator. */
export function evaluateTime(tokens: readonly Token[]): number | Fault {
  const total = evaluate(tokens.map(inMinutes));
  if (isFault(total)) return total;
  if (!total.isInteger()) return "unreadable";
  return total.abs().gt(MAX_MINUTES) ? "overflow" : total.toNumber();
}

/** The formula so far, ending in a time, or null while the entry is not one. */
function formulaInHand({ tokens, total, entry, finished }: TimeCalculator): Token[] | null {
  if (entry === null) {
    return finished || tokens.length === 0 ? [num(formatClock(total))] : tokens.slice(0, -1);
  }
  return digitsToMinutes(entry).ok ? [...tokens, num(digitsAsClock(entry))] : null;
}

function pressOperation(state: TimeCalculator, operator: "+" | "-" | "="): TimeStep {
  const inHand = formulaInHand(state);
  if (!inHand) return { state: { ...state, refusal: "minutes-over-59" } };
  const repeats = operator === "=" && state.finished && state.tokens.length > 1;
  const formula = repeats ? [...inHand, ...state.tokens.slice(-2)] : inHand;
  const total = evaluateTime(formula);
  if (isFault(total)) return { state: { ...state, refusal: "result-too-large" } };
  if (operator !== "=") {
    if (formula.length + 1 >= MAX_TOKENS) return { state: { ...state, refusal: "formula-full" } };
    return { state: { ...NEW_TIME_CALCULATOR, total, tokens: [...formula, op(operator)] } };
  }
  const row = { tokens: formula, result: decimalHours(total), updates: false };
  return {
    state: { ...NEW_TIME_CALCULATOR, total, tokens: formula, finished: true },
    row: formula.length > 1 ? row : undefined,
  };
}

function withEntry(state: TimeCalculator, entry: string): TimeStep {
  return { state: { ...(state.finished ? NEW_TIME_CALCULATOR : state), entry, refusal: null } };
}

export function pressTime(state: TimeCalculator, key: TimeKey): TimeStep {
  switch (key) {
    case "add":
      return pressOperation(state, "+");
    case "subtract":
      return pressOperation(state, "-");
    case "equals":
      return pressOperation(state, "=");
    case "ac":
      return { state: NEW_TIME_CALCULATOR };
    case "c":
      return state.entry === "0" ? { state: NEW_TIME_CALCULATOR } : withEntry(state, "0");
    case "backspace":
      return state.entry === null ? { state } : withEntry(state, eraseLast(state.entry));
    default:
      return withEntry(state, typeDigits(state.entry ?? "0", key, CLOCK_DIGITS));
  }
}

/** The display's H:MM, and its decimal hours unless the entry is not yet a time. */
export function shownTime({ entry, total }: TimeCalculator): {
  clock: string;
  hours: string | null;
} {
  if (entry === null) return { clock: formatClock(total), hours: decimalHours(total) };
  const time = digitsToMinutes(entry);
  return { clock: digitsAsClock(entry), hours: time.ok ? decimalHours(time.value) : null };
}
