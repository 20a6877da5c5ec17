import type { ReactElement } from "react";

import { AccentCard } from "@/components/base/AccentCard";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { TimeField } from "@/components/form/TimeField";
import { useText } from "@/locales/TextProvider";
import { problemOf } from "@/rules/input/reading";
import { readTime } from "@/rules/input/time";
import { overtimeBeyond, readShift, workedMinutes } from "@/rules/time/shift";
import { editShift, useShiftForm } from "@/state/timeMode";

import { durationText } from "./durationText";
import { ShiftFields } from "./ShiftFields";

export function ShiftPane(): ReactElement {
  const t = useText();
  const texts = useShiftForm();
  const { value: shift, problems } = readShift(texts);
  const regular = readTime(texts.regular);
  const worked = shift ? durationText(workedMinutes(shift), t) : "–";
  const overtime =
    shift && regular.ok ? durationText(overtimeBeyond(shift, regular.value), t) : "–";
  return (
    <Form>
      <AccentCard
        main={{ label: t.time.worked, value: worked, testID: "shift-worked" }}
        others={[{ label: t.time.overtime, value: overtime, testID: "shift-overtime" }]}
      />
      <Group caption={t.time.hint}>
        <ShiftFields form={{ texts, problems, onChange: editShift }} />
        <TimeField
          label={t.time.regular}
          placeholder={t.common.optional}
          value={texts.regular}
          problem={problemOf(regular)}
          onChangeText={(text) => editShift("regular", text)}
        />
      </Group>
    </Form>
  );
}
