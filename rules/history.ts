import { evaluate, evaluateChain, type Fault, isFault } from "./calculator/evaluate";
import { AMOUNTS, type Notation, TIMES } from "./calculator/notation";
import { type MemoryKey, num, readTaxStep, type TaxKey, type Token } from "./calculator/tokens";
import { readSignedTime } from "./input/time";
import { Decimal, exact, plain } from "./number/decimal";
import type { Stamped } from "./records";
import { decimalHours, formatClock, hoursToMinutes, MAX_MINUTES } from "./time/clock";

export const HISTORY_MODES = ["calc", "tax", "time"] as const;
export type HistoryMode = (typeof HISTORY_MODES)[number];

/** What a row holds of its calculation. */
export interface Calculated {
  mode: HistoryMode;
  /** A time's numbers are written H:MM. */
  tokens: Token[];
  /** A decimal number. For a time it is the hours, to 2 places. */
  result: string;
}

export interface HistoryItem extends Stamped, Calculated {
  /** Set when M+ or M− closed it. */
  closedBy?: MemoryKey;
  note: string;
  saved: boolean;
}

export function notationOf(mode: HistoryMode): Notation {
  return mode === "time" ? TIMES : AMOUNTS;
}

function mapNumbers(tokens: readonly Token[], change: (value: string) => string): Token[] {
  return tokens.map((token) => (token.type === "num" ? num(change(token.value)) : token));
}

/** A formula and its result as a row holds them. */
export function asRow(tokens: Token[], result: string, notation: Notation): Calculated {
  if (notation === TIMES) {
    const clocks = mapNumbers(tokens, (minutes) => formatClock(Number(minutes)));
    return { mode: "time", tokens: clocks, result: decimalHours(Number(result)) };
  }
  const isTaxed = tokens.some(({ type, value }) => type === "op" && readTaxStep(value));
  return { mode: isTaxed ? "tax" : "calc", tokens, result };
}

/** A row's formula as the evaluator takes it. What is not a time stays unreadable. */
export function formulaOfRow({ mode, tokens }: Pick<Calculated, "mode" | "tokens">): Token[] {
  if (mode !== "time") return tokens;
  return mapNumbers(tokens, (clock) => {
    const time = readSignedTime(clock);
    return time.ok ? String(time.value) : `${clock}?`;
  });
}

export function workOut(tokens: Token[], notation: Notation): Calculated | Fault {
  const result = evaluate(tokens);
  if (isFault(result)) return result;
  if (notation === TIMES && !result.isInteger()) return "unreadable";
  if (notation === TIMES && result.abs().gt(MAX_MINUTES)) return "overflow";
  return asRow(tokens, plain(result), notation);
}

export function resultText(mode: HistoryMode, result: string): string {
  return notationOf(mode).show(
    mode === "time" ? String(hoursToMinutes(result)) : plain(new Decimal(result)),
  );
}

/** The result for the calculator. A time goes as exact hours: 45:20 is 45⅓, not 45.33. */
export function resultToSend({ mode, result }: Calculated): string {
  return exact(mode === "time" ? new Decimal(hoursToMinutes(result)).div(60) : new Decimal(result));
}

/** For a row that ends in a tax step, the figure that its result is not: as a rule, the tax. */
export function otherTaxFigure({
  tokens,
}: Calculated): { name: TaxKey | "tax"; value: string } | null {
  if (readTaxStep(tokens.at(-1)?.value ?? "")?.scope !== "total") return null;
  const chain = evaluateChain(tokens);
  if (isFault(chain) || !chain.taxed) return null;
  const { step, split } = chain.taxed;
  if (step.shows === "amount") return { name: "tax", value: plain(split.tax) };
  return { name: step.key, value: plain(step.key === "tax-in" ? split.inclusive : split.preTax) };
}
