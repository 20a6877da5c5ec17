import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { Icon } from "@/components/base/Icon";
import { LockMark } from "@/components/base/LockMark";
import { useText } from "@/locales/TextProvider";
import { fitFontSize } from "@/theme/sizing";

import type { KeyFace, KeyLook } from "./faces";
import type { Target } from "./fingers";
import { type Cell, placeOf } from "./grid";
import { activation } from "./host";

const LOOKS: Record<KeyLook, { box: string; text: string; size: number }> = {
  digit: { box: "bg-card", text: "font-medium text-ink", size: 28 },
  function: { box: "bg-page", text: "font-medium text-ink", size: 18 },
  operator: { box: "bg-page", text: "font-medium text-accent", size: 30 },
  clear: { box: "bg-page", text: "font-medium text-danger", size: 20 },
  tax: { box: "bg-soft", text: "font-bold text-accent", size: 18 },
  main: { box: "bg-accent", text: "font-semibold text-on-accent", size: 30 },
};

interface Props<Name> extends KeyFace {
  /** Where the key's view is put, for the keypad to shade. */
  views: Map<Name, View | null>;
  cell: Cell<Name>;
  padWidth: number;
  padHeight: number;
  textScale: number;
  targetOf: (key: Name) => Target;
}

export function Key<Name extends string>({
  views,
  cell,
  padWidth,
  padHeight,
  textScale,
  targetOf,
  label,
  spoken,
  look,
  icon,
  sizedAs,
  locked,
}: Props<Name>): ReactElement {
  const t = useText();
  const { box, text, size: usual } = LOOKS[look];
  const width = (cell.right - cell.left) * padWidth - 5;
  const tallest = Math.min(usual * textScale, (cell.bottom - cell.top) * padHeight * 0.72);
  const size = fitFontSize(sizedAs ?? "", width, tallest);
  return (
    <View
      ref={(view) => void views.set(cell.key, view)}
      testID={`key-${cell.key}`}
      role="button"
      aria-label={locked ? t.common.locked(spoken) : spoken}
      style={placeOf(cell)}
      className={`absolute items-center justify-center border-t border-line ${cell.left > 0 ? "border-l" : ""} ${box}`}
      {...activation(targetOf(cell.key))}
    >
      {icon ? (
        <Icon name={icon} color="danger" size={Math.round(size * 1.2)} />
      ) : (
        <FitText width={width} size={size} className={text}>
          {label}
        </FitText>
      )}
      {locked && <LockMark />}
    </View>
  );
}
