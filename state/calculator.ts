import { create } from "zustand";

import { press, receive, switchRate } from "@/rules/calculator/press";
import { type Calculator, type CalculatorKey, newCalculator } from "@/rules/calculator/state";
import { DEFAULT_RATE, type TaxRate } from "@/rules/tax/tax";

import { allow } from "./access";
import { logCalculation } from "./historyLog";
import { useSettings } from "./settings";

export const useCalculator = create<Calculator>(() => newCalculator(DEFAULT_RATE));

export function pressKey(key: CalculatorKey): void {
  if (!allow(key)) return;
  const { state, row } = press(useCalculator.getState(), key, useSettings.getState().rounding);
  useCalculator.setState(state, true);
  if (row) logCalculation(row);
}

export function chooseRate(rate: TaxRate): void {
  useCalculator.setState((state) => switchRate(state, rate), true);
}

export function sendToCalculator(number: string): void {
  useCalculator.setState((state) => receive(state, number), true);
}
