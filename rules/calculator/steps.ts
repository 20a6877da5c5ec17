import type { Rounding } from "../number/rounding";
import { shownTaxStep } from "./display";
import { isFault, undoes } from "./evaluate";
import { awaitsOperand, commit } from "./operand";
import { record } from "./row";
import { type Calculator, failed, isClosed, type Step } from "./state";
import { extend } from "./tape";
import { op, PERCENT, type TaxKey, type TaxStep, taxToken, type Token } from "./tokens";

/** Adds `%` or tax steps to the tape of `ready`. If they fail, `before` is the state to go back to. */
function addSteps(before: Calculator, ready: Calculator, tokens: readonly Token[]): Step {
  const tape = extend(ready.tape, tokens);
  return isFault(tape) ? { state: failed(before, tape) } : record({ ...ready, tape });
}

export function pressPercent(state: Calculator): Step {
  return awaitsOperand(state) ? { state } : addSteps(state, commit(state), [op(PERCENT)]);
}

/** What takes the place of the shown step when a tax key follows it straight away. */
function revise(shown: TaxStep, fresh: TaxStep, switched: boolean): TaxStep[] | null {
  const inPlace = { ...fresh, scope: shown.scope };
  if (undoes(fresh, shown)) return [{ ...shown, shows: "amount" }, inPlace];
  if (fresh.key !== shown.key) return null;
  return [switched ? inPlace : { ...shown, shows: shown.shows === "amount" ? "tax" : "amount" }];
}

export function pressTax(state: Calculator, key: TaxKey, rounding: Rounding): Step {
  const { tape, entry } = state;
  const fresh: TaxStep = { key, rate: state.rate, rounding, scope: "total", shows: "amount" };
  const shown = isClosed(state) ? null : shownTaxStep(state);
  const revised = shown && revise(shown, fresh, state.previous === "rate");
  if (revised) {
    const step = addSteps(state, { ...state, tape: tape?.before ?? null }, revised.map(taxToken));
    // Looking at the tax, or back at the amount, changes nothing in history.
    return key === shown.key && state.previous !== "rate" ? { state: step.state } : step;
  }
  const operator = tape?.chain.pending?.operator;
  const isSum = operator === "+" || operator === "-";
  const addsItem = entry && isSum && (tape?.taxedBy ?? state.carriedTax) === key;
  const token = taxToken({ ...fresh, scope: addsItem ? "item" : "total" });
  return addSteps(state, commit(state), [token]);
}
