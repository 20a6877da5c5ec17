import { useIsFocused } from "@react-navigation/native";
import { type EffectCallback, useEffect } from "react";

/** Runs `effect` while the screen is on top. Focus events miss a tab change under a closing screen. */
export function useWhileFocused(effect: EffectCallback): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? effect() : undefined), [isFocused, effect]);
}
