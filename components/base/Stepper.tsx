import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";

interface Props extends PropsWithChildren {
  previous: string;
  next: string;
  onStep: (by: -1 | 1) => void;
}

/** Arrows on both sides of what they step through. */
export function Stepper({ previous, next, onStep, children }: Props): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton repeats icon="chevron-left" label={previous} onPress={() => onStep(-1)} />
      <View className="flex-1 items-center">{children}</View>
      <IconButton repeats icon="chevron-right" label={next} onPress={() => onStep(1)} />
    </View>
  );
}
