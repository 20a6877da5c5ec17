import { readFileSync } from "node:fs";
import { join } from "node:path";

const WORDS = {
  "+": "add",
  "-": "subtract",
  "*": "multiply",
  "/": "divide",
  "=": "equals",
  "%": "percent",
  "00": "00",
  in: "tax-in",
  out: "tax-out",
  GT: "gt",
  K: "constant",
  "M+": "m-plus",
  "M-": "m-minus",
  MR: "mr",
  AC: "ac",
  C: "c",
  BS: "backspace",
  "+/-": "sign",
};

/** `12 * 00 in` as key names. Numbers are typed digit by digit, `r8` is the switch and `@8` adds a line. */
export function keysOf(script) {
  return script.split(" ").flatMap((word) => {
    if (/^[r@]\d+$/.test(word)) return word.replace("r", "rate-").replace("@", "add-");
    return WORDS[word] ?? [...word].map((char) => (char === "." ? "point" : char));
  });
}

export function testIdsOf(script) {
  return keysOf(script).map((key) => (key.startsWith("rate-") ? key : `key-${key}`));
}

/** Rows of `[keys, display, rounding]`, each from a fresh install at 10%. */
export const KEYPAD_CASES = readFileSync(join(__dirname, "../cases/keypad.tsv"), "utf8")
  .trim()
  .split("\n")
  .slice(1)
  .map((line) => line.replace("\t-", "\t−").split("\t"));
