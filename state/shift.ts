import { create } from "zustand";

import type { ShiftField } from "@/rules/time/shift";

import { allow } from "./access";

type ShiftForm = Record<ShiftField | "regular", string>;

const BLANK: ShiftForm = { inMin: "", outMin: "", breakMin: "", regular: "" };

/** Time Mode's Shift tab. */
export const useShift = create<{ texts: ShiftForm }>(() => ({ texts: BLANK }));

export function editShift(field: keyof ShiftForm, text: string): void {
  if (allow("TimeMode")) useShift.setState(({ texts }) => ({ texts: { ...texts, [field]: text } }));
}

export function clearShift(): void {
  useShift.setState({ texts: BLANK });
}
