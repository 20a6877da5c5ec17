import * as v from "valibot";

import type { Token } from "@/rules/calculator/tokens";
import { OPERATOR_SIGNS } from "@/rules/calculator/formula";
import type { HistoryItem } from "@/rules/history";
import type { UserData } from "@/rules/merge";

import {
  historyItemSchema,
  holidaySchema,
  instantSchema,
  personSchema,
  preferencesSchema,
  taxLineSchema,
  workEntrySchema,
} from "../schemas";
import { eachWithProgress, type Progress, stage } from "../storage/turns";
import { BACKUP_VERSION, type BackupProblem } from "./format";

class Refusal extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem.kind);
  }
}

const list = v.custom<unknown[]>(Array.isArray);

const envelopeSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  persons: list,
  entries: list,
  history: list,
  holidays: list,
  taxLines: v.optional(list, []),
  settings: preferencesSchema,
});

function excerpt(value: unknown): string {
  if (typeof value === "object" && value !== null) return Array.isArray(value) ? "[…]" : "{…}";
  const text = JSON.stringify(value);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
}

function valid<T>(schema: v.GenericSchema<unknown, T>, input: unknown, at: string): T {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const steps = result.issues[0].path ?? [];
  const names = steps.map(({ key }) => (typeof key === "number" ? `[${key}]` : `.${String(key)}`));
  const path = (at + names.join("")).replace(/^\./, "");
  const value = steps.length > 0 ? steps.at(-1)?.value : input;
  throw new Refusal(
    value === undefined
      ? { kind: "missing", path }
      : { kind: "invalid", path, value: excerpt(value) },
  );
}

const BATCH = 200;

/** The rows of one list, none of which may repeat another's `key`. */
async function validRows<T>(
  name: string,
  inputs: readonly unknown[],
  schema: v.GenericSchema<unknown, T>,
  key: keyof T & string,
  progress: Progress = () => undefined,
): Promise<T[]> {
  const rows: T[] = [];
  const seen = new Set<unknown>();
  const starts = Array.from({ length: Math.ceil(inputs.length / BATCH) }, (_, n) => n * BATCH);
  await eachWithProgress(starts, progress, (start) => {
    for (const input of inputs.slice(start, start + BATCH)) {
      const at = `${name}[${rows.length}]`;
      const row = valid(schema, input, at);
      if (seen.has(row[key])) {
        throw new Refusal({ kind: "duplicate", path: `${at}.${key}`, value: excerpt(row[key]) });
      }
      seen.add(row[key]);
      rows.push(row);
    }
  });
  return rows;
}

const OPERATORS_BY_SIGN = new Map(
  Object.entries(OPERATOR_SIGNS).map(([name, sign]) => [sign, name]),
);

/** A file may spell operators as the keys do, and may end a formula with its `=`. */
function withStoredOperators(item: HistoryItem): HistoryItem {
  const stored = ({ type, value }: Token): Token => ({
    type,
    value: OPERATORS_BY_SIGN.get(value) ?? value,
  });
  const tokens = item.tokens.at(-1)?.value === "=" ? item.tokens.slice(0, -1) : item.tokens;
  return { ...item, tokens: tokens.map(stored) };
}

function parseJson(text: string): unknown {
  // The mark of bytes that were not UTF-8. An export writes a real U+FFFD as an escape.
  if (text.includes("\uFFFD")) throw new Refusal({ kind: "not-utf8" });
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ""));
  } catch {
    throw new Refusal({ kind: "not-json" });
  }
}

async function validData(json: unknown, progress: Progress): Promise<UserData> {
  if (!v.is(v.object({ version: v.unknown() }), json)) throw new Refusal({ kind: "not-a-backup" });
  if (typeof json.version === "number" && json.version > BACKUP_VERSION) {
    throw new Refusal({ kind: "newer-version", version: json.version });
  }
  const file = valid(envelopeSchema, json, "");
  const persons = await validRows("persons", file.persons, personSchema, "id");
  const holidays = await validRows("holidays", file.holidays, holidaySchema, "date");
  const taxLines = await validRows("taxLines", file.taxLines, taxLineSchema, "id");
  const entries = await validRows(
    "entries",
    file.entries,
    workEntrySchema,
    "id",
    stage(progress, 0, 0.3),
  );
  const personIds = new Set(persons.map((person) => person.id));
  const orphan = entries.findIndex((entry) => !personIds.has(entry.personId));
  if (orphan >= 0) {
    const value = excerpt(entries[orphan]?.personId);
    throw new Refusal({ kind: "no-person", path: `entries[${orphan}].personId`, value });
  }
  const itemSchema = v.pipe(historyItemSchema, v.transform(withStoredOperators));
  const history = await validRows(
    "history",
    file.history,
    itemSchema,
    "id",
    stage(progress, 0.3, 1),
  );
  return { persons, entries, history, holidays, taxLines, settings: file.settings };
}

export type ParsedBackup = { data: UserData } | { problem: BackupProblem };

/** Checks a whole file and touches nothing. Fields that a backup does not define are dropped. */
export async function parseBackup(text: string, progress: Progress): Promise<ParsedBackup> {
  try {
    return { data: await validData(parseJson(text), progress) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem };
    throw error;
  }
}
