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

export type TypingKey = DigitKey | "point" | "backspace";

/** Typed text with the 0 that stands in for nothing, or before a point. */
export function asShown(typed: string): string {
  return typed === "" || typed.startsWith(".") ? `0${typed}` : typed;
}

/** Exactly what has been typed after one more key, so that erasing it all leaves nothing. */
export function typeKey(typed: string, key: TypingKey, room: number = DISPLAY_DIGITS): string {
  if (key === "backspace") return typed.slice(0, -1);
  if (key === "point") return typed.includes(".") ? typed : `${typed}.`;
  return typeDigits(typed, key, typed.startsWith(".") ? room - 1 : room);
}

export function eraseLast(entry: string): string {
  return entry.slice(0, -1) || "0";
}
