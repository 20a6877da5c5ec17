import { fitDisplay, plain, ZERO } from "../number/decimal";
import { withCommas } from "../number/format";
import type { Calculator } from "./state";

/** The number on the display without its commas, or null for E. */
export function shownNumber(state: Calculator): string | null {
  if (state.fault) return null;
  if (state.entry) return state.entry.text;
  const value = fitDisplay(state.result?.value ?? state.tape?.chain.value ?? ZERO);
  return value && plain(value);
}

export function shownText(state: Calculator): string | null {
  const shown = shownNumber(state);
  return shown && withCommas(shown);
}
