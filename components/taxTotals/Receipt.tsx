import { type ReactElement, useEffect, useRef } from "react";
import { type FlatList, Text, View } from "react-native";

import { SectionTitle } from "@/components/base/Caption";
import { CardList } from "@/components/base/CardList";
import { useText } from "@/locales/TextProvider";
import { TAX_RATES } from "@/rules/tax/tax";
import { linesAt, type TaxLine, totalTaxLines } from "@/rules/tax/totals";
import { useSettings } from "@/state/settings";

import { LineCard } from "./LineCard";
import { TotalsTable } from "./TotalsTable";

/** The table, and under it a list for each rate, side by side with the newest lines on top. */
export function Receipt({ lines }: { lines: readonly TaxLine[] }): ReactElement {
  const t = useText();
  const rounding = useSettings((settings) => settings.rounding);
  const scroller = useRef<FlatList<number>>(null);
  const count = useRef(lines.length);
  useEffect(() => {
    // A new line and the totals that it changes are at the top.
    if (lines.length > count.current)
      scroller.current?.scrollToOffset({ offset: 0, animated: false });
    count.current = lines.length;
  }, [lines.length]);
  const lists = TAX_RATES.map((rate) => ({ rate, lines: linesAt(lines, rate) }));
  const depths = Array.from(
    { length: Math.max(...lists.map((list) => list.lines.length)) },
    (_, depth) => depth,
  );
  return (
    <CardList
      ref={scroller}
      tabIndex={0}
      data={depths}
      keyExtractor={String}
      initialNumToRender={6}
      windowSize={3}
      ListHeaderComponent={
        <View className="gap-2">
          <TotalsTable totals={totalTaxLines(lines, rounding)} />
          <Text className="px-1 text-xs text-muted">{t.taxTotals.footnote}</Text>
          <View className="flex-row gap-2">
            {lists.map((list) => (
              <View key={list.rate} className="flex-1">
                <SectionTitle>{t.taxTotals.listAt(list.rate, list.lines.length)}</SectionTitle>
              </View>
            ))}
          </View>
        </View>
      }
      ListEmptyComponent={
        <Text className="p-3 text-center text-sm text-muted">{t.taxTotals.empty}</Text>
      }
      renderItem={({ item: depth }) => (
        <View className="flex-row gap-2">
          {lists.map((list) => {
            const position = list.lines.length - depth;
            const line = list.lines[position - 1];
            return (
              <View key={list.rate} className="flex-1">
                {line && <LineCard line={line} position={position} />}
              </View>
            );
          })}
        </View>
      )}
    />
  );
}
