import type { Catalogue } from "@/locales/en";
import { formulaText, KEY_SIGNS } from "@/rules/calculator/formula";
import { AMOUNTS } from "@/rules/calculator/notation";
import { formulaOfRow, type HistoryItem, notationOf, otherTaxFigure } from "@/rules/history";

const TOKENS_SHOWN = 25;

/** The start of a formula, which is all that a card has room for. */
export function formulaSummary({ mode, tokens }: HistoryItem, t: Catalogue): string {
  const shown = formulaOfRow({ mode, tokens: tokens.slice(0, TOKENS_SHOWN) });
  const text = formulaText(shown, t.calculator.taxWords, notationOf(mode));
  return shown.length < tokens.length ? `${text} …` : text;
}

/** What stands with a row's result: its tax, and the memory key that closed it. */
export function resultMark(item: HistoryItem, t: Catalogue): string {
  const other = otherTaxFigure(item);
  const figure = other && `${t.calculator.taxWords[other.name]} ${AMOUNTS.show(other.value)}`;
  return [figure, item.closedBy && KEY_SIGNS[item.closedBy]].filter(Boolean).join(" · ");
}
