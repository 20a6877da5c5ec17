import { type ReactElement, useEffect } from "react";

import { announce } from "@/components/base/announce";
import { DisplayCard } from "@/components/keypad/DisplayCard";
import { DisplayFooter } from "@/components/keypad/DisplayFooter";
import { DisplayValue } from "@/components/keypad/DisplayValue";
import { ExpressionLine } from "@/components/keypad/ExpressionLine";
import { faceOf } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import { TouchSurface } from "@/components/keypad/TouchSurface";
import { useText } from "@/locales/TextProvider";
import { shownTime, type TimeKey } from "@/rules/time/timeCalculator";
import { pressTimeKey, useTimeCalculator } from "@/state/timeMode";

const GRID: Grid<TimeKey> = {
  rows: [
    ["7", "8", "9", "subtract", "ac"],
    ["4", "5", "6", "add", "c"],
    ["1", "2", "3", "add", "backspace"],
    ["0", "0", "00", "equals", "equals"],
  ],
};

function TimeFooter(): ReactElement {
  const t = useText();
  const state = useTimeCalculator();
  const { clock, hours } = shownTime(state);
  const { refusal, tokens, entry } = state;
  const cause =
    refusal === "formula-full" ? t.calculator.remarks[refusal] : refusal && t.problems[refusal];
  const spoken = cause ?? (entry === null && tokens.length > 0 ? clock : null);
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);
  return (
    <DisplayFooter
      testID="time-hours"
      danger
      status={cause ?? ""}
      reading={hours && !cause ? t.common.hours(hours) : ""}
    />
  );
}

export function TimePane(): ReactElement {
  return (
    <TouchSurface>
      <DisplayCard>
        <ExpressionLine
          testID="time-expression"
          store={useTimeCalculator}
          formulaOf={(state) => state.tokens}
          tokensOf={(tokens) => tokens}
          isClosed={(state) => state.finished}
        />
        <DisplayValue
          testID="time-value"
          store={useTimeCalculator}
          textOf={(state) => shownTime(state).clock}
        />
        <TimeFooter />
      </DisplayCard>
      <Keypad grid={GRID} faceOf={faceOf} share={0.48} onKey={pressTimeKey} />
    </TouchSurface>
  );
}
