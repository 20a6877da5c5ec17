import type { ReactElement } from "react";

import { readSignedTime } from "@/rules/input/time";
import { formatClock } from "@/rules/time/clock";

import { FormattedField, type FormattedFieldProps } from "./FormattedField";

/** On leaving, the field echoes 845 as 8:45. */
export function TimeField(field: FormattedFieldProps): ReactElement {
  const time = readSignedTime(field.value);
  return (
    <FormattedField
      keyboardType="number-pad"
      selectTextOnFocus
      formatted={time.ok ? formatClock(time.value) : undefined}
      {...field}
    />
  );
}
