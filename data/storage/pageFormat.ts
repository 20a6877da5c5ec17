import * as v from "valibot";

const STORAGE_VERSION = 2;

/**
 * A page takes no new row past this many characters. At 3 bytes each, and with room for its rows
 * to be edited, that keeps every value under 1 MB, half of what Android can read back.
 */
const PAGE_CHARS = 100_000;

export interface RowFormat<T> {
  schema: v.GenericSchema<unknown, T>;
  idOf(row: T): string;
  /** Makes one row of two with the same id. Without it, the later counts. */
  combine?(earlier: T, later: T): T;
  /** Fewer rows a page make a save cheaper. Without it, only the size limits a page. */
  pageRows?: number;
  /** Set where there are too many pages to read them all for one change. */
  isLong?: boolean;
}

export interface Contents<T> {
  rows: readonly T[];
  /** Ids whose copies on the shelf's earlier pages no longer count. */
  hides: readonly string[];
  /** About the length of its text, or more. */
  chars: number;
}

/** A read that `failed` may succeed next time. A `damaged` value was read, and is no page. */
export type Unreadable = "failed" | "damaged";

export function pageText(rows: readonly unknown[], hides: readonly string[] = []): string {
  return JSON.stringify({ version: STORAGE_VERSION, rows, ...(hides.length > 0 && { hides }) });
}

export function parsePage<T>(text: string, { schema }: RowFormat<T>): Contents<T> | "damaged" {
  const page = v.object({
    version: v.picklist([1, STORAGE_VERSION]),
    rows: v.array(schema),
    hides: v.optional(v.array(v.string()), []),
  });
  try {
    return { ...v.parse(page, JSON.parse(text), { abortEarly: true }), chars: text.length };
  } catch {
    return "damaged";
  }
}

export function sizeOf(row: unknown): number {
  return JSON.stringify(row).length;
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
    const fits = page && hasRoom(format, page.length, chars + size);
    chars = fits ? chars + size : size;
    if (fits) page.push(row);
    else pages.push([row]);
  }
  return pages;
}
