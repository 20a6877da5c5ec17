import { Decimal, plain } from "../number/decimal";
import { type Rounding, roundToYen } from "../number/rounding";
import { shownNumber } from "./display";
import { awaitsOperand, withoutBlank, withWholeEntry } from "./operand";
import { isFull, movedOn } from "./press";
import { type Calculator, type Entry, isClosed } from "./state";

function inPlace(state: Calculator, entry: Entry): Calculator {
  return withWholeEntry({ ...movedOn(state), fault: null, previous: null }, entry);
}

/** Makes a pasted or sent number the entry, with all its digits. It also clears an E. */
export function receive(state: Calculator, number: string): Calculator {
  return isFull(state) ? state : inPlace(state, { text: number, origin: "given" });
}

export const AMENDMENTS = ["sign", "round"] as const;
export type Amendment = (typeof AMENDMENTS)[number];

/** Straight after an operator the number shown is the running total, which is not an operand. */
export function canAmend(state: Calculator): boolean {
  return !state.fault && !awaitsOperand(withoutBlank(state));
}

/** Changes the sign of the number shown, or rounds it to the yen. */
export function amend(state: Calculator, amendment: Amendment, rounding: Rounding): Calculator {
  if (!canAmend(state)) return state;
  const { entry } = state;
  const shown = new Decimal(shownNumber(state));
  const text = plain(amendment === "sign" ? shown.negated() : roundToYen(shown, rounding));
  const origin = entry && entry.origin !== "total" ? "given" : "total";
  // A taxed amount is still taxed, so the next taxed item is added to it and does not tax it again.
  const carriedTax = state.tape?.taxedBy ?? (isClosed(state) ? null : state.carriedTax);
  return { ...inPlace(state, { text, origin }), carriedTax };
}
