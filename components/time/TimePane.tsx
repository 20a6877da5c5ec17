import type { ReactElement } from "react";

import { showOverlay } from "@/components/base/Overlay";
import { ActionSheet } from "@/components/keypad/ActionSheet";
import { copyNumber } from "@/components/keypad/copyNumber";
import { DisplayCard } from "@/components/keypad/DisplayCard";
import { DisplayFooter } from "@/components/keypad/DisplayFooter";
import { DisplayFormula } from "@/components/keypad/DisplayFormula";
import { DisplayValue, ValueButton } from "@/components/keypad/DisplayValue";
import { faceOf } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import { isRefusal, noticeText } from "@/components/keypad/status";
import { useSpokenResult } from "@/components/keypad/useSpokenResult";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { TIMES } from "@/rules/calculator/notation";
import type { Calculator } from "@/rules/calculator/state";
import { withMinus } from "@/rules/number/format";
import { shownTime, type TimeKey } from "@/rules/time/timeCalculator";
import { pressTimeKey, timeStore, useTimeCalculator } from "@/state/timeMode";

/** The lower four rows of the calculator's keys. */
const GRID: Grid<TimeKey> = {
  rows: [
    ["7", "8", "9", "ac", "c"],
    ["4", "5", "6", "subtract", "backspace"],
    ["1", "2", "3", "add", "equals"],
    ["0", "00", "00", "add", "equals"],
  ],
};

function spokenTime(state: Calculator, t: Catalogue): string {
  return `${noticeText(state, t)} ${withMinus(shownTime(state).clock)}`;
}

function Value(): ReactElement {
  const clock = useTimeCalculator((state) => shownTime(state).clock);
  return <DisplayValue testID="time-value" text={withMinus(clock)} />;
}

function Footer(): ReactElement {
  const t = useText();
  const status = useTimeCalculator((state) => noticeText(state, t));
  const danger = useTimeCalculator(isRefusal);
  const hours = useTimeCalculator((state) => shownTime(state).hours);
  const reading = hours && !status ? t.common.hours(withMinus(hours)) : "";
  return <DisplayFooter testID="time-hours" danger={danger} status={status} reading={reading} />;
}

export function TimePane(): ReactElement {
  const t = useText();
  useSpokenResult(timeStore, spokenTime);
  const openMenu = (): void => {
    const { clock } = shownTime(timeStore.getState());
    const copy = {
      label: t.calculator.copy,
      run: () => void copyNumber(clock, t, withMinus(clock)),
    };
    showOverlay(<ActionSheet title={withMinus(clock)} actions={[copy]} />);
  };
  return (
    <>
      <DisplayCard>
        <DisplayFormula testID="time-expression" store={timeStore} notation={TIMES} />
        <ValueButton onPress={openMenu}>
          <Value />
        </ValueButton>
        <Footer />
      </DisplayCard>
      <Keypad grid={GRID} faceOf={faceOf} share={0.42} onKey={pressTimeKey} />
    </>
  );
}
