import type { PropsWithChildren, ReactElement } from "react";
import { Text } from "react-native";

import { FitText } from "@/components/base/FitText";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";

import { useDisplaySizes } from "./DisplayCard";

interface Props {
  /** The number as shown, or null for E. */
  text: string | null;
  /** Names a number that must not be taken for an amount, and sets it apart. */
  label?: string;
  testID: string;
}

/** The large number. It keeps its place and its height whatever it shows. */
export function DisplayValue({ text, label, testID }: Props): ReactElement {
  const { width, value } = useDisplaySizes();
  const labelSize = Math.round(value * 0.45);
  const tone = text === null ? "text-danger" : label ? "text-accent" : "text-ink";
  return (
    <>
      <FitText
        testID={testID}
        width={label ? width - labelSize * 3 : width}
        size={value}
        className={`text-right font-bold ${tone}`}
      >
        {text ?? "E"}
      </FitText>
      {label ? (
        <Text
          testID="display-label"
          allowFontScaling={false}
          style={{ fontSize: labelSize, lineHeight: Math.ceil(labelSize * 1.5) }}
          className="absolute left-0 overflow-hidden rounded-lg bg-accent px-1.5 font-bold text-on-accent"
        >
          {label}
        </Text>
      ) : null}
    </>
  );
}

/** Holds the large number, and opens its menu on a tap or a long press. */
export function ValueButton({
  onPress,
  children,
}: PropsWithChildren<{ onPress: () => void }>): ReactElement {
  const t = useText();
  const { value } = useDisplaySizes();
  return (
    <Tap
      accessibilityHint={t.calculator.menuHint}
      onPress={onPress}
      onLongPress={onPress}
      style={{ height: Math.ceil(value * 1.25) }}
      className="justify-center active:opacity-60 web:select-none web:[contain:strict]"
    >
      {children}
    </Tap>
  );
}
