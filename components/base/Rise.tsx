import type { PropsWithChildren, ReactElement } from "react";
import Animated, { SlideInDown } from "react-native-reanimated";

/** Slides its content up from the bottom edge, unless the user has asked for less motion. */
export function Rise({ children }: PropsWithChildren): ReactElement {
  return <Animated.View entering={SlideInDown.duration(180)}>{children}</Animated.View>;
}
