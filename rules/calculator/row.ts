import { shownNumber, shownTaxStep } from "./display";
import { isFault } from "./evaluate";
import { isFinished } from "./operand";
import type { Calculator, Step } from "./state";
import { extend, tokensOf } from "./tape";
import { taxToken } from "./tokens";

/** The calculation as if its tax had not been looked at. */
function withAmountShown(state: Calculator): Calculator {
  const step = shownTaxStep(state);
  if (step?.shows !== "tax") return state;
  const tape = extend(state.tape?.before ?? null, [taxToken({ ...step, shows: "amount" })]);
  return isFault(tape) ? state : { ...state, tape };
}

/** Gives history its row, if the calculation is finished and is more than a bare number. */
export function record(state: Calculator): Step {
  if (!isFinished(state) || (state.tape?.length === 1 && !state.recorded)) return { state };
  const closedBy = state.closers.find((key) => key !== "equals");
  // A row marked M+ or M− holds what went into the memory, even if that is the tax alone.
  const kept = closedBy ? state : withAmountShown(state);
  const row = { tokens: tokensOf(kept.tape), result: shownNumber(kept), updates: state.recorded };
  return { state: { ...state, recorded: true }, row: { ...row, ...(closedBy && { closedBy }) } };
}
