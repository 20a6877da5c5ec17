import { type Chain, EMPTY_CHAIN, type Fault, feed, isFault } from "./evaluate";
import { isOperator, type Token } from "./tokens";

/**
 * The formula on the display, newest token first. Each link keeps the evaluation up to itself,
 * so adding or taking back a token costs the same however long the formula is.
 */
export interface Tape {
  token: Token;
  chain: Chain;
  before: Tape | null;
  length: number;
}

export function extend(tape: Tape | null, first: Token, ...rest: Token[]): Tape | Fault {
  const chain = feed(tape?.chain ?? EMPTY_CHAIN, first);
  if (isFault(chain)) return chain;
  const next: Tape = { token: first, chain, before: tape, length: (tape?.length ?? 0) + 1 };
  const [following, ...others] = rest;
  return following ? extend(next, following, ...others) : next;
}

export function tokensOf(tape: Tape | null): Token[] {
  const tokens: Token[] = [];
  for (let link = tape; link; link = link.before) tokens.push(link.token);
  return tokens.reverse();
}

export function endsInOperator(tape: Tape | null): boolean {
  return tape?.token.type === "op" && isOperator(tape.token.value);
}

/** The tape up to its pending operator, or null when nothing is pending. */
export function upToPending(tape: Tape | null): Tape | null {
  let link = tape?.chain.pending ? tape : null;
  while (link && !endsInOperator(link)) link = link.before;
  return link;
}
