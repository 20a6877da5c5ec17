import { type Decimal, fitDisplay, plain } from "../number/decimal";
import { finish, isFault, type Operation } from "./evaluate";
import { awaitsOperand, commit } from "./operand";
import { type Calculator, failed, type FinishedRow, type Step } from "./state";
import { extend, type Tape, tokensOf } from "./tape";
import { num, op, PERCENT, type Token } from "./tokens";

function rowOf(state: Calculator, tape: Tape, result: Decimal): FinishedRow {
  return { tokens: tokensOf(tape), result: plain(result), updates: state.recorded };
}

/** Adds a `%` or tax step to `tape`. Unless it leaves a sum open, history gets the row. */
export function applyStep(
  state: Calculator,
  tape: Tape | null,
  ...tokens: [Token, ...Token[]]
): Step {
  const next = extend(tape, ...tokens);
  if (isFault(next)) return { state: failed(state, next) };
  if (next.chain.pending) return { state: { ...state, tape: next } };
  return {
    state: { ...state, tape: next, recorded: true },
    row: rowOf(state, next, next.chain.value),
  };
}

export function pressPercent(state: Calculator): Step {
  if (awaitsOperand(state)) return { state };
  const committed = commit(state);
  return applyStep(committed, committed.tape, op(PERCENT));
}

/** The operation that closing adds to the number in hand: a square, or the constant. */
function impliedOperation(state: Calculator): Operation | null {
  const pending = state.result ? null : state.tape?.chain.pending;
  if (!pending) return state.entry ? state.constant : null;
  const squares = awaitsOperand(state) && pending.operator === "*";
  return squares ? { operator: "*", operand: pending.total.toDecimalPlaces(40) } : null;
}

/** Ends the calculation with `extra` as its last operation. */
function close(state: Calculator, by: "equals" | "memory", extra: Operation | null): Step {
  const committed = commit(state);
  const tape = extra
    ? extend(committed.tape, op(extra.operator), num(plain(extra.operand)))
    : committed.tape;
  if (isFault(tape)) return { state: failed(state, tape) };
  const chain = finish(tape.chain);
  if (isFault(chain)) return { state: failed(state, chain) };
  const result = { value: chain.value, by, repeat: by === "equals" ? chain.last : null };
  return {
    state: { ...committed, tape, result },
    // With nothing pending, the tape is a bare number or ends in a step that history already has.
    row: tape.chain.pending ? rowOf(committed, tape, chain.value) : undefined,
  };
}

export function pressEquals(state: Calculator): Step {
  const repeats = state.result?.by === "equals";
  const extra = repeats ? (state.result?.repeat ?? null) : impliedOperation(state);
  if (repeats && !extra) return { state };
  const step = close(state, "equals", extra);
  if (!step.state.result) return step;
  const grandTotal = state.grandTotal.plus(step.state.result.value);
  return { ...step, state: { ...step.state, grandTotal } };
}

export function pressMemory(state: Calculator, sign: 1 | -1): Step {
  const step: Step = state.result
    ? { state: { ...state, result: { ...state.result, by: "memory", repeat: null } } }
    : close(state, "memory", impliedOperation(state));
  if (!step.state.result) return step;
  const memory = state.memory.plus(step.state.result.value.times(sign));
  return {
    ...step,
    state: fitDisplay(memory) ? { ...step.state, memory } : failed(state, "overflow"),
  };
}
