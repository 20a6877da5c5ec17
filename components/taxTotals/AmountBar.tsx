import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { PadSwitch } from "@/components/keypad/PadSwitch";
import { useText } from "@/locales/TextProvider";
import { formatNumber, withCommas } from "@/rules/number/format";
import { type AmountEntry, amountOf, priceText } from "@/rules/tax/amountEntry";
import { useSettings } from "@/state/settings";
import { chooseInclusive, draftOf, useTaxTotals } from "@/state/taxTotals";
import { useWindowSize } from "@/theme/sizing";

const BASES = ["exclusive", "inclusive"] as const;

function productText(entry: AmountEntry): string {
  const line = amountOf(entry);
  if (line === "too-large") return "E";
  return line === "empty" ? "0" : formatNumber(line.amount);
}

/** After ×, the amount is the product, under what was typed. */
function TypedAmount({ width }: { width: number }): ReactElement {
  const entry = useTaxTotals((state) => draftOf(state).entry);
  const price = withCommas(priceText(entry));
  const { quantity } = entry;
  return (
    <View accessible className="flex-1">
      {quantity !== null && (
        <FitText testID="tax-factors" width={width} size={13} className="text-right text-ink">
          {`${price} × ${withCommas(quantity)}`}
        </FitText>
      )}
      <FitText
        testID="tax-amount"
        width={width}
        size={quantity === null ? 32 : 21}
        className={`text-right font-bold ${entry.restart ? "text-accent" : "text-ink"}`}
      >
        {quantity === null ? price : productText(entry)}
      </FitText>
    </View>
  );
}

/** The line being keyed: whether it includes tax, and its amount. */
export function AmountBar(): ReactElement {
  const t = useText();
  const { width, isShort } = useWindowSize();
  const stored = useSettings((settings) => settings.linesInclusive);
  const chosen = useTaxTotals((state) => draftOf(state).inclusive);
  const switchWidth = Math.min(width * 0.6, 280);
  return (
    <View
      className={`flex-row items-center gap-1 border-t border-line bg-card px-2 ${isShort ? "" : "py-1"}`}
    >
      <PadSwitch
        name="basis"
        width={switchWidth}
        label={t.taxTotals.entriesAre}
        options={BASES}
        value={(chosen ?? stored) ? "inclusive" : "exclusive"}
        nameOf={(basis) => t.taxTotals[basis]}
        onChange={(basis) => chooseInclusive(basis === "inclusive")}
      />
      <TypedAmount width={width - switchWidth - 20} />
    </View>
  );
}
