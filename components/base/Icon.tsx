import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof Feather.glyphMap;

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
      <Feather name={name} size={size} color={palette[color]} />
    </View>
  );
}
