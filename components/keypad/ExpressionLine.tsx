import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, Text, View } from "react-native";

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

interface Props {
  tokens: readonly Token[];
  /** Whether to end it with `=`. */
  closed: boolean;
  testID: string;
}

export function ExpressionLine({ tokens, closed, testID }: Props): ReactElement {
  const t = useText();
  const { line } = useDisplaySizes();
  const scroller = useRef<ScrollView>(null);
  const scrolledBack = useRef(false);
  useEffect(() => {
    if (scrolledBack.current) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [tokens]);

  const pieces = Array.from({ length: Math.ceil(tokens.length / PIECE) }, (_, n) => {
    const text = formulaText(tokens.slice(n * PIECE, (n + 1) * PIECE), t.calculator.taxWords);
    return n > 0 ? ` ${text}` : text;
  });
  const height = Math.ceil(line * 1.6);
  const style = { ...TABULAR, fontSize: line, lineHeight: height };
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={(event) => {
        scrolledBack.current = event.nativeEvent.contentOffset.x > 0;
      }}
      style={SCROLLER}
    >
      <View accessible testID={testID} style={{ ...MIRRORED, height }} className="flex-row">
        {[...pieces, closed ? " =" : ""].map((piece, n) => (
          <Text
            key={n}
            allowFontScaling={false}
            style={style}
            className="text-muted web:whitespace-pre"
          >
            {piece}
          </Text>
        ))}
      </View>
    </ScrollView>
  );
}
