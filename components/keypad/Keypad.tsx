import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { tick } from "@/device/haptics";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { isPaid } from "@/rules/trial";
import { useAccess } from "@/state/access";
import { MIN_TARGET, useRoom } from "@/theme/sizing";

import type { KeyFace } from "./faces";
import { type Cell, cellAt, cellsOf, type Grid, placeOf, weightsOf } from "./grid";
import { Key } from "./Key";
import { type Release, usePad } from "./TouchSurface";

type Held = StoreApi<readonly Cell<string>[]>;

/** The shade on the keys under a finger. It is all that a press redraws of the keypad. */
function HeldKeys({ held }: { held: Held }): ReactElement[] {
  return useStore(held).map((cell, index) => (
    <View
      key={index}
      testID="key-shade"
      pointerEvents="none"
      style={placeOf(cell)}
      className="absolute bg-pressed"
    />
  ));
}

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
  const room = useRoom();
  const expired = useAccess(({ access }) => access.kind === "expired");
  const [held] = useState<Held>(() => createStore(() => []));
  const cells = cellsOf(grid);
  const weights = weightsOf(grid);
  const minHeight =
    Math.ceil((MIN_TARGET / Math.min(...weights)) * weights.reduce((sum, weight) => sum + weight)) +
    1;
  const pad = { ...room, height: Math.max(minHeight, Math.round(room.height * share)) };

  const press = (cell: Cell<Name>): Release => {
    const shade = { ...cell };
    onKey(cell.key);
    tick();
    held.setState((shades) => [...shades, shade], true);
    return () => held.setState((shades) => shades.filter((other) => other !== shade), true);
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
      className="shrink web:touch-none web:select-none web:[contain:strict]"
    >
      {cells.map((cell) => (
        <Key
          key={cell.key}
          cell={cell}
          face={faceOf(cell.key, t)}
          locked={expired && isPaid(cell.key)}
          pad={pad}
          onPress={press}
        />
      ))}
      <HeldKeys held={held} />
    </View>
  );
}
