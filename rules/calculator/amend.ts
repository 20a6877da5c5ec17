import { Decimal, plain } from "../number/decimal";
import { type Rounding, roundToYen } from "../number/rounding";
import { shownNumber } from "./display";
import { awaitsOperand, withWholeEntry } from "./operand";
import { isFull, movedOn } from "./press";
import type { Calculator, Entry } from "./state";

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
  return !state.fault && !awaitsOperand(state);
}

/** Changes the sign of the number shown, or rounds it to the yen. */
export function amend(state: Calculator, amendment: Amendment, rounding: Rounding): Calculator {
  if (!canAmend(state)) return state;
  const { entry } = state;
  const shown = new Decimal(shownNumber(state));
  const text = plain(amendment === "sign" ? shown.negated() : roundToYen(shown, rounding));
  return inPlace(state, { text, origin: entry && entry.origin !== "total" ? "given" : "total" });
}
