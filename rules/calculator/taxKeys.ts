import type { Rounding } from "../number/rounding";
import { undoes } from "./evaluate";
import { applyStep } from "./finishing";
import { commit } from "./operand";
import type { Calculator, Step } from "./state";
import { type TaxKey, type TaxStep, taxToken } from "./tokens";

/** The tax step whose result is on the display, if there is one. */
export function shownTaxStep(state: Calculator): TaxStep | null {
  return state.entry ? null : (state.tape?.chain.taxed?.step ?? null);
}

/** What takes the place of the shown step when a tax key follows it straight away. */
function revise(shown: TaxStep, fresh: TaxStep, switched: boolean): [TaxStep, ...TaxStep[]] | null {
  const inPlace = { ...fresh, scope: shown.scope };
  if (undoes(fresh, shown)) return [{ ...shown, shows: "amount" }, inPlace];
  if (fresh.key !== shown.key) return null;
  if (switched || fresh.rate !== shown.rate) return [inPlace];
  return [{ ...shown, shows: shown.shows === "amount" ? "tax" : "amount" }];
}

function applyTax(state: Calculator, steps: [TaxStep, ...TaxStep[]], replaces: boolean): Step {
  const [first, ...rest] = steps;
  const latest = rest.at(-1) ?? first;
  const taxedBy = latest.scope === "total" ? latest.key : state.taxedBy;
  const tape = replaces ? (state.tape?.before ?? null) : state.tape;
  return applyStep({ ...state, taxedBy }, tape, taxToken(first), ...rest.map(taxToken));
}

export function pressTax(state: Calculator, key: TaxKey, rounding: Rounding): Step {
  const fresh: TaxStep = { key, rate: state.rate, rounding, scope: "total", shows: "amount" };
  const shown = state.result ? null : shownTaxStep(state);
  const revised = shown && revise(shown, fresh, state.previous === "rate");
  if (revised) return applyTax(state, revised, true);

  const operator = state.tape?.chain.pending?.operator;
  const addsItem = state.entry && state.taxedBy === key && (operator === "+" || operator === "-");
  return applyTax(commit(state), [{ ...fresh, scope: addsItem ? "item" : "total" }], false);
}
