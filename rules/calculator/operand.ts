import { Decimal, fitDisplay, plain } from "../number/decimal";
import { asShown } from "../number/entry";
import { shownNumber } from "./display";
import {
  type Calculation,
  type Calculator,
  type Entry,
  failed,
  isClosed,
  NO_CALCULATION,
} from "./state";
import { endsInOperator, extend, type Tape, tokensOf, upToPending } from "./tape";
import { num, type Token } from "./tokens";

/** More earlier calculations, and more of each, than the largest display has room for. */
const EARLIER_KEPT = 12;
const EARLIER_TOKENS = 201;

/** Whether `=`, M±, `%` or a tax key has left nothing to do. */
export function isFinished(state: Calculation): boolean {
  return isClosed(state) || (!state.entry && state.tape?.chain.pending === null);
}

/** Makes way for a new calculation. A finished one moves up among the earlier ones. */
export function startAfresh(state: Calculator): Calculator {
  if (!isFinished(state)) return { ...state, ...NO_CALCULATION };
  const { tape, closers } = state;
  const done = { tokens: tokensOf(tape, EARLIER_TOKENS), result: shownNumber(state), closers };
  return { ...state, ...NO_CALCULATION, earlier: [...state.earlier, done].slice(-EARLIER_KEPT) };
}

/** The tape that a new number would go on from, or null if it would start afresh. */
export function pendingTape(state: Calculation): Tape | null {
  return isClosed(state) || state.madeConstant ? null : upToPending(state.tape);
}

/** Puts a new number in the place of the one on the display, keeping a pending operation. */
export function withEntry(state: Calculator, entry: Entry): Calculator {
  const tape = pendingTape(state);
  return tape ? { ...state, tape, entry } : { ...startAfresh(state), entry };
}

/** As `withEntry`, for a number that was not typed and so may not fit. */
export function withWholeEntry(state: Calculator, entry: Entry): Calculator {
  return fitDisplay(new Decimal(entry.text)) ? withEntry(state, entry) : failed(state, "overflow");
}

export function awaitsOperand(state: Calculation): boolean {
  return !state.entry && endsInOperator(state.tape);
}

/** The state without an entry that was cleared or erased away, which is not a typed 0. */
export function withoutBlank(state: Calculator): Calculator {
  return state.entry?.text === "" ? { ...state, entry: null } : state;
}

export function entryToken({ text, recalled }: Entry): Token {
  return { ...num(plain(new Decimal(asShown(text)))), ...(recalled && { recalled }) };
}

/** A calculation that is ready for an operation: its tape ends in the number in hand. */
export type Committed = Calculator & { tape: Tape };

function onTape(state: Calculator, number: Token): Committed {
  // Only an operation can fail, so a number always extends the tape.
  return { ...state, tape: extend(state.tape, [number]) as Tape, entry: null, madeConstant: false };
}

/**
 * Moves the number in hand onto the tape. An operator still waiting for its operand is dropped,
 * and a closed result starts a new formula.
 */
export function commit(state: Calculator): Committed {
  if (isClosed(state)) {
    const carriedTax = state.tape?.taxedBy ?? null;
    return onTape({ ...startAfresh(state), carriedTax }, num(shownNumber(state)));
  }
  if (state.entry) return onTape(state, entryToken(state.entry));
  const tape = awaitsOperand(state) ? state.tape?.before : state.tape;
  return tape ? { ...state, tape, madeConstant: false } : onTape(state, num("0"));
}
