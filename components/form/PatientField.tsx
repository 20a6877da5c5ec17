import { type ReactElement, useEffect, useState } from "react";

import { ReadField, type ReadFieldProps } from "./ReadField";

const PAUSE_MS = 900;

/**
 * For text that is wrong while half typed, as 845 passes through 84. Its problem waits for a pause,
 * for the field to be left, or for a try at saving.
 */
export function PatientField({ problem, onBlur, ...field }: ReadFieldProps): ReactElement {
  const { value, submitted } = field;
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return (
    <ReadField
      {...field}
      problem={settled === value || submitted ? problem : undefined}
      onBlur={(event) => {
        onBlur?.(event);
        setSettled(value);
      }}
    />
  );
}
