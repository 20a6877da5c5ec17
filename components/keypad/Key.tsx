import type { ReactElement, Ref } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { Icon } from "@/components/base/Icon";
import { LockMark } from "@/components/base/LockMark";
import { useText } from "@/locales/TextProvider";
import { fitFontSize } from "@/theme/sizing";

import { activation } from "./activation";
import type { KeyFace, KeyLook } from "./faces";
import { type Cell, placeOf } from "./grid";
import type { Release } from "./TouchSurface";

const LOOKS: Record<KeyLook, { box: string; text: string; size: number }> = {
  digit: { box: "bg-card", text: "font-medium text-ink", size: 28 },
  function: { box: "bg-page", text: "font-medium text-ink", size: 18 },
  operator: { box: "bg-page", text: "font-medium text-accent", size: 30 },
  clear: { box: "bg-page", text: "font-medium text-danger", size: 20 },
  tax: { box: "bg-soft", text: "font-bold text-accent", size: 18 },
  main: { box: "bg-accent", text: "font-semibold text-on-accent", size: 30 },
};

interface Props<Name> {
  ref: Ref<View>;
  cell: Cell<Name>;
  face: KeyFace;
  /** The whole keypad's size in points. */
  pad: { width: number; height: number; textScale: number };
  onPress: (cell: Cell<Name>) => Release;
}

export function Key<Name extends string>({
  ref,
  cell,
  face,
  pad,
  onPress,
}: Props<Name>): ReactElement {
  const t = useText();
  const { locked } = face;
  const look = LOOKS[face.look];
  const width = (cell.right - cell.left) * pad.width - 5;
  const tallest = Math.min(look.size * pad.textScale, (cell.bottom - cell.top) * pad.height * 0.72);
  const size = fitFontSize(face.sizedAs ?? "", width, tallest);
  return (
    <View
      ref={ref}
      testID={`key-${cell.key}`}
      role="button"
      aria-label={locked ? t.common.locked(face.spoken) : face.spoken}
      style={placeOf(cell)}
      className={`absolute items-center justify-center border-t border-line ${cell.left > 0 ? "border-l" : ""} ${look.box}`}
      {...activation(() => onPress(cell))}
    >
      {face.icon ? (
        <Icon name={face.icon} color="danger" size={Math.round(size * 1.2)} />
      ) : (
        <FitText width={width} size={size} className={look.text}>
          {face.label}
        </FitText>
      )}
      {locked && <LockMark />}
    </View>
  );
}
