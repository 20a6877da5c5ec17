import type { View } from "react-native";

import type { Frame } from "./pageFrame";

/** The web's `measure` answers a turn later, too late for the touch. The page never scrolls. */
export function pageFrame(view: View): Frame | null {
  return view.getBoundingClientRect();
}
