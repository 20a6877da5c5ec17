import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { PadSwitch } from "@/components/keypad/PadSwitch";
import { useText } from "@/locales/TextProvider";
import { withCommas } from "@/rules/number/format";
import { amountText } from "@/rules/tax/amountEntry";
import { chooseInclusive, useTaxTotals } from "@/state/taxTotals";
import { useWindowSize } from "@/theme/sizing";

const BASES = ["exclusive", "inclusive"] as const;

function TypedAmount({ width }: { width: number }): ReactElement {
  const text = useTaxTotals(({ entry }) => withCommas(amountText(entry)));
  return (
    <FitText
      testID="tax-amount"
      width={width}
      size={32}
      className="flex-1 text-right font-bold text-ink"
    >
      {text}
    </FitText>
  );
}

/** The next line: whether it includes tax, and its amount as typed. */
export function AmountBar(): ReactElement {
  const t = useText();
  const { width } = useWindowSize();
  const inclusive = useTaxTotals((state) => state.inclusive);
  const switchWidth = Math.min(width * 0.6, 280);
  return (
    <View className="flex-row items-center gap-1 border-t border-line bg-card px-2 py-1">
      <PadSwitch
        name="basis"
        width={switchWidth}
        label={t.taxTotals.entriesAre}
        options={BASES}
        value={inclusive ? "inclusive" : "exclusive"}
        nameOf={(basis) => t.taxTotals[basis]}
        onChange={(basis) => chooseInclusive(basis === "inclusive")}
      />
      <TypedAmount width={width - switchWidth - 20} />
    </View>
  );
}
