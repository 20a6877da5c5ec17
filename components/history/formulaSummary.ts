import type { Catalogue } from "@/locales/en";
import { formulaText, KEY_SIGNS } from "@/rules/calculator/formula";
import { AMOUNTS } from "@/rules/calculator/notation";
import { formulaOfRow, type HistoryItem, notationOf, otherTaxFigure } from "@/rules/history";

/** What three lines of a narrow card hold: a whole formula, or its start and its count. */
const TOKENS_WHOLE = 13;
const TOKENS_OF_START = 7;

/** A formula, cut between numbers if a card has no room for it. */
export function formulaSummary({ mode, tokens }: HistoryItem, t: Catalogue): string {
  const isWhole = tokens.length <= TOKENS_WHOLE;
  const shown = formulaOfRow({ mode, tokens: isWhole ? tokens : tokens.slice(0, TOKENS_OF_START) });
  const text = formulaText(shown, t.calculator.taxWords, notationOf(mode));
  if (isWhole) return text;
  return `${text} … ${t.history.numbers(tokens.filter(({ type }) => type === "num").length)}`;
}

/** What stands with a row's result: its tax, and the memory key that closed it. */
export function resultMark(item: HistoryItem, t: Catalogue): string {
  const other = otherTaxFigure(item);
  const figure = other && `${t.calculator.taxWords[other.name]} ${AMOUNTS.show(other.value)}`;
  return [figure, item.closedBy && KEY_SIGNS[item.closedBy]].filter(Boolean).join(" · ");
}
