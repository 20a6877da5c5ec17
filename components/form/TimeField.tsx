import type { ReactElement } from "react";

import { readSignedTime } from "@/rules/input/time";
import { formatClock } from "@/rules/time/clock";

import { FormattedField } from "./FormattedField";
import type { ReadFieldProps } from "./ReadField";

/** On leaving, the field echoes 845 as 8:45. */
export function TimeField(field: ReadFieldProps): ReactElement {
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
