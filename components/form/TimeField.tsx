import type { ReactElement } from "react";

import { readSignedTime } from "@/rules/input/time";
import { formatClock } from "@/rules/time/clock";

import { PatientField } from "./PatientField";
import type { ReadFieldProps } from "./ReadField";

/** On leaving, the field echoes 845 as 8:45. */
export function TimeField(field: ReadFieldProps): ReactElement {
  const echo = (): void => {
    const time = readSignedTime(field.value);
    if (time.ok && formatClock(time.value) !== field.value)
      field.onChangeText(formatClock(time.value));
  };
  return <PatientField keyboardType="number-pad" selectTextOnFocus onBlur={echo} {...field} />;
}
