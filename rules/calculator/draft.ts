import type { Problem } from "../input/reading";
import { Decimal, plain } from "../number/decimal";
import { typeKey, type TypingKey } from "../number/entry";
import { type Line, linesOf, stepsOf, tokensOfLines } from "./lines";
import type { Notation } from "./notation";
import { isOperatorKey, OPERATOR_KEYS, type OperatorKey } from "./state";
import { MAX_TOKENS, num, readTaxStep, type TaxStep, taxToken, type Token } from "./tokens";

export type DraftKey = TypingKey | OperatorKey | "sign" | "c" | "equals";

/** A formula while it is being corrected. Nothing outside it changes until it is taken up. */
export interface Draft {
  lines: readonly Line[];
  /** The index of the line that the keys work on. */
  selected: number | null;
  /** What has been typed over that line's number. */
  typed: { text: string; negative: boolean } | null;
  /** Why the typed text is not yet a number. The line stays selected until it is one. */
  problem: Problem | null;
  /** Whether the selected line was inserted and has had no digit. Leaving it takes it out again. */
  isBlank: boolean;
  nextId: number;
}

export function openDraft(tokens: readonly Token[]): Draft {
  const lines = linesOf(tokens);
  return {
    lines,
    selected: null,
    typed: null,
    problem: null,
    isBlank: false,
    nextId: lines.length,
  };
}

function splice(lines: readonly Line[], at: number, count: number, ...added: Line[]): Line[] {
  return lines.slice(0, at).concat(added, lines.slice(at + count));
}

/** Selects the line with this id, or none. */
export function selectLine(draft: Draft, id: number | null): Draft {
  const { selected, problem, isBlank } = draft;
  if (problem || (selected !== null && draft.lines[selected]?.id === id)) return draft;
  const lines = isBlank && selected !== null ? splice(draft.lines, selected, 1) : draft.lines;
  const index = lines.findIndex((line) => line.id === id);
  return { ...draft, lines, selected: index < 0 ? null : index, typed: null, isBlank: false };
}

/** The lines as corrected, or null while one of them is not a number. */
export function settledLines(draft: Draft): readonly Line[] | null {
  return draft.problem ? null : selectLine(draft, null).lines;
}

function negated(value: string): string {
  return plain(new Decimal(value).negated());
}

type Typed = NonNullable<Draft["typed"]>;

/** The first digit replaces the number, while ⌫ and ± work on the one that is there. */
function retype(
  held: Typed,
  isUntouched: boolean,
  key: TypingKey | "sign" | "c",
  room: number,
): Typed {
  if (key === "sign") return { ...held, negative: !held.negative };
  if (key === "c") return { text: "", negative: false };
  return { ...held, text: typeKey(isUntouched && key !== "backspace" ? "" : held.text, key, room) };
}

export function pressOnDraft(draft: Draft, key: DraftKey, notation: Notation): Draft {
  if (key === "equals") return selectLine(draft, null);
  const { lines, selected } = draft;
  const line = selected === null ? undefined : lines[selected];
  if (selected === null || !line?.number) return draft;
  const withLine = (change: Partial<Line>): Line[] =>
    splice(lines, selected, 1, { ...line, ...change });
  if (isOperatorKey(key)) {
    return line.operator ? { ...draft, lines: withLine({ operator: OPERATOR_KEYS[key] }) } : draft;
  }
  const { value } = line.number;
  if (key === "sign" && !draft.typed) {
    return { ...draft, lines: withLine({ number: num(negated(value)) }) };
  }
  const stored = { text: notation.typedFor(value.replace("-", "")), negative: value[0] === "-" };
  const typed = retype(draft.typed ?? stored, !draft.typed, key, notation.digits);
  const reading = notation.read(typed.text);
  const isBlank = draft.isBlank && typed.text === "";
  if (!reading.ok) return { ...draft, typed, isBlank, problem: reading.problem };
  const number = num(typed.negative ? negated(reading.value) : reading.value);
  return { ...draft, lines: withLine({ number }), typed, isBlank, problem: null };
}

function rescoped(steps: readonly Token[], scope: TaxStep["scope"]): Token[] {
  return steps.map((token) => {
    const step = readTaxStep(token.value);
    return step ? taxToken({ ...step, scope }) : token;
  });
}

/** Adds a line under the selected one, taxed as that one is. Null when the formula is full. */
export function insertLine(draft: Draft): Draft | null {
  const { lines, selected, problem, isBlank, nextId } = draft;
  const above = selected === null ? undefined : lines[selected];
  if (selected === null || !above || problem || isBlank) return draft;
  const isTaxedItem = above.number && above.steps.every(({ value }) => readTaxStep(value));
  const steps = isTaxedItem ? rescoped(stepsOf(above), "item") : [];
  const longer = splice(lines, selected + 1, 0, {
    id: nextId,
    operator: "+",
    number: num("0"),
    steps,
  });
  if (tokensOfLines(longer).length >= MAX_TOKENS) return null;
  const typed = { text: "", negative: false };
  return {
    lines: longer,
    selected: selected + 1,
    typed,
    problem,
    isBlank: true,
    nextId: nextId + 1,
  };
}

/** A line that moves to the top loses its operator, and keeps a minus as its sign. */
function asFirst(line: Line): Line {
  const { id, operator, number } = line;
  const signed = number && operator === "-" ? num(negated(number.value)) : number;
  return { id, operator: null, number: signed, steps: rescoped(stepsOf(line), "total") };
}

export function canRemoveLine({ lines, selected }: Draft): boolean {
  return selected !== null && (selected > 0 || lines.some((line) => line.operator));
}

export function removeLine(draft: Draft): Draft {
  if (draft.selected === null || !canRemoveLine(draft)) return draft;
  const rest = splice(draft.lines, draft.selected, 1);
  // Steps that are left with no number above them have nothing to work on.
  const [first, ...others] = rest.slice(rest.findIndex((line) => line.number));
  const lines = first?.operator ? [asFirst(first), ...others] : rest;
  return { ...draft, lines, selected: null, typed: null, problem: null, isBlank: false };
}
