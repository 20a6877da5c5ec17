import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";

/** Sits in the top right corner of its parent. */
export function LockMark(): ReactElement {
  return (
    <View testID="lock-mark" className="absolute right-0.5 top-0.5">
      <Icon name="lock" size={11} color="muted" />
    </View>
  );
}
