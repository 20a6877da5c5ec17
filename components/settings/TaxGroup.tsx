import { type ReactElement, useState } from "react";

import { Field } from "@/components/base/Field";
import { Group } from "@/components/base/Group";
import { ControlRow } from "@/components/base/Rows";
import { Segmented } from "@/components/base/Segmented";
import { useText } from "@/locales/TextProvider";
import { ROUNDINGS } from "@/rules/number/rounding";
import { type RateSettings, readExtraRate, withExtraRate } from "@/rules/tax/extraRate";
import { offeredRates, type TaxRate } from "@/rules/tax/tax";
import { changeSettings, useSettings } from "@/state/settings";

export function TaxGroup(): ReactElement {
  const t = useText();
  const rounding = useSettings((settings) => settings.rounding);
  const defaultRate = useSettings((settings) => settings.defaultRate);
  const extraRate = useSettings((settings) => settings.extraRate);
  const [typed, setTyped] = useState<string | null>(null);
  // Each key is stored, and 1.5 passes through 1, so refused text returns to the rates before it.
  const [before, setBefore] = useState<RateSettings | null>(null);
  const reading = readExtraRate(typed ?? "");
  const errors = {
    "not-a-rate": t.problems["not-a-rate"],
    "always-offered": t.settings.alwaysOffered,
  };
  const error = typeof reading === "string" ? errors[reading] : undefined;

  const typeRate = (text: string): void => {
    const rates = before ?? { defaultRate, extraRate };
    const rate = readExtraRate(text);
    setTyped(text);
    setBefore(rates);
    void changeSettings(typeof rate === "string" ? rates : withExtraRate(rates.defaultRate, rate));
  };
  const leaveField = (): void => {
    setBefore(null);
    if (!error) setTyped(null);
  };
  const chooseDefault = (rate: TaxRate): void => {
    setBefore(null);
    void changeSettings({ defaultRate: rate });
  };

  return (
    <Group title={t.settings.tax} caption={t.settings.roundingHint}>
      <ControlRow label={t.settings.defaultRate}>
        <Segmented
          label={t.settings.defaultRate}
          options={offeredRates(extraRate, [defaultRate])}
          value={defaultRate}
          nameOf={(rate) => `${rate}%`}
          onChange={chooseDefault}
        />
      </ControlRow>
      <Field
        label={t.settings.extraRate}
        placeholder={t.settings.noExtraRate}
        suffix="%"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={typed ?? `${extraRate ?? ""}`}
        error={error}
        onChangeText={typeRate}
        onBlur={leaveField}
      />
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
