import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { announce } from "@/components/base/announce";
import { DisplayCard, useDisplaySizes } from "@/components/keypad/DisplayCard";
import { DisplayFooter } from "@/components/keypad/DisplayFooter";
import { DisplayValue } from "@/components/keypad/DisplayValue";
import { ExpressionLine } from "@/components/keypad/ExpressionLine";
import { PadSwitch } from "@/components/keypad/PadSwitch";
import { useText } from "@/locales/TextProvider";
import { shownNumber, shownText } from "@/rules/calculator/display";

import { tokensOf } from "@/rules/calculator/tape";

import { myriadReading } from "@/rules/number/format";
import { TAX_RATES } from "@/rules/tax/tax";
import { chooseRate, useCalculator } from "@/state/calculator";

import { Indicators } from "./Indicators";
import { spokenResult, statusText } from "./status";

// Each part subscribes to what it shows, so a digit redraws the number and its reading alone.

const SWITCH_WIDTH = 112;

function RateSwitch(): ReactElement {
  const t = useText();
  const rate = useCalculator((state) => state.rate);
  return (
    <PadSwitch
      name="rate"
      width={SWITCH_WIDTH}
      label={t.calculator.rate}
      options={TAX_RATES}
      value={rate}
      nameOf={(option) => `${option}%`}
      onChange={chooseRate}
    />
  );
}

function Footer(): ReactElement {
  const t = useText();
  const text = useCalculator((state) => statusText(state, t));
  const danger = useCalculator((state) => state.fault !== null);
  // A remark needs the whole line.
  const reading = useCalculator((state) =>
    state.remark ? "" : myriadReading(shownNumber(state) ?? ""),
  );
  return <DisplayFooter testID="display-reading" status={text} danger={danger} reading={reading} />;
}

export function CalculatorDisplay(): ReactElement {
  const t = useText();
  const { width } = useDisplaySizes();
  useEffect(
    () =>
      useCalculator.subscribe((state, before) => {
        const spoken = state.rate === before.rate && spokenResult(state, t);
        if (spoken) announce(spoken);
      }),
    [t],
  );
  return (
    <DisplayCard>
      <View className="grow flex-row items-start gap-2 pt-1">
        <RateSwitch />
        <Indicators width={width - SWITCH_WIDTH - 8} />
      </View>
      <ExpressionLine
        testID="display-expression"
        store={useCalculator}
        formulaOf={(state) => state.tape}
        tokensOf={tokensOf}
        isClosed={(state) => state.result !== null}
      />
      <DisplayValue testID="display-value" store={useCalculator} textOf={shownText} />
      <Footer />
    </DisplayCard>
  );
}
