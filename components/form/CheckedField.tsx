import { type ReactElement, useRef } from "react";
import { Platform } from "react-native";

import { Field, type FieldProps } from "@/components/base/Field";
import { useText } from "@/locales/TextProvider";
import { afterEditOfGrouped } from "@/rules/input/number";
import type { Problem } from "@/rules/input/reading";

export interface CheckedFieldProps extends Omit<FieldProps, "error"> {
  value: string;
  onChangeText: (text: string) => void;
  problem?: Problem;
  /** Whether the user has tried to save. An empty field is a mistake only from then on. */
  submitted?: boolean;
}

/** A field that names what its reader refused. */
export function CheckedField({ problem, submitted, ...field }: CheckedFieldProps): ReactElement {
  const t = useText();
  const shows = problem && (submitted || problem !== "missing");
  return <Field {...field} error={shows ? t.problems[problem] : undefined} />;
}

/** iOS has a minus sign only on its punctuation keyboard. */
export const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function NumberField({ onChangeText, ...field }: CheckedFieldProps): ReactElement {
  const typed = useRef<string | null>(null);
  const change = (text: string): void => {
    typed.current = field.value === typed.current ? text : afterEditOfGrouped(field.value, text);
    onChangeText(typed.current);
  };
  return (
    <CheckedField keyboardType="decimal-pad" selectTextOnFocus onChangeText={change} {...field} />
  );
}
