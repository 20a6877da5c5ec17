import { DISPLAY_DIGITS } from "./decimal";

const DIGIT_KEYS = ["0", "00", "1", "2", "3", "4", "5", "6", "7", "8", "9"] as const;
export type DigitKey = (typeof DIGIT_KEYS)[number];

export function isDigitKey(key: string): key is DigitKey {
  return (DIGIT_KEYS as readonly string[]).includes(key);
}

/** The entry after a digit key. 00 is two presses of 0, and digits past `room` are ignored. */
export function typeDigits(entry: string, key: DigitKey, room: number = DISPLAY_DIGITS): string {
  return [...key].reduce((text, digit) => {
    if (text === "0") return digit;
    return text.replace(".", "").length < room ? text + digit : text;
  }, entry);
}

export function typePoint(entry: string): string {
  return entry.includes(".") ? entry : `${entry}.`;
}

export function eraseLast(entry: string): string {
  return entry.slice(0, -1) || "0";
}
