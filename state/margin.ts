import { create } from "zustand";

import {
  BLANK_MARGIN_FORM,
  editMargin,
  type MarginField,
  type MarginForm,
  type MarginMode,
  switchMarginMode,
} from "@/rules/margin";

import { allow } from "./access";

export const useMargin = create<MarginForm>(() => BLANK_MARGIN_FORM);

export function typeInMargin(field: MarginField, text: string): void {
  if (allow("Margin")) useMargin.setState((form) => editMargin(form, field, text));
}

export function chooseMarginMode(mode: MarginMode): void {
  useMargin.setState((form) => switchMarginMode(form, mode));
}

export function clearMargin(): void {
  useMargin.setState(({ mode }) => ({ ...BLANK_MARGIN_FORM, mode }));
}
