import type { ReactElement } from "react";

import { AccentCard } from "@/components/base/AccentCard";
import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { useAnnounceOnPause } from "@/components/base/typingPause";
import { TimeField } from "@/components/form/TimeField";
import { useText } from "@/locales/TextProvider";
import { problemOf } from "@/rules/input/reading";
import { readTime } from "@/rules/input/time";
import { overtimeBeyond, readShift, workedMinutes } from "@/rules/time/shift";
import { clearShift, editShift, useShift } from "@/state/shift";

import { durationText } from "./durationText";
import { ShiftFields } from "./ShiftFields";

export function ShiftPane(): ReactElement {
  const t = useText();
  const texts = useShift((state) => state.texts);
  const { value: shift, problems } = readShift(texts);
  const regular = readTime(texts.regular);
  const worked = shift && workedMinutes(shift);
  const overtime = shift && regular.ok ? overtimeBeyond(shift, regular.value) : null;

  const shown = (minutes: number | null): string =>
    minutes === null ? "–" : durationText(minutes, t);
  const spoken = (label: string, minutes: number | null): string[] =>
    minutes === null ? [] : [`${label} ${t.time.length(minutes)}`];
  useAnnounceOnPause(
    t.common.list([...spoken(t.time.worked, worked), ...spoken(t.time.overtime, overtime)]),
  );

  const isBlank = Object.values(texts).every((text) => text === "");
  return (
    <Form
      buttons={
        <Button grow look="plain" label={t.common.clear} disabled={isBlank} onPress={clearShift} />
      }
    >
      <AccentCard
        main={{ label: t.time.worked, value: shown(worked), testID: "shift-worked" }}
        others={[{ label: t.time.overtime, value: shown(overtime), testID: "shift-overtime" }]}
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
