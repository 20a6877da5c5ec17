import { formatNumber } from "@/rules/number/format";
import { type Total, TOTAL_PARTS, type TotalPart } from "@/rules/tax/totals";
import { fitFontSize } from "@/theme/sizing";

const SMALLEST_FONT = 10;
const COLUMN_GAP = 4;

/** A column is no narrower than this figure, which is as wide as its heading. */
const SHORTEST = "000,000";

export interface TableFit {
  fontSize: number;
  columns: { part: TotalPart; width: number }[];
}

function fitParts(
  parts: readonly TotalPart[],
  rows: readonly Total[],
  width: number,
  most: number,
): TableFit {
  const longest = (part: TotalPart): string =>
    rows
      .map((row) => formatNumber(row[part]))
      .reduce((a, b) => (b.length > a.length ? b : a), SHORTEST);
  const across = parts.map(longest).join("");
  const fontSize = fitFontSize(across, width - COLUMN_GAP * parts.length, most);
  if (fontSize < SMALLEST_FONT && parts.length > 1)
    return fitParts(parts.slice(1), rows, width, most);
  const columns = parts.map((part) => ({
    part,
    width: (width * longest(part).length) / across.length,
  }));
  return { fontSize, columns };
}

/** Shares `width` among the columns. Sums too long to be read side by side drop the leftmost. */
export function fitTable(rows: readonly Total[], width: number, most: number): TableFit {
  return fitParts(TOTAL_PARTS, rows, width, most);
}
