import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AccentCard } from "@/components/base/AccentCard";
import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { DeleteAction } from "@/components/form/DeleteAction";
import { ReadField } from "@/components/form/ReadField";
import { confirmDiscard, useLeaveGuard } from "@/components/form/useLeaveGuard";
import { formulaSummary } from "@/components/history/formulaSummary";
import { OperandFields } from "@/components/history/OperandFields";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { type OperandEdits, recalculate, resultText } from "@/rules/history";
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
  const [edits, setEdits] = useState<OperandEdits>({});
  const [noteText, setNoteText] = useState(item.note);
  const { value, problems, fault } = recalculate(item, edits);
  const note = readNote(noteText);
  const noteChanged = noteText !== item.note;
  const leave = useLeaveGuard(noteChanged || Object.keys(edits).length > 0);

  const save = async (): Promise<void> => {
    if (!allow("change-history") || !value || !note.ok) return;
    const change = { tokens: value.tokens, result: value.result, note: note.value, saved: true };
    if (await changeRow(item, change)) toast({ text: t.common.saved });
    leave();
  };
  const sendResult = async (): Promise<void> => {
    // Trying other numbers is what the button is for, but a typed note is worth the question.
    if (!value || (noteChanged && !(await confirmDiscard(t)))) return;
    sendToCalculator(value.result);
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
      <View className="gap-2 px-4 pb-2">
        <AccentCard
          main={{
            label: t.history.result,
            value: value ? resultText(item.mode, value.result) : "–",
            testID: "history-result",
          }}
        />
        {fault && <Notice danger text={t.calculator.faults[fault]} />}
      </View>
      <Form
        buttons={
          <>
            <Button
              grow
              look="soft"
              label={t.history.useResult}
              disabled={!value}
              onPress={sendResult}
            />
            <Button
              grow
              label={t.common.save}
              locked={locked}
              disabled={!value || !note.ok}
              onPress={() => once(save)}
            />
          </>
        }
      >
        {locked && <Notice text={t.history.readOnly} />}
        <OperandFields
          item={item}
          edits={edits}
          problems={problems}
          readOnly={locked}
          onEdit={(index, text) => setEdits({ ...edits, [index]: text })}
        />
        <Group>
          <ReadField
            multiline
            label={t.history.note}
            placeholder={t.common.optional}
            value={noteText}
            problem={problemOf(note)}
            readOnly={locked}
            onChangeText={setNoteText}
          />
        </Group>
      </Form>
    </Page>
  );
}
