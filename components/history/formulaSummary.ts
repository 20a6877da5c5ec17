import type { Catalogue } from "@/locales/en";
import { formulaText } from "@/rules/calculator/formula";
import type { HistoryItem } from "@/rules/history";

/** The start of a formula, which is all that a card has room for. */
export function formulaSummary({ tokens }: HistoryItem, t: Catalogue): string {
  const shown = tokens.slice(0, 40);
  return formulaText(shown, t.calculator.taxWords) + (shown.length < tokens.length ? " …" : "");
}
