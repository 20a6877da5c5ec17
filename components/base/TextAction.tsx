import type { ReactElement } from "react";
import { Text } from "react-native";

import { Tap } from "./Tap";

/** A word that acts, in a header or a notice. */
export function TextAction({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tap
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center rounded-xl px-2 active:bg-pressed"
    >
      <Text maxFontSizeMultiplier={1.3} className="text-[15px] font-semibold text-accent">
        {label}
      </Text>
    </Tap>
  );
}
