import { shownNumber } from "../calculator/display";
import { TIMES } from "../calculator/notation";
import { press } from "../calculator/press";
import type { Calculator, Step } from "../calculator/state";
import { type DigitKey, isDigitKey } from "../number/entry";
import { DEFAULT_ROUNDING } from "../number/rounding";
import { decimalHours, formatClock, MAX_MINUTES } from "./clock";

export type TimeKey = DigitKey | "add" | "subtract" | "equals" | "backspace" | "c" | "ac";

/** Time Mode is the calculator, working in minutes. Its typed digits read as a clock. */
export function pressTime(state: Calculator, key: TimeKey): Step {
  const { entry } = state;
  // After a refusal the next time must not run into the refused one.
  if (state.remark && isDigitKey(key)) return { state };
  if (key !== "add" && key !== "subtract" && key !== "equals") {
    const next = press(state, key, DEFAULT_ROUNDING).state;
    if (!isDigitKey(key) || !next.entry) return { state: next };
    return {
      state: { ...next, entry: { ...next.entry, text: next.entry.text.slice(0, TIMES.digits) } },
    };
  }
  // A refused entry stays as typed, to be corrected.
  const minutes = entry?.text ? TIMES.read(entry.text) : null;
  if (minutes && !minutes.ok) return { state: { ...state, remark: "minutes-over-59" } };
  const inMinutes = entry && minutes ? { ...entry, text: minutes.value } : entry;
  const step = press({ ...state, entry: inMinutes }, key, DEFAULT_ROUNDING);
  if (step.state.remark) return { state: { ...state, remark: step.state.remark } };
  const isTooLarge = Math.abs(Number(shownNumber(step.state))) > MAX_MINUTES;
  return isTooLarge ? { state: { ...state, remark: "result-too-large" } } : step;
}

/** The display's H:MM, and its decimal hours unless the entry is not yet a time. */
export function shownTime(state: Calculator): { clock: string; hours: string | null } {
  const shown = shownNumber(state);
  if (!state.entry)
    return { clock: formatClock(Number(shown)), hours: decimalHours(Number(shown)) };
  const minutes = TIMES.read(shown);
  const hours = minutes.ok ? decimalHours(Number(minutes.value)) : null;
  return { clock: TIMES.showTyped(shown), hours };
}
