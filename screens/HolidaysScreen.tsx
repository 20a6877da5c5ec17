import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/base/Button";
import { Caption } from "@/components/base/Caption";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { IconButton } from "@/components/base/IconButton";
import { ListCard } from "@/components/base/ListCard";
import { toast } from "@/components/base/Toast";
import { DateField } from "@/components/dates/DateField";
import { fullDayText } from "@/components/dates/dateText";
import { bindField } from "@/components/form/bindField";
import { CheckedField } from "@/components/form/CheckedField";
import { useForm } from "@/components/form/useForm";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { type Holiday, readHoliday } from "@/rules/work/holiday";
import { deleteHoliday, refreshHolidays, storeHoliday, useHolidays } from "@/state/holidays";

const BLANK: Holiday = { date: "", label: "" };

function HolidayCard({ holiday }: { holiday: Holiday }): ReactElement {
  const t = useText();
  const day = fullDayText(holiday.date, t);
  const remove = async (): Promise<void> => {
    if (!(await deleteHoliday(holiday.date))) return;
    toast({ text: t.common.deletedNamed(day), undo: () => void storeHoliday(holiday) });
  };
  return (
    <ListCard
      testID="holiday-row"
      title={day}
      detail={holiday.label}
      trailing={
        <IconButton icon="close" color="muted" label={t.common.deleteNamed(day)} onPress={remove} />
      }
    />
  );
}

export function HolidaysScreen(): ReactElement {
  const t = useText();
  const holidays = useHolidays((state) => state.holidays);
  const form = useForm(BLANK, readHoliday);
  useLeaveGuard(form.texts.date !== "" || form.texts.label !== "");
  useEffect(() => void refreshHolidays(), []);

  const add = async (): Promise<void> => {
    const value = form.submit();
    if (!value) return;
    form.change(BLANK);
    if (await storeHoliday(value)) toast({ text: t.common.savedNamed(fullDayText(value.date, t)) });
  };
  return (
    <Page title={t.holidays.title}>
      <Form buttons={<Button grow label={t.common.add} onPress={add} />}>
        <Group caption={t.holidays.hint}>
          <DateField {...bindField(form, "date")} />
          <CheckedField
            label={t.holidays.label}
            placeholder={t.common.optional}
            {...bindField(form, "label")}
          />
        </Group>
        {holidays?.length === 0 && <Caption>{t.holidays.empty}</Caption>}
        {holidays && holidays.length > 0 && (
          <Group>
            {holidays.map((holiday) => (
              <HolidayCard key={holiday.date} holiday={holiday} />
            ))}
          </Group>
        )}
      </Form>
    </Page>
  );
}
