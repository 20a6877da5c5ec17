import type { Catalogue } from "@/locales/en";
import { formatNumber } from "@/rules/number/format";
import type { TaxLine } from "@/rules/tax/totals";

export function lineMark(line: TaxLine, t: Catalogue): string {
  return line.inclusive ? t.taxTotals.inclusiveMark : t.taxTotals.exclusiveMark;
}

/** Such as `1,980 (8% excl.)`. */
export function lineName(line: TaxLine, t: Catalogue): string {
  return `${formatNumber(line.amount)} (${line.rate}% ${lineMark(line, t)})`;
}
