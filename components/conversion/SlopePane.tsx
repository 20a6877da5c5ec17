import type { ReactElement } from "react";

import { FieldPair } from "@/components/base/FieldPair";
import { Group } from "@/components/base/Group";
import { ValueRow } from "@/components/base/Rows";
import { useAnnounceOnPause } from "@/components/base/typingPause";
import { bindField } from "@/components/form/bindField";
import { NumberField } from "@/components/form/CheckedField";
import { useText } from "@/locales/TextProvider";
import { readSlope } from "@/rules/conversion";
import { typeSlope, useConversion } from "@/state/conversion";

export function SlopePane(): ReactElement {
  const t = useText();
  const texts = useConversion((state) => state.slope);
  const { value: slope, problems } = readSlope(texts);
  const form = { texts, problems, onChange: typeSlope };
  const figures = [
    ["sun", slope && t.conversion.sun(slope.sun)],
    ["oneIn", slope?.oneIn && `1/${slope.oneIn}`],
    ["percent", slope && `${slope.percent}%`],
    ["degrees", slope && `${slope.degrees}°`],
  ] as const;
  const spoken = figures.flatMap(([name, text]) =>
    text ? [`${t.conversion.slope[name]} ${text}`] : [],
  );
  useAnnounceOnPause(t.common.list(spoken));
  return (
    <>
      <Group caption={t.conversion.slopeHint}>
        <FieldPair>
          <NumberField label={t.conversion.rise} {...bindField(form, "rise")} />
          <NumberField label={t.conversion.run} {...bindField(form, "run")} />
        </FieldPair>
      </Group>
      <Group>
        {figures.map(([name, text]) => (
          <ValueRow
            key={name}
            testID={`slope-${name}`}
            label={t.conversion.slope[name]}
            value={text ?? "–"}
          />
        ))}
      </Group>
    </>
  );
}
