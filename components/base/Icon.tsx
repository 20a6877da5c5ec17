import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import { View } from "react-native";

import font from "@/assets/MaterialIcons-Regular.ttf";
import glyphs from "@/theme/icons.json";
import type { ColorRole } from "@/theme/palette";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof glyphs;

/** Phone builds embed the font under this name. The web and Expo Go load it on first use. */
const Glyph = createIconSet(glyphs, "MaterialIcons-Regular", font);

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decoration only. Its box is there before the font has loaded, so nothing moves. */
export function Icon({ name, color = "ink", size = 24 }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={palette[color]} />
    </View>
  );
}
