import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { Icon, type IconName } from "./Icon";

export function EmptyState({
  icon,
  title,
  hint,
}: {
  icon: IconName;
  title: string;
  hint: string;
}): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-soft">
        <Icon name={icon} color="accent" size={28} />
      </View>
      <Text className="text-center text-base font-semibold text-ink">{title}</Text>
      <Text className="text-center text-sm text-muted">{hint}</Text>
    </View>
  );
}
