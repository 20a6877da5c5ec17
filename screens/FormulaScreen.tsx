import { type ReactElement, useState } from "react";

import { TextAction } from "@/components/base/TextAction";
import { toast } from "@/components/base/Toast";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { FormulaEditor } from "@/components/formula/FormulaEditor";
import { useFormulaDraft } from "@/components/formula/useFormulaDraft";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { formulaToCheck } from "@/rules/calculator/correct";
import { settledLines } from "@/rules/calculator/draft";
import { AMOUNTS } from "@/rules/calculator/notation";
import { calculatorStore, correctFormula } from "@/state/calculator";

export function FormulaScreen(): ReactElement {
  const t = useText();
  const [tokens] = useState(() => formulaToCheck(calculatorStore.getState()));
  const formula = useFormulaDraft(tokens, AMOUNTS);
  const leave = useLeaveGuard(formula.isCorrected);
  const done = (): void => {
    const lines = formula.isCorrected && settledLines(formula.draft);
    const outcome = lines ? correctFormula(lines) : "corrected";
    if (outcome === "corrected") leave();
    else if (outcome !== "locked") toast({ text: t.calculator.faults[outcome], danger: true });
  };
  return (
    <Page
      hasKeypad
      title={t.formula.title}
      action={<TextAction label={t.formula.done} onPress={done} />}
    >
      <FormulaEditor formula={formula} label={t.formula.total} />
    </Page>
  );
}
