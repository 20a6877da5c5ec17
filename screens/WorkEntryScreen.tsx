import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { type Message, Notice } from "@/components/base/Notice";
import { TextAction } from "@/components/base/TextAction";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { DateField } from "@/components/dates/DateField";
import { bindField } from "@/components/form/bindField";
import { DeleteAction } from "@/components/form/DeleteAction";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { Page } from "@/components/shell/Page";
import { ShiftFields } from "@/components/time/ShiftFields";
import { entryText } from "@/components/work/entryText";
import { type SavedShift, useEntryForm } from "@/components/work/useEntryForm";
import { useText } from "@/locales/TextProvider";

import { useLocked } from "@/state/access";
import { deleteEntry } from "@/state/entries";

import type { ScreenProps } from "./routes";

export function WorkEntryScreen({ route, navigation }: ScreenProps<"WorkEntry">): ReactElement {
  const { person, start } = route.params;
  const t = useText();
  const once = useSingleTap();
  const locked = useLocked("change-work");
  const { editing, clash, ...editor } = useEntryForm(person, start);
  const leave = useLeaveGuard(editor.isDirty);
  const form = { ...editor.form, readOnly: locked };

  const [lastSaved, setLastSaved] = useState<Message | null>(null);

  const saveThen = (next: (saved: SavedShift) => unknown): Promise<void> =>
    once(async () => {
      const saved = await editor.save();
      if (saved) await next(saved);
    });
  const saveAndLeave = (): Promise<void> =>
    saveThen(({ message }) => {
      if (message) toast(message);
      leave();
    });
  // Said below the form, since a toast would cover the date just as it moves on.
  const saveAndContinue = (): Promise<void> =>
    saveThen(({ shift, message }) => {
      setLastSaved(message);
      return editor.continueAfter(shift);
    });
  const deleteAction = editing && (
    <DeleteAction
      feature="change-work"
      title={t.entries.deleteTitle}
      describe={() => entryText(editing, t)}
      onDelete={() => {
        leave();
        return deleteEntry(person, editing);
      }}
    />
  );

  return (
    <Page
      title={t.entries.title}
      action={
        <>
          {deleteAction}
          {lastSaved && <TextAction label={t.entries.done} onPress={navigation.goBack} />}
        </>
      }
    >
      {clash && (
        <View className="px-4 pb-2">
          <Notice danger text={t.entries.overlapsWith(entryText(clash, t))} />
        </View>
      )}
      <Form
        buttons={
          <>
            {!editing && (
              <Button grow look="plain" label={t.entries.skipDay} onPress={editor.skipDay} />
            )}
            <Button grow look="soft" label={t.common.save} locked={locked} onPress={saveAndLeave} />
            <Button grow label={t.entries.saveAndNext} locked={locked} onPress={saveAndContinue} />
          </>
        }
      >
        <Group title={person.name} caption={lastSaved ? undefined : t.time.hint}>
          <DateField {...bindField(form, "date")} />
          <ShiftFields form={form} />
        </Group>
        {lastSaved && (
          <View testID="entry-saved">
            <Notice {...lastSaved} />
          </View>
        )}
      </Form>
    </Page>
  );
}
