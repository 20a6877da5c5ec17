import type { Catalogue } from "@/locales/en";
import { closersText, formulaText } from "@/rules/calculator/formula";
import { AMOUNTS } from "@/rules/calculator/notation";
import { formulaOfRow, type HistoryItem, notationOf, otherTaxFigure } from "@/rules/history";

/** A card has room for the start of a formula. */
const TOKENS_SHOWN = 15;

/** A row's formula, with the memory key that closed it and the tax that it came to. */
export function formulaSummary(item: HistoryItem, { calculator }: Catalogue): string {
  const { mode, tokens, closedBy } = item;
  const shown = formulaOfRow({ mode, tokens: tokens.slice(0, TOKENS_SHOWN) });
  const other = otherTaxFigure(item);
  return [
    formulaText(shown, calculator.taxWords, notationOf(mode)),
    shown.length < tokens.length ? " …" : "",
    closersText(closedBy ? [closedBy] : []),
    other ? calculator.withFigure(calculator.taxWords[other.name], AMOUNTS.show(other.value)) : "",
  ].join("");
}
