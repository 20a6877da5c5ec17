import type { ReactElement } from "react";

import { faceOf, type KeyFace } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import type { Catalogue } from "@/locales/en";
import type { CalculatorKey } from "@/rules/calculator/state";
import { isLocked } from "@/rules/trial";
import { useAccess } from "@/state/access";
import { pressKey } from "@/state/calculator";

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

export function CalculatorKeypad(): ReactElement {
  const access = useAccess((state) => state.access);
  const face = (key: CalculatorKey, t: Catalogue): KeyFace => ({
    ...faceOf(key, t),
    locked: isLocked(key, access),
  });
  return <Keypad grid={GRID} faceOf={face} share={0.56} onKey={pressKey} />;
}
