import { Decimal } from "../number/decimal";
import { credit } from "./closing";
import { shownNumber } from "./display";
import { evaluate, type Fault, isFault } from "./evaluate";
import { type Line, linesOf, tokensOfLines } from "./lines";
import { entryToken, withoutBlank } from "./operand";
import { record } from "./row";
import { type Calculator, type Entry, isClosed, type Step } from "./state";
import { endsInOperator, extend, tokensOf } from "./tape";
import type { Token } from "./tokens";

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

function correctOpen(state: Calculator, lines: readonly Line[]): Calculator | Fault {
  const { tape: old, entry } = withoutBlank(state);
  const lastId = linesOf(formulaToCheck(state)).length - 1;
  // With the entry's line removed, its operator waits again, so the next digits start a new number.
  const waits = endsInOperator(old) && !(entry && lines.some(({ id }) => id === lastId));
  const tokens = [...tokensOfLines(lines), ...(old && waits ? [old.token] : [])];
  const number = tokens.at(-1)?.type === "num" ? tokens.pop() : undefined;
  const tape = tokens.length > 0 ? extend(null, tokens) : null;
  if (isFault(tape)) return tape;
  const madeConstant = state.madeConstant && endsInOperator(tape);
  return { ...state, tape, madeConstant, entry: number ? entryFor(number, entry) : null };
}

/** Puts corrected lines in the place of the formula in hand. An open formula stays open. */
export function correct(before: Calculator, lines: readonly Line[]): Step | Fault {
  const state = { ...before, previous: null, remark: null, undo: null };
  const corrected = isClosed(state)
    ? correctClosed(state, tokensOfLines(lines))
    : correctOpen(state, lines);
  return isFault(corrected) ? corrected : record(corrected);
}
