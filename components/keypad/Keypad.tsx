import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { tick } from "@/device/haptics";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { MIN_TARGET, useWindowSize } from "@/theme/sizing";

import type { KeyFace } from "./faces";
import { type Cell, cellAt, cellsOf, type Grid, weightsOf } from "./grid";
import { Key } from "./Key";
import { setOpacity } from "./setOpacity";
import { type Release, usePad } from "./TouchSurface";

/** A held key lets the keypad's darker ground show through. */
const HELD_OPACITY = 0.6;

interface Props<Name> {
  grid: Grid<Name>;
  faceOf: (key: Name, t: Catalogue) => KeyFace;
  /** Its share of the window's height. It gives way to the display, down to what a thumb needs. */
  share: number;
  onKey: (key: Name) => void;
}

/** Gapless keys that act as the finger lands. It must stand inside a `TouchSurface`. */
export function Keypad<Name extends string>({
  grid,
  faceOf,
  share,
  onKey,
}: Props<Name>): ReactElement {
  const t = useText();
  const room = useWindowSize();
  const [views] = useState(() => new Map<Name, View | null>());
  const cells = cellsOf(grid);
  const weights = weightsOf(grid);
  const minHeight =
    Math.ceil((MIN_TARGET / Math.min(...weights)) * weights.reduce((sum, weight) => sum + weight)) +
    1;
  const pad = { ...room, height: Math.max(minHeight, Math.round(room.height * share)) };

  const press = (cell: Cell<Name>): Release => {
    const view = views.get(cell.key);
    onKey(cell.key);
    tick();
    if (view) setOpacity(view, HELD_OPACITY);
    return () => view && setOpacity(view, 1);
  };
  const ref = usePad((x, y) => {
    const cell = cellAt(cells, x, y);
    return cell ? press(cell) : null;
  });

  return (
    <View
      ref={ref}
      testID="keypad"
      collapsable={false}
      style={{ height: pad.height, minHeight }}
      className="shrink bg-muted web:touch-none web:select-none web:[contain:strict]"
    >
      {cells.map((cell) => (
        <Key
          key={cell.key}
          ref={(view) => void views.set(cell.key, view)}
          cell={cell}
          face={faceOf(cell.key, t)}
          pad={pad}
          onPress={press}
        />
      ))}
    </View>
  );
}
