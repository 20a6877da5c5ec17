import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { tick } from "@/device/haptics";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { MIN_TARGET, useWindowSize } from "@/theme/sizing";

import type { KeyFace } from "./faces";
import type { Target } from "./fingers";
import { cellAt, cellsOf, fitGrid, type Grid } from "./grid";
import { onTyping, setOpacity } from "./host";
import { Key } from "./Key";
import { usePad } from "./TouchSurface";

/** A held key lets the keypad's darker ground show through. */
const HELD_OPACITY = 0.6;

interface Props<Name> {
  grid: Grid<Name>;
  faceOf: (key: Name, t: Catalogue) => KeyFace;
  /** Its share of the window's height. It gives way to the display, down to what a thumb needs. */
  share: number;
  onKey: (key: Name) => void;
}

/** Gapless keys that act as the finger lands. */
export function Keypad<Name extends string>({
  grid,
  faceOf,
  share,
  onKey,
}: Props<Name>): ReactElement {
  const t = useText();
  const { width, height: windowHeight, textScale } = useWindowSize();
  const [views] = useState(() => new Map<Name, View | null>());
  const { weights, height, minHeight } = fitGrid(grid, windowHeight * share, MIN_TARGET);
  const cells = cellsOf({ rows: grid.rows, weights });

  const targetOf = (key: Name): Target => ({
    press: () => {
      onKey(key);
      tick();
    },
    shade: (isHeld) => {
      const view = views.get(key);
      if (view) setOpacity(view, isHeld ? HELD_OPACITY : 1);
    },
  });
  const pad = usePad((x, y) => {
    const cell = cellAt(cells, x, y);
    return cell ? targetOf(cell.key) : null;
  });
  useEffect(() => {
    const type = (name: string): boolean => {
      const key = grid.rows.flat().find((known) => known === name);
      if (key) onKey(key);
      return key !== undefined;
    };
    return pad.ref.current ? onTyping(pad.ref.current, type) : undefined;
  }, [grid, onKey, pad.ref]);

  return (
    <View
      {...pad}
      testID="keypad"
      collapsable={false}
      style={{ height, minHeight }}
      className="shrink bg-muted web:touch-none web:select-none web:[contain:strict]"
    >
      {cells.map((cell) => (
        <Key
          key={cell.key}
          views={views}
          cell={cell}
          {...faceOf(cell.key, t)}
          padWidth={width}
          padHeight={height}
          textScale={textScale}
          targetOf={targetOf}
        />
      ))}
    </View>
  );
}
