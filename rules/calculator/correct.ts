import { Decimal } from "../number/decimal";
import { credit } from "./closing";
import { pressConstant } from "./constant";
import { shownNumber } from "./display";
import { evaluate, type Fault, isFault } from "./evaluate";
import { taxesItem } from "./formula";
import { type Line, linesOf, tokensOfLines } from "./lines";
import { entryToken, isFinished, withoutBlank } from "./operand";
import { record } from "./row";
import { type Calculator, type Entry, isClosed, type Step } from "./state";
import { endsInOperator, extend, tokensOf } from "./tape";
import { op, type Token } from "./tokens";

/** The formula in hand, with the entry as its last number and no operator left waiting. */
export function formulaToCheck(state: Calculator): Token[] {
  const { tape, entry } = withoutBlank(state);
  if (entry) return [...tokensOf(tape), entryToken(entry)];
  return tokensOf(tape && endsInOperator(tape) ? tape.before : tape);
}

/** The closed formula's share of GT and the memory follows its new result. */
function correctClosed(state: Calculator, tokens: readonly Token[]): Calculator | Fault {
  const [tape, result] = [extend(null, tokens), evaluate(tokens)];
  if (isFault(tape)) return tape;
  if (isFault(result)) return result;
  const difference = result.minus(shownNumber(state));
  return state.closers.reduce<Calculator | Fault>(
    (next, key) => (isFault(next) ? next : credit(next, key, difference)),
    { ...state, tape },
  );
}

/** The entry for a formula that ends in `number`. One that was not corrected stays as it was typed. */
function entryFor(number: Token, before: Entry | null): Entry {
  if (before && new Decimal(number.value).eq(entryToken(before).value)) return before;
  const isTypable = /^[\d.]{1,12}$/.test(number.value);
  return { text: number.value, origin: isTypable ? "typed" : "given", recalled: number.recalled };
}

/** The operator that waits after the corrected lines, if any. */
function waitingAfter(state: Calculator, lines: readonly Line[]): Token[] {
  const { tape, entry } = withoutBlank(state);
  if (!entry && tape && endsInOperator(tape)) return [tape.token];
  const entryId = entry && linesOf(formulaToCheck(state)).length - 1;
  if (lines.some(({ id }) => id === entryId)) return [];
  // A + shows the total and keeps the next digits off the last number, and = simply drops it.
  const last = tokensOfLines(lines.slice(-1)).at(-1);
  const wasItem = !entry && !isFinished(state);
  return last?.type === "num" || (taxesItem(last) && !wasItem) ? [op("+")] : [];
}

function correctOpen(state: Calculator, lines: readonly Line[]): Calculator | Fault {
  const tokens = [...tokensOfLines(lines), ...waitingAfter(state, lines)];
  const number = tokens.at(-1)?.type === "num" ? tokens.pop() : undefined;
  const tape = tokens.length > 0 ? extend(null, tokens) : null;
  if (isFault(tape)) return tape;
  const oldEntry = withoutBlank(state).entry;
  const entry = number ? entryFor(number, oldEntry) : null;
  const corrected = { ...state, tape, entry, madeConstant: false };
  // A constant that this formula has just made follows it, unless its own line has gone.
  const keepsOperand = tape?.chain.pending && (entry !== null || oldEntry === null);
  return state.madeConstant && keepsOperand ? pressConstant(corrected) : corrected;
}

/** Puts corrected lines in the place of the formula in hand. An open formula stays open. */
export function correct(before: Calculator, lines: readonly Line[]): Step | Fault {
  const state = { ...before, previous: null, remark: null, undo: null };
  const corrected = isClosed(state)
    ? correctClosed(state, tokensOfLines(lines))
    : correctOpen(state, lines);
  if (isFault(corrected)) return corrected;
  if (!isFinished(state) || isFinished(corrected)) return record(corrected);
  // It has lost the step that finished it, but its row must still follow.
  const tape = corrected.tape?.before ?? null;
  return { state: corrected, row: record({ ...corrected, tape, closers: ["equals"] }).row };
}
