import type { View } from "react-native";

export function setOpacity(view: View, opacity: number): void {
  (view as unknown as HTMLElement).style.opacity = String(opacity);
}
