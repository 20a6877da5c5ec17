import type { PropsWithChildren, ReactElement } from "react";
import { Text, View } from "react-native";

import { TABULAR } from "@/theme/sizing";

import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";

/** A label and its figure, which drops to a second line when both do not fit. */
export function ValueRow({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID?: string;
}): ReactElement {
  return (
    <View
      accessible
      className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3"
    >
      <Text className="max-w-full text-base text-ink">{label}</Text>
      <Text
        testID={testID}
        style={TABULAR}
        className="max-w-full grow text-right text-base font-bold text-ink"
      >
        {value}
      </Text>
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function ActionRow({ icon, label, onPress, disabled }: ActionProps): ReactElement {
  return (
    <Tap
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 px-4 py-3 active:bg-pressed ${disabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} color="muted" size={22} />
      <Text className="flex-1 text-base font-medium text-ink">{label}</Text>
      <Icon name="chevron-right" color="muted" size={20} />
    </Tap>
  );
}

/** A control under its label. */
export function ControlRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View className="gap-2 px-4 py-3">
      <Text className="text-base font-medium text-ink">{label}</Text>
      {children}
    </View>
  );
}
