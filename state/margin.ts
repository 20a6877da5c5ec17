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

export const useMargin = create<{ form: MarginForm }>(() => ({ form: BLANK_MARGIN_FORM }));

function change(to: (form: MarginForm) => MarginForm): void {
  useMargin.setState(({ form }) => ({ form: to(form) }));
}

export function typeInMargin(field: MarginField, text: string): void {
  if (allow("Margin")) change((form) => editMargin(form, field, text));
}

export function chooseMarginMode(mode: MarginMode): void {
  change((form) => switchMarginMode(form, mode));
}

export function clearMargin(): void {
  change(({ mode }) => ({ ...BLANK_MARGIN_FORM, mode }));
}
