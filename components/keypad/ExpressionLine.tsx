import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, Text, View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { useText } from "@/locales/TextProvider";
import { formulaText } from "@/rules/calculator/formula";
import type { Token } from "@/rules/calculator/tokens";
import { TABULAR } from "@/theme/sizing";

import { useDisplaySizes } from "./DisplayCard";

/** A long formula is drawn in pieces, so a key lays out only the last one. */
const PIECE = 24;

/** Mirrored twice, the line reads as usual but rests at its newest end without being scrolled. */
const MIRRORED = { transform: [{ scaleX: -1 }] };
const SCROLLER = { ...MIRRORED, flexGrow: 0 };

interface Props<State, Formula> {
  store: StoreApi<State>;
  /** The part of the state that changes only when the formula does. */
  formulaOf: (state: State) => Formula;
  tokensOf: (formula: Formula) => readonly Token[];
  /** Whether to end it with `=`. */
  isClosed: (state: State) => boolean;
  testID: string;
}

function Pieces<State, Formula>({
  store,
  formulaOf,
  tokensOf,
  isClosed,
}: Props<State, Formula>): ReactElement[] {
  const t = useText();
  const { line, lineHeight } = useDisplaySizes();
  const tokens = tokensOf(useStore(store, formulaOf));
  const closed = useStore(store, isClosed);
  const style = { ...TABULAR, fontSize: line, lineHeight };
  return Array.from({ length: Math.ceil(tokens.length / PIECE) || 1 }, (_, n) => {
    const end = (n + 1) * PIECE;
    const after = end < tokens.length ? " " : closed ? " =" : "";
    return (
      <Text
        key={n}
        allowFontScaling={false}
        style={style}
        className="text-muted web:whitespace-pre"
      >
        {formulaText(tokens.slice(n * PIECE, end), t.calculator.taxWords) + after}
      </Text>
    );
  });
}

/** The formula so far. It can be scrolled back, and any key brings its newest part into view. */
export function ExpressionLine<State, Formula>(props: Props<State, Formula>): ReactElement {
  const { store, testID } = props;
  const { lineHeight } = useDisplaySizes();
  const scroller = useRef<ScrollView>(null);
  const scrolledBack = useRef(false);
  useEffect(
    () =>
      store.subscribe(() => {
        if (scrolledBack.current) scroller.current?.scrollTo({ x: 0, animated: false });
      }),
    [store],
  );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrolledBack.current = event.nativeEvent.contentOffset.x > 0;
      }}
      style={SCROLLER}
    >
      <View
        accessible
        testID={testID}
        style={{ ...MIRRORED, height: lineHeight }}
        className="flex-row"
      >
        <Pieces {...props} />
      </View>
    </ScrollView>
  );
}
