import { type ReactElement, useState } from "react";
import { shallow } from "zustand/shallow";

import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { ControlRow } from "@/components/base/Rows";
import { Segmented } from "@/components/base/Segmented";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { bindField, type BoundForm } from "@/components/form/bindField";
import { DeleteAction } from "@/components/form/DeleteAction";
import { NumberField, ReadField } from "@/components/form/ReadField";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import {
  CLOSING_DAYS,
  type PersonField,
  personForm,
  readPerson,
  WAGE_FIELDS,
} from "@/rules/work/person";
import { allow, useLocked } from "@/state/access";
import { deletePerson, entryCountOf, storePerson } from "@/state/people";

import { open, type ScreenProps } from "./routes";

export function PersonEditScreen({ route }: ScreenProps<"PersonEdit">): ReactElement {
  const { person } = route.params;
  const t = useText();
  const once = useSingleTap();
  const locked = useLocked("change-work");
  const [texts, setTexts] = useState(() => personForm(person));
  const [submitted, setSubmitted] = useState(false);
  const { value, problems } = readPerson(texts);
  const leave = useLeaveGuard(!shallow(texts, personForm(person)));
  const form: BoundForm<Exclude<PersonField, "closingDay">> = {
    texts,
    problems,
    submitted,
    readOnly: locked,
    onChange: (name, text) => setTexts({ ...texts, [name]: text }),
  };

  const save = async (): Promise<void> => {
    setSubmitted(true);
    if (!allow("change-work") || !value) return;
    if (await storePerson(value, person)) toast({ text: t.common.saved });
    leave();
  };
  const deleteAction = person && (
    <DeleteAction
      feature="change-work"
      title={t.people.deleteTitle(person.name)}
      describe={async () => t.people.deleteMessage(await entryCountOf(person.id))}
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
        <Group>
          <ReadField label={t.people.name} autoFocus={!person} {...bindField(form, "name")} />
          <ControlRow label={t.people.closingDay}>
            <Segmented
              label={t.people.closingDay}
              options={CLOSING_DAYS}
              value={texts.closingDay}
              nameOf={t.people.closing}
              onChange={(closingDay) => allow("change-work") && setTexts({ ...texts, closingDay })}
            />
          </ControlRow>
        </Group>
        <Group title={t.people.pay} caption={t.people.wageHint}>
          {[...WAGE_FIELDS, "transportPerDay" as const].map((name) => (
            <NumberField
              key={name}
              label={t.people[name]}
              suffix={name === "transportPerDay" ? t.people.yen : t.people.yenAnHour}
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
