import type { ReactElement } from "react";

import { Group } from "@/components/base/Group";
import { ControlRow } from "@/components/base/Rows";
import { Segmented } from "@/components/base/Segmented";
import { useText } from "@/locales/TextProvider";
import { ROUNDINGS } from "@/rules/number/rounding";
import { TAX_RATES } from "@/rules/tax/tax";
import { changeSettings, useSettings } from "@/state/settings";

export function TaxGroup(): ReactElement {
  const t = useText();
  const rounding = useSettings((settings) => settings.rounding);
  const defaultRate = useSettings((settings) => settings.defaultRate);
  return (
    <Group title={t.settings.tax} caption={t.settings.roundingHint}>
      <ControlRow label={t.settings.defaultRate}>
        <Segmented
          label={t.settings.defaultRate}
          options={TAX_RATES}
          value={defaultRate}
          nameOf={(rate) => `${rate}%`}
          onChange={(rate) => changeSettings({ defaultRate: rate })}
        />
      </ControlRow>
      <ControlRow label={t.settings.rounding}>
        <Segmented
          label={t.settings.rounding}
          options={ROUNDINGS}
          value={rounding}
          nameOf={(mode) => t.settings.roundings[mode]}
          onChange={(mode) => changeSettings({ rounding: mode })}
        />
      </ControlRow>
    </Group>
  );
}
