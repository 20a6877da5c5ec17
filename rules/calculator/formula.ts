import type { TaxRate } from "../tax/tax";
import type { Notation } from "./notation";
import type { Closer, Earlier } from "./state";
import {
  isOperator,
  type Operator,
  readTaxStep,
  type Register,
  type TaxKey,
  type TaxStep,
  type Token,
} from "./tokens";

/** The words of a formula, in the user's language. */
export interface TaxWords extends Record<TaxKey | "tax", string> {
  atRate: (word: string, rate: TaxRate) => string;
}

export const OPERATOR_SIGNS: Record<Operator, string> = { "+": "+", "-": "−", "*": "×", "/": "÷" };

export const KEY_SIGNS: Record<Closer | Register, string> = {
  equals: "=",
  "m-plus": "M+",
  "m-minus": "M−",
  gt: "GT",
  mr: "MR",
};

/** Keeps a number with its operator and its name when the formula wraps. */
const NO_BREAK = "\u00a0";

/** Names what a tax step shows, such as `Tax-In 10%` or `Tax 10%`. */
export function taxLabel(step: TaxStep, words: TaxWords): string {
  return words.atRate(words[step.shows === "tax" ? "tax" : step.key], step.rate);
}

/** `%`, or a tax step such as `→ Tax-In 10%`. */
export function stepText({ value }: Token, words: TaxWords): string {
  const step = readTaxStep(value);
  if (!step) return value;
  const amount = `→ ${taxLabel({ ...step, shows: "amount" }, words)}`;
  return step.shows === "tax" ? `${amount} → ${words.tax}` : amount;
}

export function taxesItem(token: Token | undefined): boolean {
  return token?.type === "op" && readTaxStep(token.value)?.scope === "item";
}

/** An item that was taxed by itself stands in brackets with its tax step. */
export function formulaText(tokens: readonly Token[], words: TaxWords, notation: Notation): string {
  const pieces = tokens.map((token, at) => {
    const { type, value, recalled } = token;
    const isBracketed = taxesItem(tokens[at + 1]);
    if (type === "num") {
      const name = recalled ? KEY_SIGNS[recalled] + NO_BREAK : "";
      return `${isBracketed ? "[" : ""}${name}${notation.show(value)} `;
    }
    if (isOperator(value)) return OPERATOR_SIGNS[value] + NO_BREAK;
    const step = stepText(token, words).replace(/ /g, NO_BREAK);
    return `${step}${taxesItem(token) && !isBracketed ? "]" : ""} `;
  });
  // An operator that waits for its number stays on the line of the one before it.
  return pieces
    .join("")
    .trimEnd()
    .replace(/ (?=[+−×÷]$)/, NO_BREAK);
}

export function closersText(closers: readonly Closer[]): string {
  return closers.map((key) => NO_BREAK + KEY_SIGNS[key]).join("");
}

/** Such as `980 × 3 = 2,940 M+`, or `500 M−` for a bare number. */
export function earlierText(earlier: Earlier, words: TaxWords, notation: Notation): string {
  const { tokens, result, closers } = earlier;
  const formula = formulaText(tokens, words, notation);
  if (tokens.length === 1) return formula + closersText(closers);
  const memoryKeys = closers.filter((key) => key !== "equals");
  return `${formula} =${NO_BREAK}${notation.show(result)}${closersText(memoryKeys)}`;
}
