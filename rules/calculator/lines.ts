import { type Chain, EMPTY_CHAIN, type Fault, feedAll, isFault } from "./evaluate";
import { taxesItem } from "./formula";
import { isOperator, op, type Operator, PERCENT, type Token } from "./tokens";

/** One line of a formula as a list: a number, or a step that works on the running total. */
export interface Line {
  /** Counts up through the formula as it was opened. Inserted lines continue the count. */
  id: number;
  operator: Operator | null;
  number: Token | null;
  /** With a number, the steps that work on that number alone. Without, the line's one step. */
  steps: Token[];
}

function belongsTo(line: Line, step: Token): boolean {
  if (!line.number) return false;
  const isPercentage = step.value === PERCENT && line.steps.length === 0;
  return line.id === 0 || isPercentage || taxesItem(step);
}

export function linesOf(tokens: readonly Token[]): Line[] {
  const lines: Line[] = [];
  let operator: Operator | null = null;
  for (const token of tokens) {
    const [id, last] = [lines.length, lines.at(-1)];
    if (token.type === "num") {
      lines.push({ id, operator, number: token, steps: [] });
      operator = null;
    } else if (isOperator(token.value)) operator = token.value;
    else if (last && belongsTo(last, token)) last.steps.push(token);
    else lines.push({ id, operator: null, number: null, steps: [token] });
  }
  return lines;
}

/** The steps that count. A multiplier or divisor is no item, so it bears no tax of its own. */
export function stepsOf({ operator, steps }: Line): Token[] {
  return operator === "*" || operator === "/" ? steps.filter((step) => !taxesItem(step)) : steps;
}

function tokensOfLine(line: Line): Token[] {
  const { operator, number, steps } = line;
  if (!number) return steps;
  return (operator ? [op(operator), number] : [number]).concat(stepsOf(line));
}

export function tokensOfLines(lines: readonly Line[]): Token[] {
  return lines.flatMap(tokensOfLine);
}

/** The evaluation up to and including each line. A fault stands from its line to the end. */
export function runningChains(lines: readonly Line[]): (Chain | Fault)[] {
  let chain: Chain | Fault = EMPTY_CHAIN;
  return lines.map((line) => (chain = isFault(chain) ? chain : feedAll(chain, tokensOfLine(line))));
}
