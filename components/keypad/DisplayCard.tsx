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

/** A short screen has no height to spare, so its display does not follow the text size far. */
export function useDisplaySizes(): DisplaySizes {
  const { width, height, textScale } = useWindowSize();
  const isShort = height < 700;
  const scale = isShort ? Math.min(textScale, 1.1) : textScale;
  const line = (isShort ? 15 : 18) * scale;
  return {
    width: width - 48,
    value: (isShort ? 38 : 56) * Math.min(scale, 1.3),
    line,
    lineHeight: Math.ceil(line * 1.6),
  };
}

/** The card above a keypad. It takes the height that the keypad leaves. */
export function DisplayCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="mx-3 my-2 grow justify-end rounded-2xl bg-card px-3 py-2">{children}</View>
  );
}
