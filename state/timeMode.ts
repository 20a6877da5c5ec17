import { create, type StoreApi } from "zustand";

import { type Calculator, newCalculator } from "@/rules/calculator/state";
import { DEFAULT_RATE } from "@/rules/tax/tax";
import { pressTime, type TimeKey } from "@/rules/time/timeCalculator";

import { allow } from "./access";
import { logTime } from "./historyLog";

export const useTimeCalculator = create<Calculator>(() => newCalculator(DEFAULT_RATE));

export const timeStore: StoreApi<Calculator> = useTimeCalculator;

export function pressTimeKey(key: TimeKey): void {
  if (!allow("TimeMode")) return;
  const { state, row } = pressTime(useTimeCalculator.getState(), key);
  useTimeCalculator.setState(state, true);
  if (row) logTime(row);
}
