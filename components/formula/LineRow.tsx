import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";
import { KEY_SIGNS, OPERATOR_SIGNS, stepText } from "@/rules/calculator/formula";
import { type Line, stepsOf } from "@/rules/calculator/lines";
import { fitFontSize, MIN_TARGET, TABULAR, useWindowSize } from "@/theme/sizing";

export const LINE_HEIGHT = MIN_TARGET;

/** The most characters, the point included, that get a column of their own to line up in. */
export const FRACTION_COLUMN = 4;

const NUMBER_WIDTH = 36;
const SIGN_WIDTH = 20;

/** A line has room to name this many steps. */
const STEPS_SHOWN = 2;

export interface Columns {
  amount: number;
  total: number;
  size: number;
}

export function useColumns(): Columns {
  const { width, textScale } = useWindowSize();
  const room = width - 24 - NUMBER_WIDTH - SIGN_WIDTH;
  return { amount: room * 0.56, total: room * 0.44, size: 19 * Math.min(textScale, 1.1) };
}

interface Props {
  line: Line;
  /** Its place among the formula's numbers. */
  position: number;
  /** Its number as shown. */
  text: string;
  total: string;
  /** How many characters of fraction the list leaves room for. */
  fractionRoom: number;
  isSelected: boolean;
  onSelect: (id: number) => void;
}

function Amount({ text, fractionRoom }: Pick<Props, "text" | "fractionRoom">): ReactElement {
  const { amount, size } = useColumns();
  const fraction = /\..*/.exec(text)?.[0] ?? "";
  const missing = fraction.length > fractionRoom ? 0 : fractionRoom - fraction.length;
  // Unseen figures keep the units under one another.
  const filler = missing > 0 && !fraction ? ".".padEnd(missing, "0") : "0".repeat(missing);
  const style = { ...TABULAR, fontSize: fitFontSize(text + filler, amount, size), lineHeight: 24 };
  return (
    <View className="flex-row justify-end">
      <Text allowFontScaling={false} style={style} className="font-semibold text-ink">
        {text}
      </Text>
      {filler ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={style}
          className="font-semibold opacity-0"
        >
          {filler}
        </Text>
      ) : null}
    </View>
  );
}

export const LineRow = memo(function LineRow({
  line,
  position,
  text,
  total,
  fractionRoom,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const t = useText();
  const columns = useColumns();
  const { id, operator, number } = line;
  const steps = stepsOf(line);
  const sign = operator ? OPERATOR_SIGNS[operator] : "";
  const marks = [
    ...(number?.recalled ? [KEY_SIGNS[number.recalled]] : []),
    ...steps.slice(0, STEPS_SHOWN).map((step) => stepText(step, t.calculator.taxWords)),
    ...(steps.length > STEPS_SHOWN ? ["…"] : []),
  ].join(" ");
  const isPercentage = marks === "%" && number !== null;
  return (
    <Tap
      testID={number ? "formula-line" : "formula-step"}
      role="button"
      aria-label={t.formula.spokenLine(
        number ? position : null,
        `${sign} ${text} ${marks}`.trim(),
        total,
      )}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(id)}
      style={{ height: LINE_HEIGHT }}
      className={`flex-row items-center border-b border-line px-3 active:opacity-60 ${isSelected ? "bg-soft" : "bg-card"}`}
    >
      <Text
        allowFontScaling={false}
        style={{ ...TABULAR, width: NUMBER_WIDTH }}
        className="text-[13px] text-muted"
      >
        {number ? position : ""}
      </Text>
      <Text
        allowFontScaling={false}
        style={{ width: SIGN_WIDTH }}
        className="text-xl font-medium text-accent"
      >
        {sign}
      </Text>
      <View style={{ width: columns.amount }}>
        {number && <Amount text={isPercentage ? `${text}%` : text} fractionRoom={fractionRoom} />}
        {marks && !isPercentage ? (
          <FitText
            width={columns.amount}
            size={number ? 12 : 15}
            className="text-right font-semibold text-accent"
          >
            {marks}
          </FitText>
        ) : null}
      </View>
      <FitText
        width={columns.total - 8}
        size={columns.size - 4}
        className="flex-1 text-right text-muted"
      >
        {total}
      </FitText>
    </Tap>
  );
});
