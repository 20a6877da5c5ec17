import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldPair } from "@/components/base/FieldPair";
import { bindField, type BoundForm } from "@/components/form/bindField";
import { FormattedField } from "@/components/form/FormattedField";
import { TimeField } from "@/components/form/TimeField";
import { useText } from "@/locales/TextProvider";
import { readBreak } from "@/rules/input/time";
import { formatClock } from "@/rules/time/clock";
import { nextDayClockOut, type ShiftField } from "@/rules/time/shift";

/** Clock-in and clock-out side by side, over the break. One row of a `Group`. */
export function ShiftFields({ form }: { form: BoundForm<ShiftField> }): ReactElement {
  const t = useText();
  const rest = readBreak(form.texts.breakMin);
  const restMinutes = rest.ok ? rest.value : 0;
  const out = nextDayClockOut(form.texts);
  // Beside its mark, 25:30 is echoed as 1:30.
  const nextDay = out !== null && { badge: t.time.nextDayMark, formatted: formatClock(out) };
  return (
    <>
      <View className="border-b border-line">
        <FieldPair>
          <TimeField label={t.time.clockIn} {...bindField(form, "inMin")} />
          <TimeField label={t.time.clockOut} {...nextDay} {...bindField(form, "outMin")} />
        </FieldPair>
      </View>
      <FormattedField
        label={t.time.break}
        badge={restMinutes > 0 ? t.time.length(restMinutes) : undefined}
        formatted={restMinutes > 0 ? String(restMinutes) : undefined}
        suffix={t.time.minutes}
        keyboardType="number-pad"
        selectTextOnFocus
        placeholder="0"
        {...bindField(form, "breakMin")}
      />
    </>
  );
}
