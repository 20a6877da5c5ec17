import { type ReactElement, useEffect, useRef, useState } from "react";
import { type NativeScrollEvent, ScrollView, Text, View } from "react-native";

import { SectionTitle } from "@/components/base/Caption";
import { useText } from "@/locales/TextProvider";
import { TAX_RATES, type TaxRate } from "@/rules/tax/tax";
import { linesAt, type TaxLine, totalTaxLines } from "@/rules/tax/totals";
import { useSettings } from "@/state/settings";
import { useWindowSize } from "@/theme/sizing";

import { LineCard } from "./LineCard";
import { TotalsTable } from "./TotalsTable";

const CONTENT = { gap: 8, paddingHorizontal: 16, paddingBottom: 16 };

/** A card and its gap. */
const ROW_HEIGHT = 52;

/** One rate's newest `depth` lines. Keyed by line, so that adding one draws one card. */
function LineList({
  rate,
  lines,
  depth,
}: {
  rate: TaxRate;
  lines: readonly TaxLine[];
  depth: number;
}): ReactElement {
  const t = useText();
  const newest = lines.slice(-depth).reverse();
  return (
    <View className="flex-1 gap-2">
      <SectionTitle>{t.taxTotals.listAt(rate, lines.length)}</SectionTitle>
      {newest.map((line, n) => (
        <LineCard key={line.id} line={line} position={lines.length - n} />
      ))}
    </View>
  );
}

/** The table, and under it a list for each rate. Older lines are drawn as they are scrolled to. */
export function Receipt({ lines }: { lines: readonly TaxLine[] }): ReactElement {
  const t = useText();
  const rounding = useSettings((settings) => settings.rounding);
  const screenful = Math.ceil(useWindowSize().height / 2 / ROW_HEIGHT);
  const [scrolledRows, setScrolledRows] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const count = useRef(lines.length);
  useEffect(() => {
    // A new line and the totals that it changes are at the top.
    if (isScrolled.current && lines.length > count.current)
      scroller.current?.scrollTo({ y: 0, animated: false });
    count.current = lines.length;
  }, [lines.length]);
  const follow = ({ contentOffset: { y } }: NativeScrollEvent): void => {
    isScrolled.current = y > 0;
    setScrolledRows(y > 0 ? (Math.ceil(y / ROW_HEIGHT / screenful) + 1) * screenful : 0);
  };
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={CONTENT}
      scrollEventThrottle={16}
      onScroll={(event) => follow(event.nativeEvent)}
    >
      <TotalsTable totals={totalTaxLines(lines, rounding)} />
      <Text className="px-1 text-xs text-muted">{t.taxTotals.footnote}</Text>
      <View className="flex-row gap-2">
        {TAX_RATES.map((rate) => (
          <LineList
            key={rate}
            rate={rate}
            lines={linesAt(lines, rate)}
            depth={screenful + scrolledRows}
          />
        ))}
      </View>
      {lines.length === 0 && (
        <Text className="p-3 text-center text-sm text-muted">{t.taxTotals.empty}</Text>
      )}
    </ScrollView>
  );
}
