import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/base/Icon";
import { LockMark } from "@/components/base/LockMark";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";
import { useLocked } from "@/state/access";
import { useWindowSize } from "@/theme/sizing";

import { BAR_HEIGHT, type Destination, ICONS, MENU } from "./destinations";

interface Props {
  onOpen: (destination: Destination) => void;
}

function MenuItem({ destination, onOpen }: Props & { destination: Destination }): ReactElement {
  const t = useText();
  const locked = useLocked(destination);
  const name = t.screens[destination];
  return (
    <Tap
      role="menuitem"
      aria-label={locked ? t.common.locked(name) : name}
      onPress={() => onOpen(destination)}
      className="w-1/4 items-center gap-1.5 rounded-xl py-2 active:bg-pressed"
    >
      <View className="px-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-soft">
          <Icon name={ICONS[destination]} color="accent" />
        </View>
        {locked && <LockMark />}
      </View>
      <Text
        maxFontSizeMultiplier={1.15}
        className="max-w-20 text-center text-xs font-medium text-ink"
      >
        {name}
      </Text>
    </Tap>
  );
}

/** The card of icon discs that the bottom bar's disc opens. */
export function Menu({ onOpen }: Props): ReactElement {
  const t = useText();
  const { width } = useWindowSize();
  const insets = useSafeAreaInsets();
  const place = { width: Math.min(width - 16, 440), marginBottom: BAR_HEIGHT + insets.bottom + 8 };
  return (
    <View
      role="menu"
      aria-label={t.common.menu}
      style={place}
      className="flex-row flex-wrap rounded-2xl border border-line bg-card px-1 py-2"
    >
      {MENU.map((destination) => (
        <MenuItem key={destination} destination={destination} onOpen={onOpen} />
      ))}
    </View>
  );
}
