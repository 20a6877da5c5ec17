/** Why typed text or a form was refused. Each has one message in the catalogue. */
export type Problem =
  | "missing"
  | "not-a-number"
  | "misplaced-comma"
  | "two-points"
  | "too-many-digits"
  | "not-whole"
  | "not-a-rate"
  | "negative"
  | "zero"
  | "not-a-time"
  | "point-in-time"
  | "hour-or-minutes"
  | "minutes-over-59"
  | "not-a-date"
  | "no-such-date"
  | "name-too-long"
  | "note-too-long"
  | "margin-too-high"
  | "result-too-large"
  | "clock-in-too-late"
  | "shift-too-long"
  | "same-times"
  | "break-too-long";

export type Reading<T> = { ok: true; value: T } | { ok: false; problem: Problem };

export type Problems<Field extends string> = Partial<Record<Field, Problem>>;

/** A whole form: its value, or the problem of each field that has one. */
export interface FormReading<T, Field extends string> {
  value: T | null;
  problems: Problems<Field>;
}

export function accept<T>(value: T): Reading<T> {
  return { ok: true, value };
}

export function refuse(problem: Problem): Reading<never> {
  return { ok: false, problem };
}

export function problemOf(reading: Reading<unknown>): Problem | undefined {
  return reading.ok ? undefined : reading.problem;
}

/** Passes an accepted value on to a further check or conversion. */
export function andThen<A, B>(reading: Reading<A>, next: (value: A) => Reading<B>): Reading<B> {
  return reading.ok ? next(reading.value) : reading;
}

/** An empty field stands for `fallback`. */
export function orEmpty<T, F>(reading: Reading<T>, fallback: F): Reading<T | F> {
  return !reading.ok && reading.problem === "missing" ? accept(fallback) : reading;
}

/** Joins the readings of a form's fields. */
export function readFields<T extends object>(readings: {
  [Field in keyof T]: Reading<T[Field]>;
}): FormReading<T, keyof T & string> {
  const values: Record<string, unknown> = {};
  const problems: Record<string, Problem> = {};
  for (const [field, reading] of Object.entries<Reading<unknown>>(readings)) {
    if (reading.ok) values[field] = reading.value;
    else problems[field] = reading.problem;
  }
  const value = Object.keys(problems).length === 0 ? (values as T) : null;
  return { value, problems } as FormReading<T, keyof T & string>;
}
