import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { type Message, Notice } from "./Notice";

/** A passing message at the top. A failure stays long enough to be read. */
export function toast(message: Message): void {
  Toast.show({ type: "notice", props: message, visibilityTime: message.danger ? 8000 : 2000 });
}

const CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) =>
    isVisible && (
      <View testID="toast" className="w-full max-w-md px-4">
        <View className="rounded-xl border border-line">
          <Notice {...(props as Message)} />
        </View>
      </View>
    ),
};

/** Touches go through a toast, so it never swallows a key or the back button. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" className="absolute inset-0 web:[&_*]:!pointer-events-none">
      <Toast config={CONFIG} topOffset={insets.top + 4} swipeable={false} />
    </View>
  );
}
