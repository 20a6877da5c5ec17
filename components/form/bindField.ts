import type { Problem, Problems } from "@/rules/input/reading";

export interface BoundForm<Name extends string> {
  texts: Record<Name, string>;
  problems: Problems<Name>;
  submitted?: boolean;
  readOnly?: boolean;
  onChange: (name: Name, text: string) => void;
}

interface FieldBinding extends Pick<BoundForm<string>, "submitted" | "readOnly"> {
  value: string;
  problem: Problem | undefined;
  onChangeText: (text: string) => void;
}

/** The props that tie one field to its form. */
export function bindField<Name extends string>(
  form: BoundForm<Name>,
  name: NoInfer<Name>,
): FieldBinding {
  const { texts, problems, submitted, readOnly, onChange } = form;
  return {
    value: texts[name],
    problem: problems[name],
    submitted,
    readOnly,
    onChangeText: (text) => onChange(name, text),
  };
}
