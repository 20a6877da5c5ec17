import { type ReactElement, useEffect, useState } from "react";
import { Text, View } from "react-native";

import { announce } from "@/components/base/announce";
import { FitText } from "@/components/base/FitText";
import { TextAction } from "@/components/base/TextAction";
import { toast } from "@/components/base/Toast";
import { useText } from "@/locales/TextProvider";
import { canRemoveLine, type Draft, insertLine, removeLine } from "@/rules/calculator/draft";
import { isFault } from "@/rules/calculator/evaluate";
import { plain } from "@/rules/number/decimal";
import { useWindowSize } from "@/theme/sizing";

import { LineKeypad } from "./LineKeypad";
import { LineList } from "./LineList";
import type { FormulaDraft } from "./useFormulaDraft";

/** Insert and Remove for the selected line, Undo straight after a removal, and otherwise `label`. */
function LineActions({ formula, label }: Pick<Props, "formula" | "label">): ReactElement {
  const t = useText();
  const { draft, change } = formula;
  const [removal, setRemoval] = useState<{ before: Draft; after: Draft } | null>(null);
  const insert = (): void => {
    const longer = insertLine(draft);
    if (longer) change(() => longer);
    else toast({ text: t.formula.full, danger: true });
  };
  const remove = (): void => {
    const after = removeLine(draft);
    change(() => after);
    setRemoval({ before: draft, after });
    announce(t.formula.removed);
  };
  if (removal?.after === draft) {
    return <TextAction label={t.common.undo} onPress={() => change(() => removal.before)} />;
  }
  if (draft.selected === null) {
    return (
      <Text maxFontSizeMultiplier={1.3} className="px-2 text-sm font-semibold text-muted">
        {label}
      </Text>
    );
  }
  return (
    <>
      <TextAction label={t.formula.insert} onPress={insert} />
      {canRemoveLine(draft) && <TextAction label={t.formula.remove} onPress={remove} />}
    </>
  );
}

interface Props {
  formula: FormulaDraft;
  /** The result that a row was stored with, shown until it is corrected. */
  storedResult?: string;
  /** What the result is called, such as its closing key. */
  label: string;
}

/** A formula as a list to check and correct, over its result and, for a selected line, a keypad. */
export function FormulaEditor({ formula, storedResult, label }: Props): ReactElement {
  const t = useText();
  const { width } = useWindowSize();
  const { draft, change, notation, outcome, isCorrected } = formula;
  const worked = isFault(outcome) ? "E" : notation.show(plain(outcome.value));
  const result = isCorrected ? worked : (storedResult ?? worked);
  const fault = isFault(outcome) ? t.calculator.faults[outcome] : null;
  const trouble = draft.problem ? t.problems[draft.problem] : fault;
  const spoken = isCorrected ? (trouble ?? result) : null;
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);
  return (
    <View className="flex-1">
      <View className="flex-1">
        <LineList formula={formula} />
        {trouble ? (
          <Text
            maxFontSizeMultiplier={1.3}
            className="absolute right-0 top-0 bg-danger-soft px-3 pb-1 text-xs font-semibold text-danger"
          >
            {trouble}
          </Text>
        ) : null}
      </View>
      <View className="min-h-12 flex-row items-center border-t border-line bg-card pl-1 pr-3">
        <LineActions formula={formula} label={label} />
        <FitText
          testID="formula-result"
          width={width - 160}
          size={28}
          className="flex-1 text-right font-bold text-ink"
        >
          {result}
        </FitText>
      </View>
      {draft.selected !== null && <LineKeypad change={change} notation={notation} />}
    </View>
  );
}
