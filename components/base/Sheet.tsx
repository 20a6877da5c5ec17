import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { ScrollView, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowSize } from "@/theme/sizing";

import { announce } from "./announce";
import { Rise } from "./Rise";

/** A panel that rises from the bottom edge. Pass it to `showOverlay`. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowSize();
  useEffect(() => announce(title), [title]);
  return (
    <Rise>
      <View
        role="dialog"
        aria-label={title}
        style={{ width, maxHeight: height - insets.top - 48 }}
        className="rounded-t-3xl bg-card"
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={{ gap: 12, padding: 16, paddingBottom: 16 + insets.bottom }}
        >
          <Text role="heading" className="px-1 pt-1 text-lg font-bold text-ink">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Rise>
  );
}
