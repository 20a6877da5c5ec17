import type { TaxRate } from "../tax/tax";
import { isFault } from "./evaluate";
import { isFinished } from "./operand";
import { leaveKeypad } from "./press";
import type { Calculator } from "./state";
import { extend, tokensOf } from "./tape";
import type { Token } from "./tokens";

/** A state as plain data, apart from what ⌫ would bring back. */
export type FlatState = Omit<Calculator, "tape" | "undo"> & { tokens: Token[] };

export interface Snapshot {
  state: FlatState;
  undo: FlatState | null;
}

function flatten({ tape, undo, ...state }: Calculator): FlatState {
  return { ...state, tokens: tokensOf(tape) };
}

export function snapshotOf(state: Calculator): Snapshot {
  return { state: flatten(leaveKeypad(state)), undo: state.undo && flatten(state.undo) };
}

function inflate({ tokens, ...state }: FlatState, undo: Calculator | null): Calculator | null {
  const tape = tokens.length > 0 ? extend(null, tokens) : null;
  return isFault(tape) ? null : { ...state, tape, undo };
}

/** Null when its formula cannot be evaluated. */
export function fromSnapshot({ state, undo }: Snapshot): Calculator | null {
  return inflate(state, undo && inflate(undo, null));
}

/** The rate to start with: the default, unless a calculation is open at one that is still offered. */
export function startingRate(
  state: Calculator,
  offered: readonly TaxRate[],
  fallback: TaxRate,
): TaxRate {
  const isOpen = !isFinished(state) && (state.tape !== null || Boolean(state.entry?.text));
  return isOpen && offered.includes(state.rate) ? state.rate : fallback;
}
