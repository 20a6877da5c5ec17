import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { TextAction } from "@/components/base/TextAction";
import { toast } from "@/components/base/Toast";
import { useAnnounceOnPause } from "@/components/base/typingPause";
import { useSingleTap } from "@/components/base/useSingleTap";
import { DateField } from "@/components/dates/DateField";
import { dayText } from "@/components/dates/dateText";
import { bindField } from "@/components/form/bindField";
import { DeleteAction } from "@/components/form/DeleteAction";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { Page } from "@/components/shell/Page";
import { ShiftFields } from "@/components/time/ShiftFields";
import { entryLines, entryText, savedMessage } from "@/components/work/entryText";
import { type SavedShift, useEntryForm } from "@/components/work/useEntryForm";
import { useText } from "@/locales/TextProvider";
import { readDate } from "@/rules/input/date";
import { useLocked } from "@/state/access";
import { deleteEntry } from "@/state/entries";

import type { ScreenProps } from "./routes";

export function WorkEntryScreen({ route, navigation }: ScreenProps<"WorkEntry">): ReactElement {
  const { person, start } = route.params;
  const t = useText();
  const once = useSingleTap();
  const locked = useLocked("change-work");
  const { correcting, clash, isDirty, ...editor } = useEntryForm(person, start);
  const leave = useLeaveGuard(isDirty);
  const form = { ...editor.form, readOnly: locked };
  const [lastSave, setLastSave] = useState<SavedShift | null>(null);
  const [hasMovedOn, setHasMovedOn] = useState(false);

  const words = t.entries[correcting ? "correcting" : "adding"];
  const replaced = correcting && t.entries.replaces(entryText(correcting, t));
  const date = readDate(form.texts.date);
  const added = date.ok ? `${words.title} ${dayText(date.value, t)}` : null;
  useAnnounceOnPause(locked ? null : (replaced ?? added));

  const saveAndLeave = async (): Promise<void> => {
    const saved = await editor.save();
    if (!saved) return setLastSave(null);
    if (saved.isStored) toast(savedMessage(saved.shift, t));
    leave();
  };
  const saveAndContinue = async (): Promise<void> => {
    const saved = await editor.save();
    if (saved) await editor.continueAfter(saved.shift);
    setLastSave(saved);
    setHasMovedOn(hasMovedOn || saved !== null);
  };

  const actions = (
    <>
      {correcting && (
        <DeleteAction
          feature="change-work"
          title={t.entries.deleteTitle}
          describe={() => entryLines(correcting, t).join("\n")}
          onDelete={() => {
            leave();
            return deleteEntry(person, correcting);
          }}
        />
      )}
      {hasMovedOn && <TextAction label={t.entries.done} onPress={navigation.goBack} />}
    </>
  );
  const buttons = (
    <>
      {!locked && (
        <Button
          grow
          look="plain"
          label={words.skip}
          repeats={!isDirty}
          onPress={() => once(editor.skipDay)}
        />
      )}
      <Button
        grow
        look="soft"
        label={t.common.save}
        locked={locked}
        onPress={() => once(saveAndLeave)}
      />
      <Button
        grow
        label={t.entries.saveAndNext}
        locked={locked}
        onPress={() => once(saveAndContinue)}
      />
    </>
  );
  const hint = lastSave ? undefined : t.time.hint;
  return (
    <Page title={locked ? t.entries.title : words.title} action={actions}>
      {clash && (
        <View className="px-4 pb-2">
          <Notice danger text={t.entries.overlapsWith(entryText(clash, t))} />
        </View>
      )}
      <Form buttons={buttons}>
        {locked && <Notice text={t.entries.readOnly} />}
        <Group title={person.name} caption={locked ? undefined : (replaced ?? hint)}>
          <DateField {...bindField(form, "date")} />
          <ShiftFields form={form} />
        </Group>
        {/* Said below the form, since a toast would cover the date just as it moves on. */}
        {lastSave?.isStored && (
          <View testID="entry-saved">
            <Notice {...savedMessage(lastSave.shift, t)} />
          </View>
        )}
      </Form>
    </Page>
  );
}
