import { type Chain, EMPTY_CHAIN, type Fault, feed, isFault } from "./evaluate";
import { isOperator, type TaxKey, type Token } from "./tokens";

/**
 * The formula on the display, newest token first. Each link keeps the evaluation up to itself,
 * so adding or taking back a token costs the same however long the formula is.
 */
export interface Tape {
  token: Token;
  chain: Chain;
  before: Tape | null;
  length: number;
  /** How many of the tokens are numbers. */
  numbers: number;
  /** The key that last taxed the running total or, failing that, first taxed an item. */
  taxedBy: TaxKey | null;
}

function link(before: Tape | null, token: Token): Tape | Fault {
  const chain = feed(before?.chain ?? EMPTY_CHAIN, token);
  if (isFault(chain)) return chain;
  const step = chain.taxed?.step;
  return {
    token,
    chain,
    before,
    length: (before?.length ?? 0) + 1,
    numbers: (before?.numbers ?? 0) + (token.type === "num" ? 1 : 0),
    taxedBy: step?.scope === "total" ? step.key : (before?.taxedBy ?? step?.key ?? null),
  };
}

export function extend(tape: Tape | null, tokens: readonly Token[]): Tape | Fault {
  let end = tape;
  for (const token of tokens) {
    const next = link(end, token);
    if (isFault(next)) return next;
    end = next;
  }
  return end ?? "unreadable";
}

/** The tape's tokens, oldest first: all of them, or the last `most`. */
export function tokensOf(tape: Tape | null, most: number = Infinity): Token[] {
  const tokens: Token[] = [];
  for (let at = tape; at && tokens.length < most; at = at.before) tokens.push(at.token);
  return tokens.reverse();
}

export function endsInOperator(tape: Tape | null): boolean {
  return tape?.token.type === "op" && isOperator(tape.token.value);
}

/** The tape up to its pending operator, or null when nothing is pending. */
export function upToPending(tape: Tape | null): Tape | null {
  let at = tape?.chain.pending ? tape : null;
  while (at && !endsInOperator(at)) at = at.before;
  return at;
}
