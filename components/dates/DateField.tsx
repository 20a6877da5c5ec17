import type { ReactElement } from "react";

import { IconButton } from "@/components/base/IconButton";
import { showOverlay } from "@/components/base/Overlay";
import { PatientField } from "@/components/form/PatientField";
import { type ReadFieldProps, SIGNED_KEYBOARD } from "@/components/form/ReadField";
import { useText } from "@/locales/TextProvider";
import { readDate } from "@/rules/input/date";
import { localDate } from "@/rules/time/calendar";

import { CalendarSheet } from "./CalendarSheet";
import { dayText } from "./dateText";

function today(): string {
  return localDate(Date.now());
}

/** A date that is typed or picked, with its weekday beside it. */
export function DateField(field: Omit<ReadFieldProps, "label">): ReactElement {
  const t = useText();
  const date = readDate(field.value);
  const pick = (): void =>
    showOverlay(
      <CalendarSheet date={date.ok ? date.value : today()} onPick={field.onChangeText} />,
    );
  return (
    <PatientField
      label={t.dates.date}
      keyboardType={SIGNED_KEYBOARD}
      badge={date.ok ? dayText(date.value, t) : undefined}
      trailing={
        field.readOnly ? null : (
          <IconButton
            icon="calendar-month"
            color="accent"
            label={t.dates.pickDate}
            onPress={pick}
          />
        )
      }
      {...field}
    />
  );
}
