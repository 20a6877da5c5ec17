import type { ReactElement } from "react";
import { View } from "react-native";

import { faceOf, type KeyFace } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import type { Catalogue } from "@/locales/en";
import { nextRecallClears } from "@/rules/calculator/display";
import type { CalculatorKey } from "@/rules/calculator/state";
import { isLocked } from "@/rules/trial";
import { useAccess } from "@/state/access";
import { pressKey, useCalculator } from "@/state/calculator";
import { useWindowSize } from "@/theme/sizing";

const GRID: Grid<CalculatorKey> = {
  rows: [
    ["tax-in", "tax-out", "gt", "constant", "percent"],
    ["m-plus", "m-minus", "mr", "divide", "ac"],
    ["7", "8", "9", "multiply", "c"],
    ["4", "5", "6", "subtract", "backspace"],
    ["1", "2", "3", "add", "equals"],
    ["0", "00", "point", "add", "equals"],
  ],
  weights: [0.85, 0.85],
};

/** From this height up, a strip under the keys keeps a low tap on 00 off the tabs. */
const STRIP_FROM = 640;

export function CalculatorKeypad(): ReactElement {
  const { height } = useWindowSize();
  const access = useAccess((state) => state.access);
  const clearsMemory = useCalculator(nextRecallClears);
  const face = (key: CalculatorKey, t: Catalogue): KeyFace => ({
    ...faceOf(key, t),
    ...(key === "mr" && clearsMemory && { label: "MC", spoken: t.keys.mc, look: "clear" }),
    locked: isLocked(key, access),
  });
  return (
    <>
      <Keypad grid={GRID} faceOf={face} share={0.51} onKey={pressKey} />
      {height >= STRIP_FROM && <View className="h-4 border-t border-line" />}
    </>
  );
}
