import { noticeText } from "@/components/keypad/status";
import type { Catalogue } from "@/locales/en";
import { invoiceFigure, shownNumber, shownTaxStep } from "@/rules/calculator/display";
import { KEY_SIGNS, taxLabel } from "@/rules/calculator/formula";
import type { Calculator } from "@/rules/calculator/state";
import { withCommas } from "@/rules/number/format";

/** What the number is, where it is more than a typed number or a plain result. */
function nameOfNumber(state: Calculator, { calculator }: Catalogue): string {
  const closer = state.closers.at(-1);
  if (closer && closer !== "equals") return `${KEY_SIGNS[closer]} ${calculator.wentTo[closer]}`;
  if (state.entry?.recalled) return calculator.recalled[state.entry.recalled];
  const step = shownTaxStep(state);
  if (!step) return "";
  const invoice = invoiceFigure(state);
  const label = taxLabel(step, calculator.taxWords);
  return invoice === null ? label : calculator.besideInvoice(label, withCommas(invoice));
}

/** The words under the number. */
export function statusText(state: Calculator, t: Catalogue): string {
  return noticeText(state, t) || nameOfNumber(state, t);
}

/** The number as the display shows it, or null for E. */
export function shownText(state: Calculator): string | null {
  return state.fault ? null : withCommas(shownNumber(state));
}

export function spokenResult(state: Calculator, t: Catalogue): string {
  return `${statusText(state, t)} ${shownText(state) ?? ""}`;
}
