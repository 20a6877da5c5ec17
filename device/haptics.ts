import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

/** A light tick under the finger. Android's own key feedback needs no vibration permission. */
export function tick(): void {
  const feedback =
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  feedback.catch(() => undefined);
}
