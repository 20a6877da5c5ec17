import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { Tap } from "@/components/base/Tap";
import { useDisplaySizes } from "@/components/keypad/DisplayCard";
import { DisplayFormula } from "@/components/keypad/DisplayFormula";
import { useText } from "@/locales/TextProvider";
import { numberCount } from "@/rules/calculator/display";
import { AMOUNTS } from "@/rules/calculator/notation";
import { calculatorStore, useCalculator } from "@/state/calculator";
import { MIN_TARGET } from "@/theme/sizing";

interface Props {
  onOpen: () => void;
}

function CountText(): ReactElement {
  const t = useText();
  const count = useCalculator(numberCount);
  return (
    <FitText width={MIN_TARGET - 4} size={13} className="text-center font-bold text-ink">
      {t.calculator.count(count)}
    </FitText>
  );
}

/** It stands beside the formula's last line, and its target reaches down beside the number. */
function Count({ onOpen }: Props): ReactElement | null {
  const t = useText();
  const { lineHeight } = useDisplaySizes();
  if (!useCalculator((state) => numberCount(state) > 0)) return null;
  return (
    <Tap
      testID="display-count"
      role="button"
      accessibilityHint={t.calculator.countHint}
      onPress={onOpen}
      style={{ width: MIN_TARGET, height: MIN_TARGET, bottom: lineHeight - MIN_TARGET }}
      className="absolute left-0 active:opacity-60 web:[contain:strict]"
    >
      <View style={{ height: lineHeight }} className="justify-center rounded-md bg-track">
        <CountText />
      </View>
    </Tap>
  );
}

/** The formula and the count of its numbers. Either opens the list. */
export function FormulaButton({ onOpen }: Props): ReactElement {
  const open = (): void => {
    if (numberCount(calculatorStore.getState()) > 0) onOpen();
  };
  return (
    <View className="z-10 grow">
      <Tap
        accessible={false}
        tabIndex={-1}
        onPress={open}
        className="ml-12 grow active:opacity-60 web:select-none web:outline-none"
      >
        <DisplayFormula testID="display-expression" store={calculatorStore} notation={AMOUNTS} />
      </Tap>
      <Count onOpen={open} />
    </View>
  );
}
