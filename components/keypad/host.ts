import type { View, ViewProps } from "react-native";

import type { Target } from "./fingers";

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a view is now, in the coordinates of a touch's `pageX` and `pageY`. */
export function pageFrame(view: View): Frame | null {
  let frame: Frame | null = null;
  // The New Architecture answers before `measure` returns.
  view.measure((_left, _top, width, height, x, y) => {
    frame = { x, y, width, height };
  });
  return frame;
}

/** Set on the view directly, so that a press and its release cost no render. */
export function setOpacity(view: View, opacity: number): void {
  view.setNativeProps({ style: { opacity } });
}

/**
 * The ways to press a key without touching it. VoiceOver sends an accessibility tap. TalkBack and
 * hardware keyboards send a click, which unlike the click of a touch names no pointer type.
 */
export function activation({ press }: Target): ViewProps {
  const onClick = (event: { nativeEvent: object }): void => {
    if (!("pointerType" in event.nativeEvent)) press();
  };
  return { accessible: true, focusable: true, onAccessibilityTap: press, ...{ onClick } };
}

/** React Native reports typing only to text fields, so a phone's keypad has none to listen to. */
export function onTyping(_keypad: View, _press: (key: string) => boolean): () => void {
  return () => undefined;
}
