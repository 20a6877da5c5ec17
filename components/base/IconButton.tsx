import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { useText } from "@/locales/TextProvider";
import type { ColorRole } from "@/theme/palette";

import { Icon, type IconName } from "./Icon";
import { LockMark } from "./LockMark";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  locked?: boolean;
}

export function IconButton({ icon, label, onPress, color, size, locked }: Props): ReactElement {
  const t = useText();
  return (
    <Pressable
      role="button"
      aria-label={locked ? t.common.locked(label) : label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-pressed"
    >
      <Icon name={icon} color={color} size={size} />
      {locked && <LockMark />}
    </Pressable>
  );
}
