import { shownText } from "@/rules/calculator/display";
import { press, switchRate } from "@/rules/calculator/press";
import { newCalculator } from "@/rules/calculator/state";

import { keysOf } from "./keys";

export function displayOf(state) {
  return shownText(state) ?? "E";
}

/** Plays keys from a fresh install. `rows` is history as it stands afterwards. */
export function play(keys, rounding = "nearest", afterEach = (_state, _row) => {}) {
  let state = newCalculator(10);
  const rows = [];
  for (const key of typeof keys === "string" ? keysOf(keys) : keys) {
    const step = key.startsWith("rate-")
      ? { state: switchRate(state, Number(key.slice(5))) }
      : press(state, key, rounding);
    state = step.state;
    if (step.row?.updates) rows.pop();
    if (step.row) rows.push(step.row);
    afterEach(state, step.row);
  }
  return { state, rows, display: displayOf(state) };
}
