import type { ReactElement } from "react";
import { View } from "react-native";

import { useRoom } from "@/theme/sizing";

import { FitText } from "./FitText";

interface Props {
  text: string;
  /** What a screen reader says instead of the text. */
  spoken?: string;
  danger?: boolean;
  /** The most room that it may take. */
  width?: number;
  testID?: string;
}

export function Chip({ text, spoken, danger, width = 160, testID }: Props): ReactElement {
  const { textScale } = useRoom();
  return (
    <View
      accessible
      role="note"
      aria-label={spoken ?? text}
      className={`rounded-md px-1.5 py-px ${danger ? "bg-danger-soft" : "bg-soft"}`}
    >
      <FitText
        testID={testID}
        width={width - 12}
        size={13 * Math.min(textScale, 1.15)}
        className={`font-bold ${danger ? "text-danger" : "text-accent"}`}
      >
        {text}
      </FitText>
    </View>
  );
}
