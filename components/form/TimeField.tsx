import type { ReactElement } from "react";

import { readSignedTime } from "@/rules/input/time";
import { formatClock } from "@/rules/time/clock";

import { ReadField, type ReadFieldProps } from "./ReadField";
import { useSettled } from "./useSettled";

/** 845 passes through 84, so a problem waits for a pause. On leaving, the field echoes 8:45. */
export function TimeField({ problem, ...field }: ReadFieldProps): ReactElement {
  const [settled, settle] = useSettled(field.value);
  const echo = (): void => {
    const time = readSignedTime(field.value);
    if (time.ok && formatClock(time.value) !== field.value)
      field.onChangeText(formatClock(time.value));
    settle();
  };
  return (
    <ReadField
      keyboardType="number-pad"
      selectTextOnFocus
      onBlur={echo}
      problem={settled || field.submitted ? problem : undefined}
      {...field}
    />
  );
}
