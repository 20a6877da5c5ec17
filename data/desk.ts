import * as v from "valibot";

import { FAULTS, isDecimalText } from "@/rules/calculator/evaluate";
import { type FlatState, fromSnapshot, snapshotOf } from "@/rules/calculator/snapshot";
import { type Calculator, ORIGINS, PRIMERS, REMARKS } from "@/rules/calculator/state";
import { MEMORY_KEYS, OPERATORS, REGISTERS, TAX_KEYS } from "@/rules/calculator/tokens";
import type { Stamped } from "@/rules/records";
import { isTaxRate, type TaxRate } from "@/rules/tax/tax";

import { schemaOf } from "./schemaOf";
import { instantSchema, tokenSchema } from "./schemas";
import type { KeyValueStore } from "./storage/keyValue";

const DESK_VERSION = 1;

export type DeskName = "calculator" | "time";

/** What is on a keypad's desk. It is kept across a restart, and is in no backup. */
export interface Desk {
  state: Calculator;
  /** The history row that its calculation has written. */
  row: Stamped | null;
}

const number = v.pipe(v.string(), v.check(isDecimalText));
const tokens = v.array(tokenSchema);
const closers = v.pipe(v.array(v.picklist(["equals", ...MEMORY_KEYS])), v.readonly());

const stateSchema = schemaOf<FlatState>()(
  v.object({
    tokens,
    entry: v.nullable(
      v.object({
        text: v.pipe(v.string(), v.regex(/^(-\d)?\d*\.?\d*$/)),
        origin: v.picklist(ORIGINS),
        recalled: v.optional(v.picklist(REGISTERS)),
      }),
    ),
    closers,
    fault: v.nullable(v.picklist(FAULTS)),
    carriedTax: v.nullable(v.picklist(TAX_KEYS)),
    madeConstant: v.boolean(),
    recorded: v.boolean(),
    rate: v.custom<TaxRate>(isTaxRate),
    memory: number,
    grandTotal: number,
    resultCount: v.number(),
    constant: v.nullable(v.object({ operator: v.picklist(OPERATORS), operand: number })),
    earlier: v.pipe(v.array(v.object({ tokens, result: number, closers })), v.readonly()),
    previous: v.nullable(v.picklist(PRIMERS)),
    remark: v.nullable(v.picklist(REMARKS)),
  }),
);

const deskSchema = v.object({
  version: v.literal(DESK_VERSION),
  state: stateSchema,
  undo: v.nullable(stateSchema),
  row: v.nullable(
    v.object({ id: v.string(), createdAt: instantSchema, updatedAt: v.optional(instantSchema) }),
  ),
});

/** Null when there is no copy, or none that can be used. */
export async function loadDesk(store: KeyValueStore, name: DeskName): Promise<Desk | null> {
  try {
    const read = (): Promise<string | null> => store.get(`desk/${name}`);
    // The next key overwrites the copy, so a passing fault must not hide it.
    const text = await read().catch(read).catch(read);
    if (text === null) return null;
    const copy = v.parse(deskSchema, JSON.parse(text));
    const state = fromSnapshot(copy);
    return state && { state, row: copy.row };
  } catch {
    return null;
  }
}

export function saveDesk(
  store: KeyValueStore,
  name: DeskName,
  { state, row }: Desk,
): Promise<void> {
  const text = JSON.stringify({ version: DESK_VERSION, ...snapshotOf(state), row });
  return store.set(`desk/${name}`, text);
}
