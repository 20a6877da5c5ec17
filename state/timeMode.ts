import { create } from "zustand";

import type { ShiftField } from "@/rules/time/shift";
import {
  NEW_TIME_CALCULATOR,
  pressTime,
  type TimeCalculator,
  type TimeKey,
} from "@/rules/time/timeCalculator";

import { allow } from "./access";
import { logTime } from "./historyLog";

export const useTimeCalculator = create<TimeCalculator>(() => NEW_TIME_CALCULATOR);

export function pressTimeKey(key: TimeKey): void {
  if (!allow("TimeMode")) return;
  const { state, row } = pressTime(useTimeCalculator.getState(), key);
  useTimeCalculator.setState(state, true);
  if (row) logTime(row);
}

type ShiftForm = Record<ShiftField | "regular", string>;

export const useShiftForm = create<ShiftForm>(() => ({
  inMin: "",
  outMin: "",
  breakMin: "",
  regular: "",
}));

export function editShift(field: keyof ShiftForm, text: string): void {
  if (allow("TimeMode")) useShiftForm.setState({ [field]: text });
}
