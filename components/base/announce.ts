import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `text`, after the name of the key that it may still be saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
