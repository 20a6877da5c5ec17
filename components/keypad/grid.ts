/** A keypad's keys, row by row. A key that stands in several cells spans them. */
export interface Grid<Key> {
  rows: readonly (readonly Key[])[];
  /** Each row's share of the height. Rows without one count as 1. */
  weights?: readonly number[];
}

/** A key's place, in fractions of the keypad. */
export interface Cell<Key> {
  key: Key;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Safe areas and bars can press a keypad below the height that it wants. */
const ROOM_TO_SHRINK = 1.1;

function weightsOf({ rows, weights }: Grid<unknown>): number[] {
  return rows.map((_, row) => weights?.[row] ?? 1);
}

/** A keypad as near to `wanted` high as rows of `least` allow. Short of room, its rows are equal. */
export function fitGrid(
  grid: Grid<unknown>,
  wanted: number,
  least: number,
): { weights: number[]; height: number; minHeight: number } {
  const needs = (weights: readonly number[]): number =>
    Math.ceil((least / Math.min(...weights)) * weights.reduce((sum, weight) => sum + weight)) + 1;
  const own = weightsOf(grid);
  const weights = wanted >= needs(own) * ROOM_TO_SHRINK ? own : own.map(() => 1);
  const minHeight = needs(weights);
  return { weights, minHeight, height: Math.max(minHeight, Math.round(wanted)) };
}

export function cellsOf<Key>(grid: Grid<Key>): Cell<Key>[] {
  const weights = weightsOf(grid);
  const above = (row: number): number =>
    weights.slice(0, row).reduce((sum, weight) => sum + weight, 0);
  const height = above(weights.length);
  const cells = new Map<Key, Cell<Key>>();
  grid.rows.forEach((keys, row) =>
    keys.forEach((key, column) => {
      const first = cells.get(key) ?? { key, left: column / keys.length, top: above(row) / height };
      cells.set(key, {
        ...first,
        right: (column + 1) / keys.length,
        bottom: above(row + 1) / height,
      });
    }),
  );
  return [...cells.values()];
}

export function cellAt<Key>(
  cells: readonly Cell<Key>[],
  x: number,
  y: number,
): Cell<Key> | undefined {
  return cells.find((cell) => x >= cell.left && x < cell.right && y >= cell.top && y < cell.bottom);
}

type Percent = `${number}%`;

/** By its edges, so that neighbours round to the same pixel and leave no gap. */
export function placeOf({
  left,
  top,
  right,
  bottom,
}: Cell<unknown>): Record<"left" | "top" | "right" | "bottom", Percent> {
  const percent = (fraction: number): Percent => `${fraction * 100}%`;
  return {
    left: percent(left),
    top: percent(top),
    right: percent(1 - right),
    bottom: percent(1 - bottom),
  };
}
