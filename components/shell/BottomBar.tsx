import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/base/Icon";
import { dismissOverlay, showOverlay } from "@/components/base/Overlay";
import { Tap } from "@/components/base/Tap";
import { tick } from "@/device/haptics";
import { useText } from "@/locales/TextProvider";
import { allow, checkAccess } from "@/state/access";
import { MAX_CONTENT_WIDTH } from "@/theme/sizing";

import { BAR_HEIGHT, type Destination, ICONS, type Tab, TABS } from "./destinations";
import { Menu } from "./Menu";

interface Props {
  current: string | undefined;
  onOpen: (destination: Destination) => void;
}

function TabButton({
  tab,
  isCurrent,
  onOpen,
}: {
  tab: Tab;
  isCurrent: boolean;
  onOpen: Props["onOpen"];
}): ReactElement {
  const t = useText();
  return (
    <Tap
      testID={`tab-${tab}`}
      role="button"
      accessibilityState={{ selected: isCurrent }}
      aria-current={isCurrent && "page"}
      onPress={() => onOpen(tab)}
      className="min-w-12 grow items-center justify-center gap-0.5 active:bg-pressed"
    >
      <Icon name={ICONS[tab]} color={isCurrent ? "accent" : "ink"} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={`text-[11px] ${isCurrent ? "text-accent" : "text-ink"}`}
      >
        {t.screens[tab]}
      </Text>
    </Tap>
  );
}

/** Four tabs around the disc that opens the menu. */
export function BottomBar({ current, onOpen }: Props): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const open = (destination: Destination): void => {
    tick();
    dismissOverlay();
    if (allow(destination)) onOpen(destination);
  };
  const openMenu = (): void => {
    tick();
    checkAccess();
    showOverlay(<Menu onOpen={open} />);
  };
  const half = (tabs: readonly Tab[]): ReactElement => (
    <View className="flex-1 flex-row">
      {tabs.map((tab) => (
        <TabButton key={tab} tab={tab} isCurrent={tab === current} onOpen={open} />
      ))}
    </View>
  );
  return (
    <View
      role="navigation"
      style={{ paddingBottom: insets.bottom }}
      className="items-center border-t border-line bg-card"
    >
      <View style={{ height: BAR_HEIGHT, maxWidth: MAX_CONTENT_WIDTH }} className="w-full flex-row">
        {half(TABS.slice(0, 2))}
        <Tap
          testID="menu"
          role="button"
          aria-label={t.common.menu}
          onPress={openMenu}
          className="w-14 items-center justify-center active:opacity-60"
        >
          <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
            <Icon name="apps" color="on-accent" />
          </View>
        </Tap>
        {half(TABS.slice(2))}
      </View>
    </View>
  );
}
