import { type DigitKey, eraseLast, typeDigits } from "../number/entry";

export type AmountKey = DigitKey | "sign" | "backspace" | "c";

/** The amount being typed for the next line of Tax Totals. */
export interface AmountEntry {
  digits: string;
  negative: boolean;
}

export const BLANK_AMOUNT: AmountEntry = { digits: "0", negative: false };

export function editAmount(entry: AmountEntry, key: AmountKey): AmountEntry {
  switch (key) {
    case "c":
      return BLANK_AMOUNT;
    case "sign":
      return { ...entry, negative: !entry.negative };
    case "backspace":
      return entry.digits === "0" ? BLANK_AMOUNT : { ...entry, digits: eraseLast(entry.digits) };
    default:
      return { ...entry, digits: typeDigits(entry.digits, key) };
  }
}

/** The amount as typed. A minus pressed first stands alone until the digits follow. */
export function amountText({ digits, negative }: AmountEntry): string {
  return negative ? `-${digits === "0" ? "" : digits}` : digits;
}

/** Whole yen, or null while there is nothing to add. */
export function amountValue(entry: AmountEntry): number | null {
  return entry.digits === "0" ? null : Number(amountText(entry));
}
