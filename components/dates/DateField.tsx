import type { ReactElement } from "react";

import { IconButton } from "@/components/base/IconButton";
import { showOverlay } from "@/components/base/Overlay";
import { FormattedField } from "@/components/form/FormattedField";
import { type CheckedFieldProps, SIGNED_KEYBOARD } from "@/components/form/CheckedField";
import { useText } from "@/locales/TextProvider";
import { readDate } from "@/rules/input/date";

import { CalendarSheet } from "./CalendarSheet";
import { dayText, today } from "./dateText";

/** A date that is typed or picked, with its weekday beside it. */
export function DateField(field: Omit<CheckedFieldProps, "label">): ReactElement {
  const t = useText();
  const date = readDate(field.value);
  const pick = (): void =>
    showOverlay(
      <CalendarSheet date={date.ok ? date.value : today()} onPick={field.onChangeText} />,
    );
  return (
    <FormattedField
      label={t.dates.date}
      keyboardType={SIGNED_KEYBOARD}
      placeholder={t.dates.pattern}
      formatted={date.ok ? t.dates.inField(date.value) : undefined}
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
