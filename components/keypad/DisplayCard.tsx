import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { useWindowSize } from "@/theme/sizing";

export interface DisplaySizes {
  /** The room for a line of text. */
  width: number;
  value: number;
  /** The font size of the lines above and below the value. */
  line: number;
  lineHeight: number;
}

/** A short screen has no height to spare, so its display does not follow the text size. */
export function useDisplaySizes(): DisplaySizes {
  const { width, height, isShort, textScale } = useWindowSize();
  const line = isShort ? 15 : 17 * textScale;
  return {
    width: width - 48,
    value: isShort ? (height < 600 ? 34 : 44) : 54 * Math.min(textScale, 1.3),
    line,
    lineHeight: Math.ceil(line * 1.33),
  };
}

/** The card above a keypad. It takes the height that the keypad leaves. */
export function DisplayCard({ children }: PropsWithChildren): ReactElement {
  const { isShort } = useWindowSize();
  return (
    <View
      className={`mx-3 grow rounded-2xl bg-card px-3 ${isShort ? "my-0.5 py-1" : "mb-2 mt-1 py-2"}`}
    >
      {children}
    </View>
  );
}
