import { readDate } from "../input/date";
import { type FormReading, readFields } from "../input/reading";
import { readNote } from "../input/text";

export interface Holiday {
  date: string;
  label: string;
}

export function readHoliday(form: Holiday): FormReading<Holiday, keyof Holiday> {
  return readFields<Holiday>({ date: readDate(form.date), label: readNote(form.label) });
}
