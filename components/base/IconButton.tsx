import type { ReactElement } from "react";

import { useText } from "@/locales/TextProvider";
import type { ColorRole } from "@/theme/palette";

import { Icon, type IconName } from "./Icon";
import { LockMark } from "./LockMark";
import { Tap } from "./Tap";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  locked?: boolean;
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  locked,
  repeats,
}: Props): ReactElement {
  const t = useText();
  return (
    <Tap
      role="button"
      aria-label={locked ? t.common.locked(label) : label}
      repeats={repeats}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-pressed"
    >
      <Icon name={icon} color={color} size={size} />
      {locked && <LockMark />}
    </Tap>
  );
}
