import { BackHandler } from "react-native";

/** Takes over Android's back button. Returns the function that gives it back. */
export function onEscape(action: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    action();
    return true;
  });
  return () => subscription.remove();
}
