import type { ViewProps } from "react-native";

import type { Release } from "./TouchSurface";

/**
 * The ways to press a key without touching it. VoiceOver sends an accessibility tap. TalkBack and
 * hardware keyboards send a click, which unlike the click of a touch names no pointer type.
 */
export function activation(press: () => Release): ViewProps {
  const tap = (): void => press()();
  const onClick = (event: { nativeEvent: object }): void => {
    if (!("pointerType" in event.nativeEvent)) tap();
  };
  return { accessible: true, focusable: true, onAccessibilityTap: tap, ...{ onClick } };
}
