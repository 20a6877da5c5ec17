import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldPair } from "@/components/base/FieldPair";
import { bindField, type BoundForm } from "@/components/form/bindField";
import { NumberField } from "@/components/form/ReadField";
import { TimeField } from "@/components/form/TimeField";
import { useText } from "@/locales/TextProvider";
import type { ShiftField } from "@/rules/time/shift";

/** Clock-in and clock-out side by side, over the break. One row of a `Group`. */
export function ShiftFields({ form }: { form: BoundForm<ShiftField> }): ReactElement {
  const t = useText();
  return (
    <>
      <View className="border-b border-line">
        <FieldPair>
          <TimeField label={t.time.clockIn} {...bindField(form, "inMin")} />
          <TimeField label={t.time.clockOut} {...bindField(form, "outMin")} />
        </FieldPair>
      </View>
      <NumberField
        label={t.time.break}
        suffix={t.time.minutes}
        keyboardType="number-pad"
        placeholder="0"
        {...bindField(form, "breakMin")}
      />
    </>
  );
}
