import type { ReactElement } from "react";
import { Text, View } from "react-native";

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 px-4 py-3"
    >
      <Text className="text-sm text-muted">{label}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-track">
        <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
