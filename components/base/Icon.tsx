import font from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";
import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import { View } from "react-native";

import glyphs from "@/theme/icons.json";
import type { ColorRole } from "@/theme/palette";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof glyphs;

/** The Material icons that the app uses. The build cuts the font down to these. */
const Glyph = createIconSet(glyphs, "material", font);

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
