import { Decimal, DISPLAY_DIGITS, fitDisplay, plain } from "../number/decimal";
import { withCommas } from "../number/format";
import { isDecimalText } from "./evaluate";
import {
  isOperator,
  type Operator,
  readTaxStep,
  type TaxKey,
  type TaxStep,
  type Token,
} from "./tokens";

/** The words of a formula, in the user's language. */
export type TaxWords = Record<TaxKey | "tax", string>;

export const OPERATOR_SIGNS: Record<Operator, string> = { "+": "+", "-": "−", "*": "×", "/": "÷" };

/** Names what a tax step shows, such as `Tax-In 10%` or `Tax 10%`. */
export function taxLabel(step: TaxStep, words: TaxWords): string {
  return `${words[step.shows === "tax" ? "tax" : step.key]} ${step.rate}%`;
}

/** A stored operand as the display showed it. A squared total is stored with all its digits. */
export function operandText(value: string): string {
  if (!isDecimalText(value)) return value;
  const shown = value.length > DISPLAY_DIGITS ? fitDisplay(new Decimal(value)) : null;
  return withCommas(shown ? plain(shown) : value);
}

function tokenText({ type, value }: Token, words: TaxWords): string {
  if (type === "num") return operandText(value);
  if (isOperator(value)) return OPERATOR_SIGNS[value];
  const step = readTaxStep(value);
  if (!step) return value;
  const label = taxLabel({ ...step, shows: "amount" }, words);
  const text = step.shows === "tax" ? `${label} → ${words.tax}` : label;
  return step.scope === "item" ? `(${text})` : text;
}

export function formulaText(tokens: readonly Token[], words: TaxWords): string {
  return tokens.map((token) => tokenText(token, words)).join(" ");
}
