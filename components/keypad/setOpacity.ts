import type { View } from "react-native";

/** Set on the view directly, so that a press and its release cost no render. */
export function setOpacity(view: View, opacity: number): void {
  view.setNativeProps({ style: { opacity } });
}
