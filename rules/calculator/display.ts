import { Decimal, fitDisplay, plain, ZERO } from "../number/decimal";
import { asShown } from "../number/entry";
import { invoiceTax } from "../tax/tax";
import { finish, isFault } from "./evaluate";
import { type Calculation, type Calculator, isClosed } from "./state";
import type { Tape } from "./tape";
import type { TaxStep } from "./tokens";

/** A number that may carry more digits than the display, as the display shows it. */
export function fitted(value: Decimal): string {
  return plain(fitDisplay(value) ?? value.round());
}

/** The number on the display without its commas. It is 0 behind an E. */
export function shownNumber(state: Calculation): string {
  const { entry, tape } = state;
  if (entry)
    return entry.origin === "typed" ? asShown(entry.text) : fitted(new Decimal(entry.text));
  if (!tape) return "0";
  const chain = isClosed(state) ? finish(tape.chain) : tape.chain;
  return isFault(chain) ? "0" : fitted(chain.value);
}

/** The formula to show. The 0 that `× 1.3 Constant` works on is no part of anything. */
export function shownTape({ tape, madeConstant }: Calculation): Tape | null {
  return madeConstant && tape?.length === 2 && tape.before?.token.value === "0" ? null : tape;
}

/** How many numbers the formula holds, the entry included. */
export function numberCount(state: Calculation): number {
  if (shownTape(state) !== state.tape) return 0;
  return (state.tape?.numbers ?? 0) + (state.entry?.text ? 1 : 0);
}

function shownTaxed(state: Calculation): Tape["chain"]["taxed"] {
  const chain = state.entry ? null : state.tape?.chain;
  // Once a sum is closed, the number is no longer its last item's tax figure.
  return chain && !(isClosed(state) && chain.pending) ? chain.taxed : null;
}

/** The tax step whose result is on the display, if there is one. */
export function shownTaxStep(state: Calculation): TaxStep | null {
  return shownTaxed(state)?.step ?? null;
}

/** What an invoice has in the place of the Tax-Out figure on the display, where that differs. */
export function invoiceFigure(state: Calculation): string | null {
  const taxed = shownTaxed(state);
  if (taxed?.step.key !== "tax-out") return null;
  const { step, split } = taxed;
  const tax = invoiceTax(ZERO, split.inclusive, step.rate, step.rounding);
  if (tax.eq(split.tax)) return null;
  return fitted(step.shows === "tax" ? tax : split.inclusive.minus(tax));
}

export function nextRecallClears({ previous, memory }: Calculator): boolean {
  return previous === "mr" && memory !== "0";
}
