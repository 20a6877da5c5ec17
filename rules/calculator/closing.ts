import { Decimal, exact, fitDisplay, plain } from "../number/decimal";
import { shownNumber } from "./display";
import { type Fault, finish, isFault } from "./evaluate";
import { awaitsOperand, commit } from "./operand";
import { record } from "./row";
import { type Calculator, type Closer, type Constant, failed, isClosed, type Step } from "./state";
import { extend, type Tape } from "./tape";
import { num, op, PERCENT } from "./tokens";

/** Adds `amount` to the total that `key` feeds. */
export function credit(state: Calculator, key: Closer, amount: Decimal): Calculator | Fault {
  if (key === "equals") return { ...state, grandTotal: plain(amount.plus(state.grandTotal)) };
  const memory = amount.times(key === "m-plus" ? 1 : -1).plus(state.memory);
  return fitDisplay(memory) ? { ...state, memory: plain(memory) } : "overflow";
}

/** The operation that `=` has just finished, which another `=` repeats. */
export function lastOperation({ tape, closers }: Calculator): Constant | null {
  const chain = tape && closers.join() === "equals" ? finish(tape.chain) : null;
  const last = chain && !isFault(chain) ? chain.last : null;
  return last && { operator: last.operator, operand: exact(last.operand) };
}

/** What `key` adds to the number in hand: the repeat, a square or the constant. */
function impliedOperation(state: Calculator, key: Closer): Constant | null {
  if (isClosed(state)) return key === "equals" ? lastOperation(state) : null;
  const pending = state.tape?.chain.pending;
  if (pending) {
    const squares = awaitsOperand(state) && pending.operator === "*";
    return squares ? { operator: "*", operand: exact(pending.total) } : null;
  }
  const isNew = state.entry && (key === "equals" || state.entry.origin !== "total");
  return isNew ? state.constant : null;
}

/** `a × b % +` and `a × b % −`, Casio's order, as `a ± b %`. Null for any other formula. */
function asMarkUp(state: Calculator): Tape | Fault | null {
  const sign = awaitsOperand(state) ? state.tape : null;
  const percent = sign?.token.value === "+" || sign?.token.value === "-" ? sign.before : null;
  const share = percent?.token.value === PERCENT ? percent.before : null;
  if (!sign || !percent || share?.before?.token.value !== "*") return null;
  return extend(share.before.before, [sign.token, share.token, percent.token]);
}

/** The calculation with its tape complete, ready for `key` to close. */
function completed(state: Calculator, key: Closer): Calculator | Fault {
  // One result may go to both GT and the memory. Going to either again is a new calculation.
  const isOtherTotal = (closer: Closer): boolean => (closer === "equals") !== (key === "equals");
  if (isClosed(state) && state.closers.every(isOtherTotal)) return state;
  const committed = commit(state);
  const extra = impliedOperation(state, key);
  const tokens = extra ? [op(extra.operator), num(extra.operand)] : [];
  const tape = asMarkUp(state) ?? extend(committed.tape, tokens);
  if (isFault(tape)) return tape;
  const chain = finish(tape.chain);
  return isFault(chain) ? chain : { ...committed, tape };
}

/** `=`, M+ or M−. */
export function pressCloser(state: Calculator, key: Closer): Step {
  const isEquals = key === "equals";
  if (isEquals && state.closers.at(-1) === key && !lastOperation(state)) return { state };
  const ready = completed(state, key);
  if (isFault(ready)) return { state: failed(state, ready) };
  const closed = {
    ...ready,
    closers: [...ready.closers, key],
    resultCount: ready.resultCount + (isEquals ? 1 : 0),
  };
  const credited = credit(closed, key, new Decimal(shownNumber(closed)));
  return isFault(credited) ? { state: failed(state, credited) } : record(credited);
}
