import type { ReactElement } from "react";
import { View } from "react-native";

/** Two short fields side by side. */
export function FieldPair({
  children: [left, right],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  return (
    <View className="flex-row">
      <View className="flex-1 border-r border-line">{left}</View>
      <View className="flex-1">{right}</View>
    </View>
  );
}
