import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof MaterialIcons.glyphMap;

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
      <MaterialIcons name={name} size={size} color={palette[color]} />
    </View>
  );
}
