import type { ReactElement } from "react";
import { View } from "react-native";

import { useDisplaySizes } from "@/components/keypad/DisplayCard";
import { PadSwitch } from "@/components/keypad/PadSwitch";
import { StorageMark } from "@/components/shell/StorageMark";
import { useText } from "@/locales/TextProvider";
import { offeredRates } from "@/rules/tax/tax";
import { chooseRate, useCalculator } from "@/state/calculator";
import { useSettings, useSettingsGuessed } from "@/state/settings";
import { useStorageHealth } from "@/state/storageHealth";

import { Indicators } from "./Indicators";

const MARK_WIDTH = 72;

/** The rate switch, and what the calculator is holding. */
export function DisplayHeader(): ReactElement {
  const t = useText();
  const { width } = useDisplaySizes();
  const rate = useCalculator((state) => state.rate);
  const rates = offeredRates(useSettings((settings) => settings.extraRate));
  const isGuessed = useSettingsGuessed((guessed) => guessed);
  const isMarked = useStorageHealth((health) => health.unsaved) || isGuessed;
  const switchWidth = rates.length > 2 ? 135 : 112;
  return (
    <View className="flex-row items-center gap-1">
      <PadSwitch
        name="rate"
        width={switchWidth}
        label={t.calculator.rate}
        options={rates}
        value={rate}
        nameOf={(option) => `${option}%`}
        onChange={chooseRate}
      />
      <StorageMark width={MARK_WIDTH} />
      <Indicators width={width - switchWidth - 8 - (isMarked ? MARK_WIDTH : 0)} />
    </View>
  );
}
