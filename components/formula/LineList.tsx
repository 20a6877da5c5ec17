import { type ReactElement, useRef } from "react";
import { FlatList, Text, View } from "react-native";

import { useText } from "@/locales/TextProvider";
import { selectLine } from "@/rules/calculator/draft";
import { finish, isFault } from "@/rules/calculator/evaluate";
import type { Line } from "@/rules/calculator/lines";
import { plain } from "@/rules/number/decimal";
import { withMinus } from "@/rules/number/format";
import { allow } from "@/state/access";
import { useWindowSize } from "@/theme/sizing";

import { FRACTION_COLUMN, LINE_HEIGHT, LineRow, useColumns } from "./LineRow";
import type { FormulaDraft } from "./useFormulaDraft";
import { useSelectedInView } from "./useSelectedInView";

/** Each line's place among the numbers, and the longest fraction that is lined up. */
function survey(lines: readonly Line[]): { positions: number[]; fractionRoom: number } {
  let [position, fractionRoom] = [0, 0];
  const positions = lines.map(({ number }) => {
    const point = number?.value.indexOf(".") ?? -1;
    const length = number && point >= 0 ? number.value.length - point : 0;
    if (length <= FRACTION_COLUMN) fractionRoom = Math.max(fractionRoom, length);
    return number ? ++position : position;
  });
  return { positions, fractionRoom };
}

function placeOfLine(
  _lines: unknown,
  index: number,
): { length: number; offset: number; index: number } {
  return { length: LINE_HEIGHT, offset: LINE_HEIGHT * index, index };
}

function Heading(): ReactElement {
  const t = useText();
  const { total } = useColumns();
  const look = "text-xs text-muted";
  return (
    <View aria-hidden className="flex-row border-b border-line px-3 pb-1">
      <Text allowFontScaling={false} className={`flex-1 ${look}`}>
        {t.formula.number}
      </Text>
      <Text allowFontScaling={false} style={{ width: total }} className={`text-right ${look}`}>
        {t.formula.runningTotal}
      </Text>
    </View>
  );
}

/** A formula's lines, of which only those near the screen are drawn. */
export function LineList({ formula }: { formula: FormulaDraft }): ReactElement {
  const { draft, change, notation, chainAt, isEditable } = formula;
  const { lines, selected, typed } = draft;
  const { height } = useWindowSize();
  const list = useRef<FlatList<Line>>(null);
  const { onScroll, onLayout } = useSelectedInView(list, selected);
  const { positions, fractionRoom } = survey(lines);

  const select = (id: number): void => {
    if (isEditable && allow("change-history")) change((held) => selectLine(held, id));
  };
  const textOf = ({ number }: Line, isSelected: boolean): string => {
    if (isSelected && typed)
      return withMinus((typed.negative ? "-" : "") + notation.showTyped(typed.text));
    return number ? notation.show(number.value) : "";
  };
  const totalOf = (line: Line): string => {
    const chain = chainAt(line);
    const done = chain && !isFault(chain) ? finish(chain) : chain;
    if (!done) return "";
    return isFault(done) ? "E" : notation.show(plain(done.value));
  };
  return (
    <>
      <Heading />
      <FlatList
        ref={list}
        testID="formula-list"
        className="flex-1"
        data={lines}
        keyExtractor={(line) => String(line.id)}
        getItemLayout={placeOfLine}
        initialNumToRender={Math.ceil((height - 200) / LINE_HEIGHT)}
        windowSize={3}
        scrollEventThrottle={16}
        onScroll={onScroll}
        onLayout={onLayout}
        renderItem={({ item, index }) => (
          <LineRow
            line={item}
            position={positions[index] ?? 0}
            text={textOf(item, index === selected)}
            total={totalOf(item)}
            fractionRoom={fractionRoom}
            isSelected={index === selected}
            onSelect={select}
          />
        )}
      />
    </>
  );
}
