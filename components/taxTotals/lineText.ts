import type { Catalogue } from "@/locales/en";
import { formatNumber } from "@/rules/number/format";
import { unitPrice } from "@/rules/tax/lines";
import type { TaxLine } from "@/rules/tax/totals";

function basisMark(line: TaxLine, t: Catalogue): string {
  return line.inclusive ? t.taxTotals.inclusiveMark : t.taxTotals.exclusiveMark;
}

/** Such as `1,980 (8% excl.)`. */
export function lineName(line: TaxLine, t: Catalogue): string {
  return t.taxTotals.lineName(formatNumber(line.amount), line.rate, basisMark(line, t));
}

/** Such as `#3 excl. 98×3`, with the rate where the line's list does not give it. */
export function lineDetails(
  line: TaxLine,
  number: number,
  withRate: boolean,
  t: Catalogue,
): string {
  const price = unitPrice(line);
  return [
    t.taxTotals.lineNumber(number),
    withRate && `${line.rate}%`,
    basisMark(line, t),
    price !== null && `${formatNumber(price)}×${formatNumber(line.quantity ?? 1)}`,
  ]
    .filter(Boolean)
    .join(" ");
}
