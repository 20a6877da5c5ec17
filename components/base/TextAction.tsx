import type { ReactElement } from "react";
import { Text } from "react-native";

import { useText } from "@/locales/TextProvider";

import { LockMark } from "./LockMark";
import { Tap } from "./Tap";

interface Props {
  label: string;
  onPress: () => void;
  locked?: boolean;
}

/** A word that acts, in a header or a notice. */
export function TextAction({ label, onPress, locked }: Props): ReactElement {
  const t = useText();
  return (
    <Tap
      role="button"
      aria-label={locked ? t.common.locked(label) : undefined}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center rounded-xl px-2 active:bg-pressed"
    >
      <Text maxFontSizeMultiplier={1.3} className="text-[15px] font-semibold text-accent">
        {label}
      </Text>
      {locked && <LockMark />}
    </Tap>
  );
}
