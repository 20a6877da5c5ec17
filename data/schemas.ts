import * as v from "valibot";

import { isDecimalText } from "@/rules/calculator/evaluate";
import { MAX_TOKENS, MEMORY_KEYS, op, REGISTERS, type Token } from "@/rules/calculator/tokens";
import { HISTORY_MODES, type HistoryItem } from "@/rules/history";
import { characterCount, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/rules/input/text";
import { DISPLAY_DIGITS } from "@/rules/number/decimal";
import { ROUNDINGS } from "@/rules/number/rounding";
import type { License, Preferences } from "@/rules/settings";
import { isTaxRate, type TaxRate } from "@/rules/tax/tax";
import type { TaxLine } from "@/rules/tax/totals";
import { isDate } from "@/rules/time/calendar";
import { MINUTES_A_DAY } from "@/rules/time/clock";
import { crossesMidnight, workedMinutes } from "@/rules/time/shift";
import type { WorkEntry } from "@/rules/work/entry";
import type { Holiday } from "@/rules/work/holiday";
import { CLOSING_DAYS, type Person } from "@/rules/work/person";

import { type Schema, schemaOf } from "./schemaOf";

// The records as they are stored and exported. Tightening one can lock users out of their data.

function textWhere(test: (text: string) => boolean): Schema<string> {
  return v.custom<string>((input) => typeof input === "string" && test(input));
}

function textUpTo(most: number, least: number = 0): Schema<string> {
  return textWhere(
    (text) => text.length >= least && (text.length <= most || characterCount(text) <= most),
  );
}

function integerIn(least: number, most: number): Schema<number> {
  return v.custom<number>(
    (n) => typeof n === "number" && Number.isInteger(n) && n >= least && n <= most,
  );
}

const INSTANT = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)?)?$/;
const MAX_YEN = 10 ** DISPLAY_DIGITS - 1;

const id = textWhere((text) => /^[ -~]{1,64}$/.test(text));
const date = textWhere(isDate);
const yen = integerIn(0, MAX_YEN);
const rate = v.custom<TaxRate>(isTaxRate);
const clockTime = integerIn(0, MINUTES_A_DAY - 1);

export const instantSchema: Schema<string> = textWhere(
  (text) => INSTANT.test(text) && isDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
);

const stamped = { id, createdAt: instantSchema, updatedAt: v.optional(instantSchema) };

const preferences = { rounding: v.picklist(ROUNDINGS), defaultRate: rate };

export const preferencesSchema = schemaOf<Preferences>()(
  v.object({
    ...preferences,
    extraRate: v.optional(v.nullable(rate), null),
    linesInclusive: v.optional(v.boolean(), false),
  }),
);

/** A preference is stored only once chosen, so a default can never hide a choice. */
export type StoredSettings = License & Partial<Preferences>;

export const settingsSchema = schemaOf<StoredSettings>()(
  v.object({
    rounding: v.optional(preferences.rounding),
    defaultRate: v.optional(preferences.defaultRate),
    extraRate: v.optional(v.nullable(rate)),
    linesInclusive: v.optional(v.boolean()),
    firstLaunch: instantSchema,
    purchased: v.boolean(),
    purchaseToken: v.nullable(v.string()),
  }),
);

export const taxLineSchema = schemaOf<TaxLine>()(
  v.object({
    id,
    rate,
    amount: integerIn(-MAX_YEN, MAX_YEN),
    inclusive: v.boolean(),
    quantity: v.optional(integerIn(1, MAX_YEN)),
  }),
);

export const tokenSchema = schemaOf<Token>()(
  v.object({
    type: v.picklist(["num", "op"]),
    recalled: v.optional(v.picklist(REGISTERS)),
    // A bound on the characters keeps the longest row within one stored value.
    value: textWhere((text) => /^(?:[ !#-[\]-~]{1,64}|[^\0-\x1f\ud800-\udfff]{1,24})$/.test(text)),
  }),
);

const SHARED_TOKENS = new Map(
  ["+", "-", "*", "/", "%"].map((value): [string, Token] => [value, op(value)]),
);

/** Tokens are most of a large import's memory, so each is kept in its smallest form. */
function compact(token: Token): Token {
  const { type, value } = token;
  if (Object.keys(token).length > 2) return token;
  return (type === "op" && SHARED_TOKENS.get(value)) || { type, value };
}

export const historyItemSchema = schemaOf<HistoryItem>()(
  v.object({
    ...stamped,
    mode: v.picklist(HISTORY_MODES),
    tokens: v.pipe(v.array(tokenSchema), v.maxLength(MAX_TOKENS), v.mapItems(compact)),
    result: textWhere((text) => text.length <= 64 && isDecimalText(text)),
    closedBy: v.optional(v.picklist(MEMORY_KEYS)),
    note: textUpTo(MAX_NOTE_LENGTH),
    saved: v.boolean(),
  }),
);

export const personSchema = schemaOf<Person>()(
  v.object({
    ...stamped,
    name: textUpTo(MAX_NAME_LENGTH, 1),
    closingDay: v.picklist(CLOSING_DAYS),
    wageRegular: v.nullable(yen),
    wageWeekend: v.nullable(yen),
    wageHoliday: v.nullable(yen),
    transportPerDay: v.optional(yen, 0),
  }),
);

export const workEntrySchema = schemaOf<WorkEntry>()(
  v.pipe(
    v.object({
      ...stamped,
      personId: id,
      date,
      inMin: clockTime,
      outMin: clockTime,
      breakMin: integerIn(0, MINUTES_A_DAY),
      crossesMidnight: v.optional(v.boolean()),
    }),
    v.forward(
      v.check((entry) => workedMinutes(entry) >= 0),
      ["breakMin"],
    ),
    v.transform((entry) => ({ ...entry, crossesMidnight: crossesMidnight(entry) })),
  ),
);

export const holidaySchema = schemaOf<Holiday>()(
  v.object({ date, label: textUpTo(MAX_NOTE_LENGTH) }),
);
