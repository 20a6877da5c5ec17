import * as fc from "fast-check";

import { shownNumber } from "@/rules/calculator/display";
import { formulaText } from "@/rules/calculator/formula";
import { AMOUNTS } from "@/rules/calculator/notation";
import { press, switchRate } from "@/rules/calculator/press";
import { newCalculator } from "@/rules/calculator/state";
import { withCommas } from "@/rules/number/format";

import { keysOf } from "./keys";

export const TAX_WORDS = {
  "tax-in": "Tax-In",
  "tax-out": "Tax-Out",
  tax: "Tax",
  atRate: (word, rate) => `${word} ${rate}%`,
};

export const withPlainSpaces = (text) => text.replaceAll("\u00a0", " ");

export const textOf = (tokens) => withPlainSpaces(formulaText(tokens, TAX_WORDS, AMOUNTS));

export function displayOf(state) {
  return state.fault ? "E" : withCommas(shownNumber(state));
}

/** Plays keys on from `start`. `rows` is history as it stands afterwards. */
export function playOn(start, keys, rounding = "nearest", afterEach = (_state, _row) => {}) {
  let state = start.state;
  const rows = [...(start.rows ?? [])];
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

/** Plays keys from a fresh install. */
export function play(...how) {
  return playOn({ state: newCalculator(10) }, ...how);
}

const WORDS = "0 00 1 3 5 9 999999 . + - * / = = % in in out GT K M+ M- MR AC C BS r8 r10 r0";

export const anyKeys = fc
  .array(fc.constantFrom(...WORDS.split(" ")), { minLength: 1, maxLength: 60, size: "max" })
  .map((words) => keysOf(words.join(" ")));

export const anyRounding = fc.constantFrom("down", "nearest", "up");
