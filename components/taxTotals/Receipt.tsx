import { type ReactElement, useRef } from "react";
import { ScrollView, Text, View } from "react-native";

import { showOverlay } from "@/components/base/Overlay";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";
import { type TaxLine, totalTaxLines } from "@/rules/tax/totals";
import { useSettings } from "@/state/settings";
import { useWindowSize } from "@/theme/sizing";

import { LineLists } from "./LineLists";
import { TotalsSheet } from "./TotalsSheet";
import { TotalsTable } from "./TotalsTable";
import { useGutter } from "./useGutter";

interface Props {
  lines: readonly TaxLine[];
  /** A total has been sent to the calculator. */
  onSent: () => void;
}

/** The table stands still above the lists. Where it lacks room, its top gives way to its totals. */
export function Receipt({ lines, onSent }: Props): ReactElement {
  const t = useText();
  const gutter = useGutter();
  const { isShort } = useWindowSize();
  const rounding = useSettings((settings) => settings.rounding);
  const extraRate = useSettings((settings) => settings.extraRate);
  const totals = totalTaxLines(lines, rounding, extraRate);
  const table = useRef<ScrollView>(null);
  const showTotals = (): void => table.current?.scrollToEnd({ animated: false });
  const footnote = (
    <Text maxFontSizeMultiplier={1.3} className="px-1 pt-1 text-xs text-muted">
      {t.taxTotals.footnote}
    </Text>
  );
  return (
    <>
      <ScrollView
        ref={table}
        bounces={false}
        style={{ flexGrow: 0, marginHorizontal: gutter }}
        onLayout={showTotals}
        onContentSizeChange={showTotals}
      >
        <Tap
          testID="tax-totals"
          role="button"
          accessibilityHint={t.taxTotals.totalsHint}
          onPress={() => showOverlay(<TotalsSheet totals={totals} onSent={onSent} />)}
          className="active:opacity-60"
        >
          <TotalsTable totals={totals} />
        </Tap>
      </ScrollView>
      {!isShort && <View style={{ marginHorizontal: gutter }}>{footnote}</View>}
      <LineLists lines={lines}>{isShort && footnote}</LineLists>
    </>
  );
}
