import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { ButtonBar } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { AboveKeyboard } from "@/components/base/keyboard";
import { Notice } from "@/components/base/Notice";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { DeleteAction } from "@/components/form/DeleteAction";
import { CheckedField } from "@/components/form/CheckedField";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { FormulaEditor } from "@/components/formula/FormulaEditor";
import { useFormulaDraft } from "@/components/formula/useFormulaDraft";
import { formulaSummary } from "@/components/history/formulaSummary";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { settledLines } from "@/rules/calculator/draft";
import { isFault } from "@/rules/calculator/evaluate";
import { closersText } from "@/rules/calculator/formula";
import { tokensOfLines } from "@/rules/calculator/lines";
import {
  type Calculated,
  formulaOfRow,
  notationOf,
  resultText,
  resultToSend,
  workOut,
} from "@/rules/history";
import { problemOf } from "@/rules/input/reading";
import { readNote } from "@/rules/input/text";
import { allow, useLocked } from "@/state/access";
import { sendToCalculator } from "@/state/calculator";
import { changeRow, deleteRow } from "@/state/history";

import { open, type ScreenProps } from "./routes";

export function HistoryDetailScreen({ route }: ScreenProps<"HistoryDetail">): ReactElement {
  const { item } = route.params;
  const t = useText();
  const once = useSingleTap();
  const locked = useLocked("change-history");
  const formula = useFormulaDraft(formulaOfRow(item), notationOf(item.mode));
  const [noteText, setNoteText] = useState(item.note);
  const note = readNote(noteText);
  const isEdited = formula.isCorrected || noteText !== item.note;
  const leave = useLeaveGuard(isEdited);
  const isValid =
    note.ok && !(formula.isCorrected && (formula.draft.problem || isFault(formula.outcome)));

  /** Stores the corrections and the note. Null when they cannot be taken up. */
  const keep = async (saved: boolean): Promise<Calculated | null> => {
    const lines = settledLines(formula.draft);
    if (!lines || !note.ok || !allow("change-history")) return null;
    const row = formula.isCorrected ? workOut(tokensOfLines(lines), formula.notation) : item;
    if (isFault(row)) {
      toast({ text: t.calculator.faults[row], danger: true });
      return null;
    }
    const { mode, tokens, result } = row;
    const stored = await changeRow(item, { mode, tokens, result, note: note.value, saved });
    if (stored) toast({ text: t.common.saved });
    return row;
  };
  const save = async (): Promise<void> => {
    if (await keep(true)) leave();
  };
  const sendResult = async (): Promise<void> => {
    const row = isEdited ? await keep(item.saved) : item;
    if (!row) return;
    sendToCalculator(resultToSend(row));
    leave(() => open("Calculator"));
  };
  const remove = (): Promise<boolean> => {
    leave();
    return deleteRow(item.id);
  };

  return (
    <Page
      title={t.history.detail}
      action={
        <DeleteAction
          feature="change-history"
          title={t.history.deleteTitle}
          describe={() => formulaSummary(item, t)}
          onDelete={remove}
        />
      }
    >
      {formula.draft.selected === null && (
        <View className="gap-2 px-4 pb-3">
          {locked && <Notice text={t.history.readOnly} />}
          <Group>
            <CheckedField
              multiline
              style={{ maxHeight: 88 }}
              label={t.history.note}
              placeholder={t.common.optional}
              value={noteText}
              problem={problemOf(note)}
              readOnly={locked}
              onChangeText={setNoteText}
            />
          </Group>
        </View>
      )}
      <FormulaEditor
        formula={formula}
        label={t.history.result + closersText(item.closedBy ? [item.closedBy] : [])}
        storedResult={resultText(item.mode, item.result)}
      />
      <AboveKeyboard>
        <ButtonBar>
          <Button
            grow
            look="soft"
            label={t.history.useResult}
            disabled={!isValid}
            onPress={() => once(sendResult)}
          />
          <Button
            grow
            label={t.common.save}
            locked={locked}
            disabled={!isValid}
            onPress={() => once(save)}
          />
        </ButtonBar>
      </AboveKeyboard>
    </Page>
  );
}
