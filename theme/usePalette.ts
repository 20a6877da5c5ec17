import { useColorScheme } from "react-native";

import { PALETTES, type Palette } from "./palette";

/** The system appearance's colours, for the props that a class name cannot reach. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
}
