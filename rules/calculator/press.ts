import { Decimal } from "../number/decimal";
import { isDigitKey, typeKey, type TypingKey } from "../number/entry";
import type { Rounding } from "../number/rounding";
import type { TaxRate } from "../tax/tax";
import { pressAllClear, pressClear, takeBack } from "./clearing";
import { pressCloser } from "./closing";
import { pressConstant } from "./constant";
import { fitted, nextRecallClears } from "./display";
import { isFault } from "./evaluate";
import { commit, withEntry, withoutBlank, withWholeEntry } from "./operand";
import {
  type Calculator,
  type CalculatorKey,
  failed,
  isClosed,
  OPERATOR_KEYS,
  type Step,
} from "./state";
import { pressPercent, pressTax } from "./steps";
import { extend } from "./tape";
import { MAX_TOKENS, op, type Operator, type Register } from "./tokens";

function pressTyping(state: Calculator, key: TypingKey): Calculator {
  const typed = state.entry?.origin === "typed" && !state.madeConstant ? state.entry.text : null;
  if (typed === null && key === "backspace") return state;
  return withEntry(state, { text: typeKey(typed ?? "", key), origin: "typed" });
}

function pressOperator(state: Calculator, operator: Operator): Calculator {
  const committed = commit(withoutBlank(state));
  const tape = extend(committed.tape, [op(operator)]);
  return isFault(tape) ? failed(state, tape) : { ...committed, tape };
}

function recall(state: Calculator, recalled: Register): Calculator {
  const text = fitted(new Decimal(recalled === "gt" ? state.grandTotal : state.memory));
  return withWholeEntry(state, { text, origin: "total", recalled });
}

function dispatch(
  state: Calculator,
  key: Exclude<CalculatorKey, "c" | "ac">,
  rounding: Rounding,
): Step {
  switch (key) {
    case "add":
    case "subtract":
    case "multiply":
    case "divide":
      return { state: pressOperator(state, OPERATOR_KEYS[key]) };
    case "equals":
    case "m-plus":
    case "m-minus":
      return pressCloser(state, key);
    case "percent":
      return pressPercent(state);
    case "tax-in":
    case "tax-out":
      return pressTax(state, key, rounding);
    case "mr":
    case "gt":
      return key === "mr" && nextRecallClears(state)
        ? { state: { ...state, memory: "0", remark: "memory-cleared" } }
        : { state: recall(state, key) };
    case "constant":
      return { state: pressConstant(state) };
    default:
      return { state: pressTyping(state, key) };
  }
}

/** A refused operator leaves the last number on the display, where the next must not touch it. */
export function isFull(state: Calculator): boolean {
  return state.remark === "formula-full";
}

/** The state once its remark, and the offer to take a clear back, have passed. */
export function movedOn(state: Calculator): Calculator {
  return { ...state, remark: null, undo: null };
}

/** One key press. The state is never changed in place. */
export function press(before: Calculator, key: CalculatorKey, rounding: Rounding): Step {
  if (key === "ac") return { state: pressAllClear(before) };
  if (key === "c") return { state: { ...pressClear(before), previous: key, remark: null } };
  const startsNumber = isDigitKey(key) || key === "point" || key === "mr" || key === "gt";
  if (before.fault || (isFull(before) && startsNumber)) return { state: before };
  if (key === "backspace" && before.undo) return { state: takeBack(before.undo, before) };

  const { state, row } = dispatch(movedOn(before), key, rounding);
  // An open formula keeps room for one more number, so `=` can always finish it.
  if (!isClosed(state) && state.tape && state.tape.length >= MAX_TOKENS) {
    return { state: { ...before, remark: "formula-full" } };
  }
  // A key that leaves the tape alone does not come between a rate switch and its tax key.
  const afterSwitch = before.previous === "rate" && state.tape === before.tape ? "rate" : null;
  return { state: { ...state, previous: key === "mr" ? key : afterSwitch }, row };
}

export function switchRate(state: Calculator, rate: TaxRate): Calculator {
  return rate === state.rate ? state : { ...state, rate, previous: "rate" };
}

/** The keypad has been left, so MR next recalls and does not clear. */
export function leaveKeypad(state: Calculator): Calculator {
  return state.previous === "mr" ? { ...state, previous: null } : state;
}
