import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";

import { announce } from "@/components/base/announce";
import { FitText } from "@/components/base/FitText";
import { IconButton } from "@/components/base/IconButton";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";
import { formatNumber } from "@/rules/number/format";
import type { TaxLine } from "@/rules/tax/totals";
import { startCorrection, useTaxTotals } from "@/state/taxTotals";
import { MIN_TARGET, useWindowSize } from "@/theme/sizing";

import { removeLine } from "./lineActions";
import { lineDetails, lineName } from "./lineText";

/** A narrower card needs its width for the amount, and is deleted from the correction bar. */
const WIDTH_FOR_DELETE = 140;

interface Props {
  line: TaxLine;
  /** Its number on the whole receipt, from 1. */
  number: number;
  width: number;
  isNewest: boolean;
  withRate: boolean;
}

export const LineCard = memo(function LineCard({
  line,
  number,
  width,
  isNewest,
  withRate,
}: Props): ReactElement {
  const t = useText();
  const { textScale } = useWindowSize();
  const isChosen = useTaxTotals((state) => state.correction?.line.id === line.id);
  const hasDelete = width >= WIDTH_FOR_DELETE;
  const correct = (): void => {
    startCorrection(line, number);
    announce(t.taxTotals.correcting(number));
  };
  return (
    <View
      testID={`line-${line.rate}`}
      collapsable={false}
      className={`flex-row items-center overflow-hidden rounded-lg ${isChosen ? "bg-soft" : "bg-card"}`}
    >
      <Tap
        role="button"
        accessibilityHint={t.taxTotals.correctHint}
        onPress={correct}
        className={`min-h-11 flex-1 items-end justify-center pl-1.5 active:bg-pressed ${hasDelete ? "" : "pr-1.5"}`}
      >
        <FitText
          width={width - 6 - (hasDelete ? MIN_TARGET : 6)}
          size={16 * textScale}
          className={`font-bold ${isNewest ? "text-accent" : "text-ink"}`}
        >
          {formatNumber(line.amount)}
        </FitText>
        <Text
          maxFontSizeMultiplier={1.3}
          className={`text-right text-[11px] leading-3 ${isChosen ? "text-ink" : "text-muted"}`}
        >
          {lineDetails(line, number, withRate, t)}
        </Text>
      </Tap>
      {hasDelete && (
        <IconButton
          icon="delete-outline"
          size={20}
          color="muted"
          label={t.common.deleteNamed(lineName(line, t))}
          onPress={() => removeLine(line, t)}
        />
      )}
    </View>
  );
});
