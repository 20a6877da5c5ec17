import type { ReactElement } from "react";

import { faceOf, type KeyFace } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import type { Catalogue } from "@/locales/en";
import { type DraftKey, pressOnDraft } from "@/rules/calculator/draft";
import { TIMES } from "@/rules/calculator/notation";

import type { FormulaDraft } from "./useFormulaDraft";

const FOR_AMOUNTS: Grid<DraftKey> = {
  rows: [
    ["7", "8", "9", "divide", "c"],
    ["4", "5", "6", "multiply", "backspace"],
    ["1", "2", "3", "subtract", "sign"],
    ["0", "00", "point", "add", "equals"],
  ],
};

const FOR_TIMES: Grid<DraftKey> = {
  rows: [
    ["7", "8", "9", "sign", "c"],
    ["4", "5", "6", "subtract", "backspace"],
    ["1", "2", "3", "add", "equals"],
    ["0", "00", "00", "add", "equals"],
  ],
};

function lineFace(key: DraftKey, t: Catalogue): KeyFace {
  if (key === "equals") return { label: "OK", spoken: "OK", look: "main", sizedAs: "OKOK" };
  return key === "sign" ? { ...faceOf(key, t), look: "operator" } : faceOf(key, t);
}

/** Digits retype the selected line's number, and an operator changes its operator. */
export function LineKeypad({
  change,
  notation,
}: Pick<FormulaDraft, "change" | "notation">): ReactElement {
  return (
    <Keypad
      grid={notation === TIMES ? FOR_TIMES : FOR_AMOUNTS}
      faceOf={lineFace}
      share={0.28}
      onKey={(key) => change((draft) => pressOnDraft(draft, key, notation))}
    />
  );
}
