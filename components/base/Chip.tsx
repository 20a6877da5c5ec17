import type { ReactElement } from "react";
import { View } from "react-native";

import { useWindowSize } from "@/theme/sizing";

import { FitText } from "./FitText";

/** The width that a chip adds to its text. */
export const CHIP_PADDING = 12;

export function chipLook(danger: boolean = false): string {
  return `overflow-hidden rounded-md px-1.5 py-px font-bold ${danger ? "bg-danger-soft text-danger" : "bg-soft text-accent"}`;
}

interface Props {
  text: string;
  /** What a screen reader says instead of the text. */
  spoken?: string;
  danger?: boolean;
  /** The most room that it may take. */
  width?: number;
}

export function Chip({ text, spoken, danger, width = 160 }: Props): ReactElement {
  const { textScale } = useWindowSize();
  return (
    <View accessible role="note" aria-label={spoken ?? text}>
      <FitText
        width={width - CHIP_PADDING}
        size={13 * Math.min(textScale, 1.15)}
        className={chipLook(danger)}
      >
        {text}
      </FitText>
    </View>
  );
}
