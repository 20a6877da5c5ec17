import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { IconButton } from "@/components/base/IconButton";
import { toast } from "@/components/base/Toast";
import { useText } from "@/locales/TextProvider";
import { formatNumber } from "@/rules/number/format";
import { TAX_RATES } from "@/rules/tax/tax";
import type { TaxLine } from "@/rules/tax/totals";
import { deleteLine } from "@/state/taxTotals";
import { MIN_TARGET, useWindowSize } from "@/theme/sizing";

import { lineMark, lineName } from "./lineName";

/** `position` counts from the first line entered at its rate. */
export const LineCard = memo(function LineCard({
  line,
  position,
}: {
  line: TaxLine;
  position: number;
}): ReactElement {
  const t = useText();
  const { width, textScale } = useWindowSize();
  const name = lineName(line, t);
  const remove = async (): Promise<void> => {
    if (await deleteLine(line.id)) toast({ text: t.common.deletedNamed(name) });
  };
  return (
    <View testID={`line-${line.rate}`} className="flex-row items-center rounded-lg bg-card pl-2">
      <View accessible className="flex-1 items-end">
        <FitText
          width={(width - 40) / TAX_RATES.length - MIN_TARGET - 8}
          size={17 * textScale}
          className="font-bold text-ink"
        >
          {formatNumber(line.amount)}
        </FitText>
        <Text
          maxFontSizeMultiplier={1.3}
          className="text-[11px] text-muted"
        >{`#${position} ${lineMark(line, t)}`}</Text>
      </View>
      <IconButton
        icon="close"
        size={18}
        color="muted"
        label={t.common.deleteNamed(name)}
        onPress={remove}
      />
    </View>
  );
});
