import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, Text, type TextStyle, View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { useText } from "@/locales/TextProvider";
import { shownTape } from "@/rules/calculator/display";
import { closersText, earlierText, formulaText } from "@/rules/calculator/formula";
import type { Notation } from "@/rules/calculator/notation";
import type { Calculator } from "@/rules/calculator/state";
import { tokensOf } from "@/rules/calculator/tape";
import { TABULAR } from "@/theme/sizing";

import { useDisplaySizes } from "./DisplayCard";

/** Tokens leave the top of a long formula this many at a time, so that its lines seldom re-wrap. */
const DROPPED_AT_ONCE = 20;

/** The least that a token and its space take. */
const EMS_A_TOKEN = 0.8;

interface Props {
  store: StoreApi<Calculator>;
  notation: Notation;
  testID: string;
}

interface PartProps extends Props {
  style: TextStyle;
}

/** Only the newest `room` tokens or so are drawn, so a key costs the same in any formula. */
function Current({
  store,
  notation,
  testID,
  style,
  room,
}: PartProps & { room: number }): ReactElement {
  const t = useText();
  const tape = useStore(store, shownTape);
  const closers = useStore(store, (state) => state.closers);
  const length = tape?.length ?? 0;
  const dropped = Math.floor(Math.max(0, length - room) / DROPPED_AT_ONCE) * DROPPED_AT_ONCE;
  return (
    <Text testID={testID} allowFontScaling={false} style={style} className="text-right text-ink">
      {formulaText(tokensOf(tape, length - dropped), t.calculator.taxWords, notation) +
        closersText(closers)}
    </Text>
  );
}

function Earlier({ store, notation, style, lines }: PartProps & { lines: number }): ReactElement {
  const t = useText();
  const earlier = useStore(store, (state) => state.earlier);
  return (
    <Text
      testID="display-earlier"
      allowFontScaling={false}
      style={style}
      className="text-right text-muted"
    >
      {earlier
        .slice(-lines)
        .map((done) => earlierText(done, t.calculator.taxWords, notation))
        .join("\n")}
    </Text>
  );
}

/** The formula under the calculations before it, in as many whole lines as there is room for. */
export function DisplayFormula(props: Props): ReactElement {
  const { width, line, lineHeight } = useDisplaySizes();
  const [lines, setLines] = useState(4);
  const measure = ({ nativeEvent }: LayoutChangeEvent): void =>
    setLines(Math.max(1, Math.floor(nativeEvent.layout.height / lineHeight)));
  // An empty formula keeps its line, so that its first operator moves nothing above it.
  const style = { ...TABULAR, fontSize: line, lineHeight, minHeight: lineHeight };
  return (
    <View onLayout={measure} style={{ minHeight: lineHeight }} className="grow">
      <View
        testID="display-tape"
        style={{ height: lines * lineHeight }}
        className="absolute inset-x-0 bottom-0 max-h-full overflow-hidden web:[contain:strict]"
      >
        <View className="absolute inset-x-0 bottom-0">
          <Earlier {...props} style={style} lines={lines} />
          <Current {...props} style={style} room={(lines * width) / (line * EMS_A_TOKEN)} />
        </View>
      </View>
    </View>
  );
}
