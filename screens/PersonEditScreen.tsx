import type { ReactElement } from "react";
import { shallow } from "zustand/shallow";

import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { ControlRow } from "@/components/base/Rows";
import { Segmented } from "@/components/base/Segmented";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { bindField } from "@/components/form/bindField";
import { DeleteAction } from "@/components/form/DeleteAction";
import { NumberField, CheckedField } from "@/components/form/CheckedField";
import { useForm } from "@/components/form/useForm";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { CLOSING_DAYS, personForm, readPerson, WAGE_FIELDS } from "@/rules/work/person";
import { allow, useLocked } from "@/state/access";
import { canChange, deletePerson, entryCountOf, storePerson } from "@/state/people";

import { open, type ScreenProps } from "./routes";

export function PersonEditScreen({ route }: ScreenProps<"PersonEdit">): ReactElement {
  const { person } = route.params;
  const t = useText();
  const once = useSingleTap();
  const locked = useLocked("change-work");
  const form = { ...useForm(personForm(person), readPerson), readOnly: locked };
  const leave = useLeaveGuard(!shallow(form.texts, personForm(person)));

  const save = async (): Promise<void> => {
    const value = allow("change-work") ? form.submit() : null;
    if (!value) return;
    if (person && !(await canChange(person)))
      return toast({ text: t.people.stillStored, danger: true });
    if (await storePerson(value, person)) toast({ text: t.common.saved });
    leave();
  };
  const deleteAction = person && (
    <DeleteAction
      feature="change-work"
      title={t.people.deleteTitle(person.name)}
      describe={async () => {
        const count = await entryCountOf(person.id);
        return count === null ? t.people.deleteUncounted : t.people.deleteMessage(count);
      }}
      onDelete={() => {
        leave(() => open("WorkRecords"));
        return deletePerson(person.id);
      }}
    />
  );

  return (
    <Page title={person ? t.people.editTitle : t.people.addTitle} action={deleteAction}>
      <Form
        buttons={<Button grow label={t.common.save} locked={locked} onPress={() => once(save)} />}
      >
        {locked && <Notice text={t.entries.readOnly} />}
        <Group>
          <CheckedField label={t.people.name} autoFocus={!person} {...bindField(form, "name")} />
          <ControlRow label={t.people.closingDay}>
            <Segmented
              label={t.people.closingDay}
              options={CLOSING_DAYS}
              value={form.texts.closingDay}
              nameOf={t.people.closing}
              onChange={(closingDay) => allow("change-work") && form.change({ closingDay })}
            />
          </ControlRow>
        </Group>
        <Group title={t.people.pay} caption={t.people.wageHint}>
          {[...WAGE_FIELDS, "transportPerDay" as const].map((name) => (
            <NumberField
              key={name}
              label={t.people[name]}
              suffix={name === "transportPerDay" ? t.common.yenUnit : t.people.yenAnHour}
              placeholder={t.common.optional}
              keyboardType="number-pad"
              {...bindField(form, name)}
            />
          ))}
        </Group>
      </Form>
    </Page>
  );
}
