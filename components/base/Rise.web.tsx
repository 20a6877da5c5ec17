import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** CSS does this, which keeps Reanimated out of the web bundle. */
export function Rise({ children }: PropsWithChildren): ReactElement {
  return <View className="motion-safe:web:animate-rise">{children}</View>;
}
