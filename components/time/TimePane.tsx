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

function TimeDisplay(): ReactElement {
  const t = useText();
  const state = useTimeCalculator();
  const { clock, hours } = shownTime(state);
  const { refusal, tokens, finished, entry } = state;
  const cause =
    refusal === "formula-full" ? t.calculator.remarks[refusal] : refusal && t.problems[refusal];
  const spoken = cause ?? (entry === null && tokens.length > 0 ? clock : null);
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);
  return (
    <DisplayCard>
      <ExpressionLine testID="time-expression" tokens={tokens} closed={finished} />
      <DisplayValue testID="time-value" text={clock} />
      <DisplayFooter
        testID="time-hours"
        status={cause ? { text: cause, danger: true } : null}
        reading={hours && !cause ? t.common.hours(hours) : ""}
      />
    </DisplayCard>
  );
}

export function TimePane(): ReactElement {
  return (
    <TouchSurface>
      <TimeDisplay />
      <Keypad grid={GRID} faceOf={faceOf} share={0.48} onKey={pressTimeKey} />
    </TouchSurface>
  );
}
