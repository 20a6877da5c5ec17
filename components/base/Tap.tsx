import type { ReactElement } from "react";
// eslint-disable-next-line no-restricted-imports -- this is the one place that uses it
import { Pressable, type PressableProps } from "react-native";

import { shieldLastTouch } from "./DoubleTapShield";

interface Props extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
  /** Tapping it twice is meant, and it stays under the finger. */
  repeats?: boolean;
}

/** Anything that is tapped, keypads aside. A double tap on it counts as one tap. */
export function Tap({ onPress, repeats, ...pressable }: Props): ReactElement {
  const press = (): void => {
    if (!repeats) shieldLastTouch();
    onPress();
  };
  return <Pressable {...pressable} onPress={press} />;
}
