import * as v from "valibot";

const STORAGE_VERSION = 1;

/**
 * A page takes no new row past this many characters. At 3 bytes each, and with room for its rows
 * to be edited, that keeps every value under 1 MB, half of what Android can read back.
 */
const PAGE_CHARS = 100_000;

export interface RowFormat<T> {
  schema: v.GenericSchema<unknown, T>;
  idOf: (row: T) => string;
  /** Fewer rows a page make a save cheaper. Without it, only the size limits a page. */
  pageRows?: number;
}

export interface Contents<T> {
  rows: readonly T[];
  chars: number;
}

export function pageText(rows: readonly unknown[]): string {
  return JSON.stringify({ version: STORAGE_VERSION, rows });
}

export function sizeOf(row: unknown): number {
  return JSON.stringify(row).length;
}

/** Throws unless the whole text is a page of this version with valid rows. */
export function parsePage<T>(text: string, { schema }: RowFormat<T>): Contents<T> {
  const page = v.object({ version: v.literal(STORAGE_VERSION), rows: v.array(schema) });
  return { rows: v.parse(page, JSON.parse(text), { abortEarly: true }).rows, chars: text.length };
}

export function hasRoom<T>(format: RowFormat<T>, rows: number, chars: number): boolean {
  return rows < (format.pageRows ?? Infinity) && chars <= PAGE_CHARS;
}

/** Rows cut into full pages. */
export function paginate<T>(rows: readonly T[], format: RowFormat<T>): T[][] {
  const pages: T[][] = [];
  let chars = 0;
  for (const row of rows) {
    const size = sizeOf(row);
    const page = pages.at(-1);
    if (page && hasRoom(format, page.length, chars + size)) {
      page.push(row);
      chars += size;
    } else {
      pages.push([row]);
      chars = size;
    }
  }
  return pages;
}
