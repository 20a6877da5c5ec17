import { count } from "./count";

export const tax = {
  taxTotals: {
    entriesAre: "Entries are",
    exclusive: "Tax-exclusive",
    inclusive: "Tax-inclusive",
    exclusiveMark: "excl.",
    inclusiveMark: "incl.",
    addAt: (rate: number): string => `Add at ${rate}%`,
    listAt: (rate: number, lines: number): string => `${rate}% · ${count(lines, "line", "lines")}`,
    columns: { preTax: "Pre-tax", tax: "Tax", inclusive: "Inclusive" },
    grandTotal: "Grand total",
    invoice: (rate: number): string => `Invoice tax at ${rate}%, rounded once`,
    footnote: "Tax is rounded on each line, so totals may differ from an invoice by 1 yen or more.",
    empty: "Type an amount, then press its tax rate.",
    full: (most: string): string =>
      `A receipt holds ${most} lines. Note its totals, then clear it.`,
    clearAll: "Clear all",
    clearTitle: (lines: number): string => `Clear ${count(lines, "line", "lines")}?`,
  },
  settings: {
    tax: "Tax",
    rounding: "Rounding",
    roundings: { down: "Down", nearest: "Nearest", up: "Up" },
    roundingHint:
      "Tax-In rounds the tax, and Tax-Out the pre-tax part. Margin rounds the cost or price.",
    defaultRate: "Default tax rate",
  },
};
