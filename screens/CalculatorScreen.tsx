import type { ReactElement } from "react";

import { CalculatorDisplay } from "@/components/calculator/CalculatorDisplay";
import { CalculatorKeypad } from "@/components/calculator/CalculatorKeypad";
import { Page } from "@/components/shell/Page";
import { useWhileFocused } from "@/components/shell/useWhileFocused";
import { leaveCalculator } from "@/state/calculator";

import { navigator } from "./routes";

function openFormula(): void {
  navigator.navigate("Formula");
}

function whileFocused(): () => void {
  return leaveCalculator;
}

export function CalculatorScreen(): ReactElement {
  useWhileFocused(whileFocused);
  return (
    <Page isTab hasKeypad>
      <CalculatorDisplay onOpenFormula={openFormula} />
      <CalculatorKeypad />
    </Page>
  );
}
