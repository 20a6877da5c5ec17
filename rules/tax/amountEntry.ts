import { DISPLAY_DIGITS } from "../number/decimal";
import { type DigitKey, eraseLast, isDigitKey, typeDigits } from "../number/entry";
import { type LineAmount, unitPrice } from "./lines";

export type AmountKey = DigitKey | "sign" | "multiply" | "backspace" | "c";

/** The amount being typed for a line of Tax Totals. */
export interface AmountEntry {
  price: string;
  negative: boolean;
  /** Null until × is pressed, and empty until a digit follows. */
  quantity: string | null;
  /** Set while a stored or refused amount stands untouched: the entry that a digit starts from. */
  restart?: AmountEntry;
}

export const BLANK_AMOUNT: AmountEntry = { price: "0", negative: false, quantity: null };

/** A line's amount, ready to be typed over or edited. Only ± and C change its sign. */
export function entryOf(line: LineAmount): AmountEntry {
  const price = unitPrice(line);
  return {
    price: String(Math.abs(price ?? line.amount)),
    negative: line.amount < 0,
    quantity: price === null ? null : String(line.quantity),
    restart: { ...BLANK_AMOUNT, negative: line.amount < 0 },
  };
}

/** Price × quantity without the sign, or null past 12 digits. */
function product({ price, quantity }: AmountEntry): number | null {
  const yen = Number(price) * Number(quantity || 1);
  return yen < 10 ** DISPLAY_DIGITS ? yen : null;
}

/** A second × carries on from the product, as on the calculator. */
function multiply(entry: AmountEntry): AmountEntry {
  const yen = product(entry);
  return yen ? { ...entry, price: String(yen), quantity: "" } : entry;
}

function erase(entry: AmountEntry): AmountEntry {
  const { price, quantity } = entry;
  if (quantity !== null) return { ...entry, quantity: quantity ? quantity.slice(0, -1) : null };
  return price === "0" ? BLANK_AMOUNT : { ...entry, price: eraseLast(price) };
}

function append(entry: AmountEntry, key: DigitKey): AmountEntry {
  return entry.quantity === null
    ? { ...entry, price: typeDigits(entry.price, key) }
    : { ...entry, quantity: typeDigits(entry.quantity || "0", key) };
}

export function editAmount({ restart, ...entry }: AmountEntry, key: AmountKey): AmountEntry {
  if (isDigitKey(key)) return append(restart ?? entry, key);
  switch (key) {
    case "c":
      return BLANK_AMOUNT;
    case "backspace":
      return erase(entry);
    case "multiply":
      // On a stored line it asks for the quantity afresh.
      return multiply(restart ? { ...entry, quantity: null } : entry);
    case "sign":
      // Digits typed over a stored amount keep the sign that it shows.
      return { ...entry, negative: !entry.negative, restart: restart && editAmount(restart, key) };
  }
}

/** The price as typed. A minus pressed first stands alone until the digits follow. */
export function priceText({ price, negative }: AmountEntry): string {
  return negative ? `-${price === "0" ? "" : price}` : price;
}

/** What the entry would put on a line, or why it makes none. */
export function amountOf(entry: AmountEntry): LineAmount | "empty" | "too-large" {
  const yen = product(entry);
  if (yen === null) return "too-large";
  if (yen === 0) return "empty";
  const amount = entry.negative ? -yen : yen;
  const quantity = Number(entry.quantity);
  return quantity > 1 ? { amount, quantity } : { amount };
}
