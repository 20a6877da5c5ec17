import type { ReactElement } from "react";

import { CalculatorDisplay } from "@/components/calculator/CalculatorDisplay";
import { CalculatorKeypad } from "@/components/calculator/CalculatorKeypad";
import { TouchSurface } from "@/components/keypad/TouchSurface";
import { Page } from "@/components/shell/Page";

export function CalculatorScreen(): ReactElement {
  return (
    <TouchSurface>
      <Page isTab hasKeypad>
        <CalculatorDisplay />
        <CalculatorKeypad />
      </Page>
    </TouchSurface>
  );
}
