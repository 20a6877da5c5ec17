import { pendingTape, startAfresh, withEntry } from "./operand";
import { type Calculator, newCalculator } from "./state";

/** `after` with the way back to `before`. A run of clears keeps the way back to its start. */
function undoable(before: Calculator, after: Calculator, clearsAnything: boolean): Calculator {
  return { ...after, undo: before.undo ?? (clearsAnything ? before : null) };
}

function hasCalculation({ tape, entry }: Calculator): boolean {
  return tape !== null || entry !== null;
}

export function pressClear(state: Calculator): Calculator {
  if (state.previous === "c" || !pendingTape(state)) {
    return undoable(state, startAfresh(state), hasCalculation(state));
  }
  return withEntry(state, { text: "", origin: "typed" });
}

export function pressAllClear(state: Calculator): Calculator {
  const { rate, memory, resultCount, constant, earlier } = state;
  const holdsMore = resultCount > 0 || constant !== null || earlier.length > 0;
  return undoable(state, { ...newCalculator(rate), memory }, hasCalculation(state) || holdsMore);
}

/** What ⌫ brings back. A C or MR that follows counts as a first press. */
export function takeBack(undo: Calculator, { rate }: Calculator): Calculator {
  const isSwitched = undo.previous === "rate" || undo.rate !== rate;
  return { ...undo, rate, previous: isSwitched ? "rate" : null };
}
