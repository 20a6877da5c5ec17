import Papa from "papaparse";

import { toAscii } from "@/rules/input/text";
import { formatClock } from "@/rules/time/clock";
import type { CountedEntry } from "@/rules/work/hours";

/** The words that a spreadsheet reads as part of a number, date or time. */
const NUMBER_WORDS = new RegExp(
  [
    "[年月日時分秒円元]|午[前後]|明治|大正|昭和|平成|令和",
    "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?",
    "^[mtshr](?=\\d+[./年-])", // An era's letter: R7.1.6
    "\\d ?[ap]m?$",
    "\\d\\.?[et](?=[\\d+-])", // 1E5, and the T of an ISO time
  ].join("|"),
  "gi",
);

/** False where a spreadsheet would run `text` as a formula, or turn it into another value. */
function staysText(text: string): boolean {
  // A Japanese spreadsheet reads full-width digits and signs as it does the plain ones.
  const plain = toAscii(text);
  if (/^[=+\-@]|^(true|false|#[a-z/0]+[!?]?)$/i.test(plain)) return false;
  return !/\d/.test(plain) || /[^\d\s.,:/%¥\\$€£()+-]/.test(plain.replace(NUMBER_WORDS, ""));
}

/** UTF-8 text with a BOM and CRLF line ends. Every time and duration is H:MM. */
export function entriesCsv(
  header: readonly string[],
  name: string,
  rows: readonly CountedEntry[],
): string {
  const person = staysText(name) ? name : `'${name}`;
  const data = rows.map(({ entry, worked, night, overtime }) => [
    person,
    entry.date,
    ...[entry.inMin, entry.outMin, entry.breakMin, worked, night, overtime].map(formatClock),
  ]);
  return `\uFEFF${Papa.unparse([[...header], ...data], { newline: "\r\n" })}\r\n`;
}
