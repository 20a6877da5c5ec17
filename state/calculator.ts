import { create, type StoreApi } from "zustand";

import { amend, type Amendment, receive } from "@/rules/calculator/amend";
import { correct } from "@/rules/calculator/correct";
import { type Fault, isFault } from "@/rules/calculator/evaluate";
import type { Line } from "@/rules/calculator/lines";
import { leaveKeypad, press, switchRate } from "@/rules/calculator/press";
import {
  type Calculator,
  type CalculatorKey,
  newCalculator,
  type Step,
} from "@/rules/calculator/state";
import { DEFAULT_RATE, type TaxRate } from "@/rules/tax/tax";

import { allow } from "./access";
import { logCalculation } from "./historyLog";
import { useSettings } from "./settings";

export const useCalculator = create<Calculator>(() => newCalculator(DEFAULT_RATE));

/** The same store, to pass around: React Compiler skips a component that passes a hook. */
export const calculatorStore: StoreApi<Calculator> = useCalculator;

function change(next: (state: Calculator) => Calculator): void {
  useCalculator.setState(next, true);
}

function take({ state, row }: Step): void {
  change(() => state);
  if (row) logCalculation(row);
}

export function pressKey(key: CalculatorKey): void {
  if (allow(key)) take(press(useCalculator.getState(), key, useSettings.getState().rounding));
}

export function chooseRate(rate: TaxRate): void {
  change((state) => switchRate(state, rate));
}

export function sendToCalculator(number: string): void {
  change((state) => receive(state, number));
}

export function amendNumber(amendment: Amendment): void {
  change((state) => amend(state, amendment, useSettings.getState().rounding));
}

export function leaveCalculator(): void {
  change(leaveKeypad);
}

/** Puts corrected lines in the place of the formula in hand, or says why it could not. */
export function correctFormula(lines: readonly Line[]): Fault | "locked" | "corrected" {
  if (!allow("change-history")) return "locked";
  const step = correct(useCalculator.getState(), lines);
  if (isFault(step)) return step;
  take(step);
  return "corrected";
}
