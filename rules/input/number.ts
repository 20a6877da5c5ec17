import { Decimal, DISPLAY_DIGITS, plain } from "../number/decimal";
import { accept, andThen, type Reading, refuse } from "./reading";
import { toAscii } from "./text";

/** Which unit marks a field accepts around its number. */
export type NumberKind = "amount" | "percent" | "plain";

function withoutUnit(text: string, kind: NumberKind): string {
  if (kind === "percent") return text.replace(/\s*%$/, "");
  if (kind === "plain") return text;
  // Japanese Windows shows a backslash as ¥, and receipts close an amount with a dash: ¥1,980-.
  return text.replace(/^(-?)\s*[¥\\]\s*(.+?)(?:\.?-)?$/, "$1$2").replace(/\s*円$/, "");
}

/** The one reader of number fields. */
export function readNumber(typed: string, kind: NumberKind): Reading<Decimal> {
  const text = toAscii(typed);
  if (!text) return refuse("missing");
  const [, sign, body = ""] = /^([+-]?)\s*([\d.,]+)$/.exec(withoutUnit(text, kind)) ?? [];
  if (!/\d/.test(body)) return refuse("not-a-number");
  if (body.split(".").length > 2) return refuse("two-points");
  if (!/^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/.test(body)) return refuse("misplaced-comma");
  const size = new Decimal(body.replace(/,/g, ""));
  if (plain(size).replace(".", "").length > DISPLAY_DIGITS) return refuse("too-many-digits");
  return accept(sign === "-" && !size.isZero() ? size.negated() : size);
}

export function notNegative(value: Decimal): Reading<Decimal> {
  return value.isNegative() ? refuse("negative") : accept(value);
}

export function positive(value: Decimal): Reading<Decimal> {
  return value.isZero() ? refuse("zero") : notNegative(value);
}

export function readWholeYen(typed: string): Reading<number> {
  return andThen(andThen(readNumber(typed, "amount"), notNegative), (yen) =>
    yen.isInteger() ? accept(yen.toNumber()) : refuse("not-whole"),
  );
}

function lacksOneCharacter(shorter: string, longer: string): boolean {
  return [...longer].some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);
}

/** One key pressed inside a number that the app itself grouped. Its commas no longer fit, so they go. */
export function afterEditOfGrouped(grouped: string, edited: string): string {
  const isOneKey =
    Math.abs(grouped.length - edited.length) === 1 &&
    (lacksOneCharacter(grouped, edited) || lacksOneCharacter(edited, grouped));
  return isOneKey && grouped.includes(",") ? edited.replace(/,/g, "") : edited;
}
