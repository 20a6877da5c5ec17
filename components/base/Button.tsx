import type { ReactElement } from "react";
import { Text } from "react-native";

import { useText } from "@/locales/TextProvider";

import { Icon } from "./Icon";
import { Tap } from "./Tap";

const LOOKS = {
  primary: { box: "bg-accent", text: "text-on-accent", icon: "on-accent" },
  soft: { box: "bg-soft", text: "text-accent", icon: "accent" },
  plain: { box: "bg-track", text: "text-ink", icon: "ink" },
  danger: { box: "bg-danger-soft", text: "text-danger", icon: "danger" },
} as const;

export type ButtonLook = keyof typeof LOOKS;

interface Props {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  disabled?: boolean;
  /** Shows the lock mark. The press still goes through, to offer the purchase. */
  locked?: boolean;
  /** Takes a share of a row's spare width. */
  grow?: boolean;
  /** Tapping it twice is meant. */
  repeats?: boolean;
}

export function Button({
  label,
  onPress,
  look = "primary",
  disabled,
  locked,
  grow,
  repeats,
}: Props): ReactElement {
  const t = useText();
  const { box, text, icon } = LOOKS[look];
  return (
    <Tap
      role="button"
      aria-label={locked ? t.common.locked(label) : label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`min-h-12 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-xl px-2.5 py-2 active:opacity-60 max-[359px]:px-1.5 ${box} ${grow ? "grow" : ""} ${disabled ? "opacity-40" : ""}`}
    >
      {locked && <Icon name="lock" size={14} color={icon} />}
      <Text
        maxFontSizeMultiplier={1.6}
        className={`shrink text-center text-[15px] font-semibold max-[359px]:text-[14px] ${text}`}
      >
        {label}
      </Text>
    </Tap>
  );
}
