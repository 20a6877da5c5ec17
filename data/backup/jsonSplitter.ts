import { Refusal } from "./format";

/** A backup nests five deep. */
const MAX_DEPTH = 32;

/** Characters in one row, and in all that lies outside the lists. A valid row fits, indented. */
const MAX_LENGTH = 3_000_000;

/** The depth inside a list of the root object. */
const IN_LIST = 2;

/** Whole strings and anything else but brackets. The bound keeps the engine's own stack small. */
const FILLER = /(?:[^"[\]{}]+|"[^"\\]*(?:\\[^][^"\\]*)*"){1,64}/y;

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal({ kind: "not-json" });
  }
}

/**
 * Reads a JSON object from pieces of text without ever holding it whole. It only finds where the
 * text can be cut, between the rows of the object's lists, and every character still goes through
 * `JSON.parse`. Without a JIT that is several times faster than a tokenizer written in JavaScript.
 */
export class JsonSplitter {
  private readonly members = new Map<string, unknown>();
  private unparsed = "";
  /** How much of `unparsed` has been searched for brackets. */
  private scanned = 0;
  private depth = 0;
  private outsideLength = 0;
  private list: { name: string; hasRows: boolean } | null = null;

  constructor(private readonly onRows: (list: string, rows: unknown[]) => void) {}

  write(piece: string): void {
    this.unparsed += piece;
    if (this.members.size === 0 && /^\s*[^\s{]/.test(this.unparsed)) {
      throw new Refusal({ kind: "not-a-backup" });
    }
    let rowsEnd = 0;
    for (let bracket = this.nextBracket(); bracket; bracket = this.nextBracket()) {
      this.depth += bracket === "[" || bracket === "{" ? 1 : -1;
      if (this.depth > MAX_DEPTH) throw new Refusal({ kind: "too-complex" });
      if (!this.list) {
        if (bracket === "[" && this.depth === IN_LIST) this.openList();
      } else if (this.depth === IN_LIST) {
        rowsEnd = this.scanned;
      } else if (this.depth < IN_LIST) {
        this.parseRows(this.list, this.take(this.scanned));
        this.list = null;
        rowsEnd = 0;
      }
    }
    if (this.list && rowsEnd > 0) this.parseRows(this.list, `${this.take(rowsEnd)}]`);
    if (Math.max(this.unparsed.length, this.outsideLength) > MAX_LENGTH) {
      throw new Refusal({ kind: "too-complex" });
    }
  }

  /** The object, with its lists empty: their rows have gone to `onRows`. */
  end(): Record<string, unknown> {
    if (this.list) throw new Refusal({ kind: "not-json" });
    this.parseMembers(this.unparsed);
    return Object.fromEntries(this.members);
  }

  /** Undefined at the end of the text, or at a string that has not ended yet. */
  private nextBracket(): string | undefined {
    for (;;) {
      const next = this.unparsed[this.scanned];
      if (next === "{" || next === "}" || next === "[" || next === "]") {
        this.scanned += 1;
        return next;
      }
      FILLER.lastIndex = this.scanned;
      if (!FILLER.test(this.unparsed)) return undefined;
      this.scanned = FILLER.lastIndex;
    }
  }

  private take(length: number): string {
    const text = this.unparsed.slice(0, length);
    this.unparsed = this.unparsed.slice(length);
    this.scanned -= length;
    return text;
  }

  private openList(): void {
    const members = this.parseMembers(`${this.take(this.scanned)}]}`);
    const [name = ""] = members.find(([, value]) => Array.isArray(value)) ?? [];
    this.list = { name, hasRows: false };
  }

  // Text that follows a cut starts with a comma, so it is parsed behind a stand-in, here and below.
  private parseMembers(text: string): [string, unknown][] {
    this.outsideLength += text.length;
    const members = Object.entries(parse(this.members.size > 0 ? `{"":0 ${text}` : text) as object);
    for (const [name, value] of members) this.members.set(name, value);
    return members;
  }

  private parseRows(list: { name: string; hasRows: boolean }, text: string): void {
    const rows = parse(list.hasRows ? `[0 ${text}` : `[${text}`) as unknown[];
    this.onRows(list.name, list.hasRows ? rows.slice(1) : rows);
    list.hasRows = true;
  }
}
