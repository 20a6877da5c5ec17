import { useState } from "react";

import type { FormReading } from "@/rules/input/reading";

import type { BoundForm } from "./bindField";

export interface FormState<Texts, Value, Name extends string> extends BoundForm<Name> {
  texts: Texts & Record<Name, string>;
  change: (fields: Partial<Texts>) => void;
  /** The form's value. With none, the problems show and the first such field takes the focus. */
  submit: () => Value | null;
}

/** The texts of a form that is saved with a button, and what `read` makes of them. */
export function useForm<Texts extends Record<Name, string>, Value, Name extends string>(
  initial: Texts,
  read: (texts: Texts) => FormReading<Value, Name>,
): FormState<Texts, Value, Name> {
  const [texts, setTexts] = useState(initial);
  const [refusals, setRefusals] = useState(0);
  const { value, problems } = read(texts);
  const change = (fields: Partial<Texts>): void => {
    setTexts((held) => ({ ...held, ...fields }));
    setRefusals(0);
  };
  const submit = (): Value | null => {
    if (!value) setRefusals(refusals + 1);
    return value;
  };
  return {
    texts,
    problems,
    refusals,
    change,
    submit,
    onChange: (name, text) => change({ [name]: text } as Partial<Texts>),
  };
}
