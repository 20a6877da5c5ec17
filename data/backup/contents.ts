import * as v from "valibot";

import { OPERATOR_SIGNS } from "@/rules/calculator/formula";
import type { HistoryItem } from "@/rules/history";

import type { Schema } from "../schemaOf";
import {
  historyItemSchema,
  holidaySchema,
  instantSchema,
  personSchema,
  preferencesSchema,
  taxLineSchema,
  workEntrySchema,
} from "../schemas";
import { type Backup, BACKUP_PARTS, BACKUP_VERSION, Refusal } from "./format";

const list = v.array(v.unknown());

/** The fields of every version, by which a backup is told from another app's JSON. */
const LASTING_FIELDS = {
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  exportedAt: instantSchema,
  persons: list,
  entries: list,
  history: list,
  holidays: list,
  settings: preferencesSchema,
};

const outlineSchema = v.object({
  ...LASTING_FIELDS,
  taxLines: v.optional(list),
  lacks: v.optional(list),
});

function excerpt(value: unknown): string {
  if (typeof value === "object" && value !== null) return Array.isArray(value) ? "[…]" : "{…}";
  const text = JSON.stringify(value);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
}

function refusalOf([issue]: [v.GenericIssue, ...unknown[]], input: unknown, at: string): Refusal {
  const steps = issue.path ?? [];
  const names = steps.map(({ key }) => (typeof key === "number" ? `[${key}]` : `.${String(key)}`));
  const path = (at + names.join("")).replace(/^\./, "");
  const value = steps.length > 0 ? steps.at(-1)?.value : input;
  return new Refusal(
    value === undefined
      ? { kind: "missing", path }
      : { kind: "invalid", path, value: excerpt(value) },
  );
}

/** The rows of one list, none of which may repeat another's `key`. */
class Rows<T> {
  readonly rows: T[] = [];
  private readonly seen = new Set<unknown>();

  constructor(
    private readonly schema: Schema<T>,
    private readonly key?: keyof T & string,
  ) {}

  add(name: string, inputs: readonly unknown[]): Refusal | null {
    const { schema, key, rows, seen } = this;
    for (const input of inputs) {
      const result = v.safeParse(schema, input, { abortEarly: true });
      if (!result.success) return refusalOf(result.issues, input, `${name}[${rows.length}]`);
      const id = key ? result.output[key] : result.output;
      if (seen.has(id)) {
        const path = `${name}[${rows.length}]${key ? `.${key}` : ""}`;
        return new Refusal({ kind: "duplicate", path, value: excerpt(id) });
      }
      seen.add(id);
      rows.push(result.output);
    }
    return null;
  }
}

const OPERATORS_BY_SIGN = new Map(
  Object.entries(OPERATOR_SIGNS).map(([name, sign]) => [sign, name]),
);

/** A file may spell operators as the keys do, and may end a formula with its `=`. */
function withStoredOperators(item: HistoryItem): HistoryItem {
  const tokens = item.tokens.at(-1)?.value === "=" ? item.tokens.slice(0, -1) : item.tokens;
  // In place: the row is the schema's own copy, and a second would be kept at a larger size.
  item.tokens = tokens.map((token) => {
    const value = OPERATORS_BY_SIGN.get(token.value) ?? token.value;
    return value === token.value ? token : { ...token, value };
  });
  return item;
}

/** Checks a file's rows as they are read. Fields that a backup does not define are dropped. */
export class BackupContents {
  private readonly lists = {
    persons: new Rows(personSchema, "id"),
    entries: new Rows(workEntrySchema, "id"),
    history: new Rows(v.pipe(historyItemSchema, v.transform(withStoredOperators)), "id"),
    holidays: new Rows(holidaySchema, "date"),
    taxLines: new Rows(taxLineSchema, "id"),
    lacks: new Rows(v.picklist(BACKUP_PARTS)),
  };

  /** Held until the end, because the file may yet prove to be newer, or no backup at all. */
  private badRow: Refusal | null = null;

  add(name: string, rows: readonly unknown[]): void {
    const [, known] = Object.entries(this.lists).find(([key]) => key === name) ?? [];
    this.badRow ??= known?.add(name, rows) ?? null;
  }

  /** `outline` is the file with its lists empty. */
  finish(outline: Record<string, unknown>): Backup {
    const absent = Object.keys(LASTING_FIELDS).filter((name) => !(name in outline));
    if (absent.length > 1) throw new Refusal({ kind: "not-a-backup" });
    const { version } = outline;
    if (v.is(LASTING_FIELDS.version, version) && version > BACKUP_VERSION) {
      throw new Refusal({ kind: "newer-version", version });
    }
    const file = v.safeParse(outlineSchema, outline, { abortEarly: true });
    if (!file.success) throw refusalOf(file.issues, outline, "");
    if (this.badRow) throw this.badRow;
    this.checkPeople();
    const { persons, entries, history, holidays, taxLines, lacks } = this.lists;
    return {
      exportedAt: file.output.exportedAt,
      lacks: lacks.rows,
      data: {
        persons: persons.rows,
        entries: entries.rows,
        history: history.rows,
        holidays: holidays.rows,
        taxLines: taxLines.rows,
        settings: file.output.settings,
      },
    };
  }

  private checkPeople(): void {
    const { persons, entries } = this.lists;
    const ids = new Set(persons.rows.map((person) => person.id));
    const orphan = entries.rows.findIndex((entry) => !ids.has(entry.personId));
    if (orphan < 0) return;
    const value = excerpt(entries.rows[orphan]?.personId);
    throw new Refusal({ kind: "no-person", path: `entries[${orphan}].personId`, value });
  }
}
