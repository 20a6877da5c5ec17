import type { ReactElement } from "react";
import { View } from "react-native";

import { showOverlay } from "@/components/base/Overlay";
import { DisplayCard } from "@/components/keypad/DisplayCard";
import { DisplayFooter } from "@/components/keypad/DisplayFooter";
import { DisplayValue, ValueButton } from "@/components/keypad/DisplayValue";
import { isRefusal } from "@/components/keypad/status";
import { useSpokenResult } from "@/components/keypad/useSpokenResult";
import { TrialNotice } from "@/components/purchase/TrialNotice";
import { useText } from "@/locales/TextProvider";
import { shownNumber, shownTaxStep } from "@/rules/calculator/display";
import { myriadReading } from "@/rules/number/format";
import { calculatorStore, leaveCalculator, useCalculator } from "@/state/calculator";

import { DisplayHeader } from "./DisplayHeader";
import { FormulaButton } from "./FormulaButton";
import { NumberMenu } from "./NumberMenu";
import { shownText, spokenResult, statusText } from "./status";

// Each part subscribes to what it shows, so a digit redraws the number and its reading alone.

function Value(): ReactElement {
  const t = useText();
  const text = useCalculator(shownText);
  const isTax = useCalculator((state) => shownTaxStep(state)?.shows === "tax");
  return (
    <DisplayValue
      testID="display-value"
      text={text}
      label={isTax ? t.calculator.taxWords.tax : undefined}
    />
  );
}

function Footer(): ReactElement {
  const t = useText();
  const status = useCalculator((state) => statusText(state, t));
  const danger = useCalculator(isRefusal);
  // A remark needs the whole line.
  const reading = useCalculator((state) => (state.remark ? "" : myriadReading(shownNumber(state))));
  return (
    <DisplayFooter testID="display-reading" status={status} danger={danger} reading={reading} />
  );
}

/** The trial's terms stand in the empty display, clear of its 0. */
function Welcome(): ReactElement | null {
  const isEmpty = useCalculator(
    ({ tape, entry, earlier, fault, undo, remark }) =>
      !(tape ?? entry ?? fault ?? undo ?? remark ?? earlier[0]),
  );
  if (!isEmpty) return null;
  return (
    <View pointerEvents="none" className="absolute left-0 right-8 top-1">
      <TrialNotice />
    </View>
  );
}

function openMenu(): void {
  leaveCalculator();
  showOverlay(<NumberMenu state={calculatorStore.getState()} />);
}

export function CalculatorDisplay({ onOpenFormula }: { onOpenFormula: () => void }): ReactElement {
  useSpokenResult(calculatorStore, spokenResult);
  return (
    <DisplayCard>
      <DisplayHeader />
      <View className="grow">
        <FormulaButton onOpen={onOpenFormula} />
        <ValueButton onPress={openMenu}>
          <Value />
        </ValueButton>
        <Footer />
        <Welcome />
      </View>
    </DisplayCard>
  );
}
