import { Decimal, ZERO } from "../number/decimal";
import { eraseLast, typeDigits, typePoint } from "../number/entry";
import type { Rounding } from "../number/rounding";
import type { TaxRate } from "../tax/tax";
import { pressConstant } from "./constant";
import { isFault } from "./evaluate";
import { pressEquals, pressMemory, pressPercent } from "./finishing";
import { commit, withEntry, withRecalled } from "./operand";
import {
  type Calculator,
  type CalculatorKey,
  cleared,
  failed,
  OPERATOR_KEYS,
  type Step,
} from "./state";
import { extend, upToPending } from "./tape";
import { pressTax } from "./taxKeys";
import { MAX_TOKENS, op, type Operator } from "./tokens";

function edit(state: Calculator, change: (text: string) => string): Calculator {
  const text = state.entry?.origin === "typed" ? state.entry.text : "0";
  return withEntry(state, { text: change(text), origin: "typed" });
}

function pressOperator(state: Calculator, operator: Operator): Calculator {
  const committed = commit(state);
  const tape = extend(committed.tape, op(operator));
  return isFault(tape) ? failed(state, tape) : { ...committed, tape };
}

function pressClear(state: Calculator): Calculator {
  const next = withEntry(state, { text: "0", origin: "typed" });
  return state.previous !== "c" && upToPending(next.tape) ? next : cleared(state);
}

function pressRecall(state: Calculator): Calculator {
  if (state.previous !== "mr" || state.memory.isZero()) return withRecalled(state, state.memory);
  return { ...state, memory: ZERO, remark: "memory-cleared" };
}

function dispatch(state: Calculator, key: CalculatorKey, rounding: Rounding): Step {
  switch (key) {
    case "add":
    case "subtract":
    case "multiply":
    case "divide":
      return { state: pressOperator(state, OPERATOR_KEYS[key]) };
    case "equals":
      return pressEquals(state);
    case "percent":
      return pressPercent(state);
    case "tax-in":
    case "tax-out":
      return pressTax(state, key, rounding);
    case "m-plus":
      return pressMemory(state, 1);
    case "m-minus":
      return pressMemory(state, -1);
    case "mr":
      return { state: pressRecall(state) };
    case "gt":
      return { state: withRecalled(state, state.grandTotal) };
    case "constant":
      return { state: pressConstant(state) };
    case "c":
      return { state: pressClear(state) };
    case "ac":
      return { state: { ...cleared(state), grandTotal: ZERO, constant: null } };
    case "backspace":
      return { state: state.entry?.origin === "typed" ? edit(state, eraseLast) : state };
    case "point":
      return { state: edit(state, typePoint) };
    default:
      return { state: edit(state, (text) => typeDigits(text, key)) };
  }
}

/** One key press. The state is never changed in place. */
export function press(before: Calculator, key: CalculatorKey, rounding: Rounding): Step {
  if (before.fault && key !== "c" && key !== "ac") return { state: before };
  const { state, row } = dispatch({ ...before, remark: null }, key, rounding);
  // An open formula keeps room for one more number, so `=` can always finish it.
  if (!state.result && state.tape && state.tape.length >= MAX_TOKENS) {
    return { state: { ...before, remark: "formula-full" } };
  }
  return { state: { ...state, previous: key }, row };
}

export function switchRate(state: Calculator, rate: TaxRate): Calculator {
  return rate === state.rate ? state : { ...state, rate, previous: "rate", remark: null };
}

/** Makes a number from another screen the current entry. It also clears an E. */
export function receive(state: Calculator, number: string): Calculator {
  const ready = { ...state, fault: null, previous: null, remark: null };
  return withRecalled(ready, new Decimal(number));
}
