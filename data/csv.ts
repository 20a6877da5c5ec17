import Papa from "papaparse";

import { formatClock } from "@/rules/time/clock";
import type { CountedEntry } from "@/rules/work/hours";

/** What a spreadsheet would run as a formula, or turn into a number, date or truth value. */
const NOT_TEXT =
  /^\s*[=+\-@＝＋－＠−]|^(?=.*[\d０-９])[\d０-９\s.,:/%¥$()eE+\-年月日]+$|^(true|false)$/i;

/** UTF-8 text with a BOM and CRLF line ends. Every time and duration is H:MM. */
export function entriesCsv(
  header: readonly string[],
  name: string,
  rows: readonly CountedEntry[],
): string {
  const person = NOT_TEXT.test(name) ? `'${name}` : name;
  const data = rows.map(({ entry, worked, night, overtime }) => [
    person,
    entry.date,
    ...[entry.inMin, entry.outMin, entry.breakMin, worked, night, overtime].map(formatClock),
  ]);
  return `\uFEFF${Papa.unparse([[...header], ...data], { newline: "\r\n" })}\r\n`;
}
