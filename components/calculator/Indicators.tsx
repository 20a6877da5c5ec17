import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { useText } from "@/locales/TextProvider";
import { OPERATOR_SIGNS } from "@/rules/calculator/formula";
import { AMOUNTS } from "@/rules/calculator/notation";
import { useCalculator } from "@/state/calculator";
import { MIN_TARGET } from "@/theme/sizing";

interface Props {
  text: string;
  spoken: string;
  width: number;
  size: number;
}

function Indicator({ text, spoken, width, size }: Props): ReactElement {
  return (
    <View accessible role="note" aria-label={spoken}>
      <FitText width={width} size={size} className="text-right font-bold text-accent">
        {text}
      </FitText>
    </View>
  );
}

/** What GT, the memory and the constant hold, a line each beside the rate switch. */
export function Indicators({ width }: { width: number }): ReactElement {
  const { calculator, keys } = useText();
  const count = useCalculator((state) => state.resultCount);
  const total = AMOUNTS.show(useCalculator((state) => state.grandTotal));
  const memory = AMOUNTS.show(useCalculator((state) => state.memory));
  const constant = useCalculator((state) => state.constant);
  const stored =
    constant && `${OPERATOR_SIGNS[constant.operator]} ${AMOUNTS.show(constant.operand)}`;
  const fit = { width, size: count > 0 && memory !== "0" && stored ? 12 : 15 };
  return (
    <View
      testID="display-indicators"
      style={{ height: MIN_TARGET }}
      className="flex-1 justify-center"
    >
      {count > 0 && (
        <Indicator
          {...fit}
          text={calculator.grandTotal(count, total)}
          spoken={calculator.holdsGrandTotal(count, total)}
        />
      )}
      {memory !== "0" && (
        <Indicator {...fit} text={`M ${memory}`} spoken={calculator.holdsMemory(memory)} />
      )}
      {stored ? (
        <Indicator {...fit} text={`K ${stored}`} spoken={`${keys.constant} ${stored}`} />
      ) : null}
    </View>
  );
}
