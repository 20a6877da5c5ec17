import type * as v from "valibot";

export type Schema<T> = v.GenericSchema<unknown, T>;

/** `Required` makes an optional field count, which plain assignability lets go missing. */
type Covers<A, B> = [A, Required<A>] extends [B, Required<B>] ? true : false;

type Matching<A, B> = [Covers<A, B>, Covers<B, A>] extends [true, true]
  ? unknown
  : "The schema and the record's type must have the same fields, of the same types";

/**
 * `schemaOf<Person>()(schema)` compiles only when the schema gives exactly a Person. A schema drops
 * the fields that it does not name, so one that lagged behind its type would lose them on reading.
 */
export function schemaOf<T>(): <S extends Schema<T>>(
  schema: S & Matching<v.InferOutput<S>, T>,
) => Schema<T> {
  return (schema) => schema;
}
