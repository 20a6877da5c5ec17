import type { Catalogue } from "@/locales/en";
import { shownText } from "@/rules/calculator/display";
import { taxLabel } from "@/rules/calculator/formula";
import type { Calculator } from "@/rules/calculator/state";
import { shownTaxStep } from "@/rules/calculator/taxKeys";

/** The words beside the number: the cause of an E, a remark, or which tax figure it is. */
export function statusText(state: Calculator, { calculator }: Catalogue): string {
  if (state.fault) return calculator.pressC(calculator.faults[state.fault]);
  if (state.remark) return calculator.remarks[state.remark];
  const step = shownTaxStep(state);
  // Once a sum is closed, the number is no longer its last item's tax figure.
  return step && !(state.result && step.scope === "item")
    ? taxLabel(step, calculator.taxWords)
    : "";
}

/** What a screen reader says after a key. Typing is silent, as the key has just been named. */
export function spokenResult(state: Calculator, t: Catalogue): string {
  const status = statusText(state, t);
  if (state.entry?.origin === "typed") return status;
  return `${status} ${shownText(state) ?? ""}`.trim();
}
