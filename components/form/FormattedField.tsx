import { type ReactElement, useEffect, useState } from "react";

import { TYPING_PAUSE_MS } from "@/components/base/typingPause";

import { CheckedField, type CheckedFieldProps } from "./CheckedField";

export interface FormattedFieldProps extends CheckedFieldProps {
  /** The text in its usual form, where it can be read. */
  formatted?: string;
}

/**
 * A time or a date, shown in its usual form except while it is typed. The form keeps the typed
 * text, so leaving the field is no edit. Half-typed text is wrong, as 845 passes through 84, so its
 * problem waits for a pause, for the field to be left, or for a try at saving.
 */
export function FormattedField({
  formatted,
  value,
  problem,
  onChangeText,
  onBlur,
  ...field
}: FormattedFieldProps): ReactElement {
  const [phase, setPhase] = useState<"typing" | "paused" | "left">("left");
  useEffect(() => {
    if (phase !== "typing") return undefined;
    const timer = setTimeout(() => setPhase("paused"), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [phase, value]);
  return (
    <CheckedField
      {...field}
      value={phase === "left" ? (formatted ?? value) : value}
      problem={phase !== "typing" || field.submitted ? problem : undefined}
      onChangeText={(text) => {
        setPhase("typing");
        onChangeText(text);
      }}
      onBlur={(event) => {
        setPhase("left");
        onBlur?.(event);
      }}
    />
  );
}
