import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { useSingleTap } from "@/components/base/useSingleTap";
import { DateField } from "@/components/dates/DateField";
import { bindField } from "@/components/form/bindField";
import { DeleteAction } from "@/components/form/DeleteAction";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { Page } from "@/components/shell/Page";
import { ShiftFields } from "@/components/time/ShiftFields";
import { entryText } from "@/components/work/entryText";
import { useEntryForm } from "@/components/work/useEntryForm";
import { useText } from "@/locales/TextProvider";
import type { DatedShift } from "@/rules/work/entry";
import { useLocked } from "@/state/access";
import { deleteEntry } from "@/state/entries";

import type { ScreenProps } from "./routes";

export function WorkEntryScreen({ route }: ScreenProps<"WorkEntry">): ReactElement {
  const { person, start } = route.params;
  const t = useText();
  const once = useSingleTap();
  const locked = useLocked("change-work");
  const { editing, clash, ...editor } = useEntryForm(person, start);
  const leave = useLeaveGuard(editor.isDirty);
  const form = { ...editor.form, readOnly: locked };

  const saveThen = (next: (shift: DatedShift) => void): Promise<void> =>
    once(async () => {
      const shift = await editor.save();
      if (shift) next(shift);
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
    <Page title={t.entries.title} action={deleteAction}>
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
            <Button
              grow
              look="soft"
              label={t.common.save}
              locked={locked}
              onPress={() => saveThen(() => leave())}
            />
            <Button
              grow
              label={t.entries.saveAndNext}
              locked={locked}
              onPress={() => saveThen(editor.continueAfter)}
            />
          </>
        }
      >
        <Group title={person.name} caption={t.time.hint}>
          <DateField {...bindField(form, "date")} />
          <ShiftFields form={form} />
        </Group>
      </Form>
    </Page>
  );
}
