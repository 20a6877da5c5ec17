import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/base/Chip";
import { StorageMark } from "@/components/shell/StorageMark";
import { useText } from "@/locales/TextProvider";
import { OPERATOR_SIGNS } from "@/rules/calculator/formula";
import { formatNumber } from "@/rules/number/format";
import { useCalculator } from "@/state/calculator";

/** GT, M and K, in up to two rows of `width`. */
export function Indicators({ width }: { width: number }): ReactElement {
  const t = useText();
  const hasTotal = useCalculator((state) => !state.grandTotal.isZero());
  const hasMemory = useCalculator((state) => !state.memory.isZero());
  const constant = useCalculator((state) => state.constant);
  const stored =
    constant && `${OPERATOR_SIGNS[constant.operator]} ${formatNumber(constant.operand)}`;
  return (
    <View
      testID="display-indicators"
      className="h-11 flex-1 flex-row flex-wrap content-center justify-end gap-1"
    >
      <StorageMark width={width / 2} />
      {hasTotal && <Chip text="GT" spoken={t.calculator.holdsGrandTotal} />}
      {hasMemory && <Chip text="M" spoken={t.calculator.holdsMemory} />}
      {stored ? (
        <Chip text={`K ${stored}`} spoken={`${t.keys.constant} ${stored}`} width={width} />
      ) : null}
    </View>
  );
}
