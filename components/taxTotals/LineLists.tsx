import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from "react";
import { type NativeScrollEvent, ScrollView, Text, View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { useText } from "@/locales/TextProvider";
import { type LineList, listLines } from "@/rules/tax/lines";
import type { TaxLine } from "@/rules/tax/totals";
import { useSettings } from "@/state/settings";
import { MIN_TARGET, useWindowSize } from "@/theme/sizing";

import { LineCard } from "./LineCard";
import { useGutter } from "./useGutter";

const GAP = 8;
const ROW_HEIGHT = MIN_TARGET + GAP;
const TITLE_HEIGHT = 22;

interface ColumnProps {
  list: LineList;
  lines: readonly TaxLine[];
  depth: number;
  width: number;
}

/** A list's newest `depth` lines. Keyed by line, so that adding one draws one card. */
function Column({ list, lines, depth, width }: ColumnProps): ReactElement {
  const t = useText();
  const { rates, places } = list;
  const name = rates.length > 1 ? t.taxTotals.otherRates : rates.map(t.taxTotals.atRate).join();
  const newest = places.slice(-depth).reverse();
  return (
    <View className="flex-1">
      <View
        accessible
        role="heading"
        style={{ height: TITLE_HEIGHT }}
        className="justify-center px-1"
      >
        <FitText width={width - 8} size={13} className="font-semibold text-muted">
          {t.taxTotals.list(name, places.length)}
        </FitText>
      </View>
      <View style={{ gap: GAP }}>
        {newest.map((place) => {
          const line = lines[place];
          return (
            line && (
              <LineCard
                key={line.id}
                line={line}
                number={place + 1}
                width={width}
                isNewest={place === lines.length - 1}
                withRate={rates.length > 1}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

/** The lists side by side, newest line first. Older lines are drawn as they are scrolled to. */
export function LineLists({
  lines,
  children,
}: PropsWithChildren<{ lines: readonly TaxLine[] }>): ReactElement {
  const t = useText();
  const { width, height } = useWindowSize();
  const gutter = useGutter();
  const extraRate = useSettings((settings) => settings.extraRate);
  const lists = listLines(lines, extraRate);
  const screenful = Math.ceil(height / 2 / ROW_HEIGHT);
  const [scrolledRows, setScrolledRows] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const newestId = lines.at(-1)?.id;
  useEffect(() => {
    if (isScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [newestId]);
  const follow = ({ contentOffset: { y } }: NativeScrollEvent): void => {
    isScrolled.current = y > 0;
    setScrolledRows(y > 0 ? (Math.ceil(y / ROW_HEIGHT / screenful) + 1) * screenful : 0);
  };
  return (
    <ScrollView
      ref={scroller}
      testID="tax-lines"
      tabIndex={0}
      style={{ flexGrow: 1, flexBasis: 0, minHeight: TITLE_HEIGHT + MIN_TARGET + 2 }}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: gutter, paddingBottom: GAP }}
      scrollEventThrottle={16}
      onScroll={(event) => follow(event.nativeEvent)}
    >
      <View style={{ gap: GAP }} className="flex-row">
        {lists.map((list) => (
          <Column
            key={list.rates[0]}
            list={list}
            lines={lines}
            depth={screenful + scrolledRows}
            width={(width - 2 * gutter + GAP) / lists.length - GAP}
          />
        ))}
      </View>
      {lines.length === 0 && (
        <Text className="text-center text-sm text-muted">{t.taxTotals.empty}</Text>
      )}
      {children}
    </ScrollView>
  );
}
