import type { Problem, Problems } from "@/rules/input/reading";

export interface BoundForm<Name extends string> {
  texts: Record<Name, string>;
  problems: Problems<Name>;
  /** How often saving has been refused since the last edit. */
  refusals?: number;
  readOnly?: boolean;
  onChange: (name: Name, text: string) => void;
}

interface FieldBinding {
  value: string;
  problem: Problem | undefined;
  submitted: boolean;
  focusRequests: number;
  readOnly: boolean | undefined;
  onChangeText: (text: string) => void;
}

/** The props that tie one field to its form. */
export function bindField<Name extends string>(
  form: BoundForm<Name>,
  name: NoInfer<Name>,
): FieldBinding {
  const { texts, problems, refusals = 0, readOnly, onChange } = form;
  return {
    value: texts[name],
    problem: problems[name],
    submitted: refusals > 0,
    focusRequests: Object.keys(problems)[0] === name ? refusals : 0,
    readOnly,
    onChangeText: (text) => onChange(name, text),
  };
}
