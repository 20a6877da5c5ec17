import type { ReactElement } from "react";

import { toast } from "@/components/base/Toast";
import { type Action, ActionSheet } from "@/components/keypad/ActionSheet";
import { copyNumber } from "@/components/keypad/copyNumber";
import { pastedText } from "@/device/clipboard";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { AMENDMENTS, canAmend } from "@/rules/calculator/amend";
import { shownNumber } from "@/rules/calculator/display";
import type { Calculator } from "@/rules/calculator/state";
import { readNumber } from "@/rules/input/number";
import { plain } from "@/rules/number/decimal";
import { amendNumber, sendToCalculator } from "@/state/calculator";

import { shownText } from "./status";

async function paste({ calculator, problems }: Catalogue): Promise<void> {
  const number = readNumber(await pastedText(), "amount");
  if (number.ok) return sendToCalculator(plain(number.value));
  const cause = number.problem === "missing" ? calculator.nothingToPaste : problems[number.problem];
  toast({ text: calculator.pasteFailed, cause, danger: true });
}

/** What can be done with the number on the display of `state`. */
export function NumberMenu({ state }: { state: Calculator }): ReactElement {
  const t = useText();
  const copy = (): void => void copyNumber(shownNumber(state).replace(/\.$/, ""), t);
  const actions: Action[] = [
    ...(state.fault ? [] : [{ label: t.calculator.copy, run: copy }]),
    { label: t.calculator.paste, run: () => void paste(t) },
    ...(canAmend(state) ? AMENDMENTS : []).map((amendment) => ({
      label: t.calculator.amendments[amendment],
      run: () => amendNumber(amendment),
    })),
  ];
  return <ActionSheet title={shownText(state) ?? "E"} actions={actions} />;
}
