import { Decimal, fitDisplay, plain, ZERO } from "../number/decimal";
import { type Calculator, cleared, type Entry, failed } from "./state";
import { endsInOperator, extend, type Tape, upToPending } from "./tape";
import { num, type Token } from "./tokens";

/** Puts a new number in the place of the one on the display, keeping a pending operation. */
export function withEntry(state: Calculator, entry: Entry): Calculator {
  const startsAfresh = state.result || state.entry?.origin === "constant";
  const tape = startsAfresh ? null : upToPending(state.tape);
  return tape ? { ...state, tape, entry } : { ...cleared(state), entry };
}

export function withRecalled(state: Calculator, value: Decimal): Calculator {
  const shown = fitDisplay(value);
  if (!shown) return failed(state, "overflow");
  return withEntry(state, { text: plain(shown), origin: "recalled" });
}

export function awaitsOperand(state: Calculator): boolean {
  return !state.entry && !state.result && endsInOperator(state.tape);
}

/** A calculation that is ready for an operation: its tape ends in the number in hand. */
export type Committed = Calculator & { tape: Tape };

function onTape(state: Calculator, tape: Tape | null, number: Token): Committed {
  // Only an operation can fail, so a number always extends the tape.
  return { ...state, tape: extend(tape, number) as Tape, entry: null, result: null };
}

/**
 * Moves the number in hand onto the tape. An operator still waiting for its operand is dropped,
 * and a closed result starts a new formula.
 */
export function commit(state: Calculator): Committed {
  if (state.result) {
    return onTape({ ...state, recorded: false }, null, num(plain(state.result.value)));
  }
  if (state.entry) return onTape(state, state.tape, num(plain(new Decimal(state.entry.text))));
  const tape = awaitsOperand(state) ? state.tape?.before : state.tape;
  return tape ? { ...state, tape } : onTape(state, null, num(plain(ZERO)));
}
