import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { Animated, Platform, ScrollView, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRoom } from "@/theme/sizing";

import { announce } from "./announce";

/** A panel that rises from the bottom edge. Pass it to `showOverlay`. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useRoom();
  const [offset] = useState(() => new Animated.Value(48));
  useEffect(() => {
    announce(title);
    Animated.timing(offset, {
      toValue: 0,
      duration: 120,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [offset, title]);
  return (
    <Animated.View style={{ width, transform: [{ translateY: offset }] }}>
      <View
        role="dialog"
        aria-label={title}
        style={{ maxHeight: height - insets.top - 48 }}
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
    </Animated.View>
  );
}
