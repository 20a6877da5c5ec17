import { readWholeYen } from "../input/number";
import { accept, type FormReading, orEmpty, readFields } from "../input/reading";
import { readName } from "../input/text";
import { formatNumber } from "../number/format";
import type { Stamped, Unstamped } from "../records";

export const CLOSING_DAYS = ["end", 15, 20, 25] as const;
export type ClosingDay = (typeof CLOSING_DAYS)[number];

export interface Person extends Stamped {
  name: string;
  closingDay: ClosingDay;
  wageRegular: number | null;
  wageWeekend: number | null;
  wageHoliday: number | null;
  transportPerDay: number;
}

export const WAGE_FIELDS = ["wageRegular", "wageWeekend", "wageHoliday"] as const;

type PersonField = Exclude<keyof Unstamped<Person>, "closingDay">;
export type PersonForm = Record<PersonField, string> & Pick<Person, "closingDay">;

export function personForm(person: Person | undefined): PersonForm {
  const yen = (amount: number | null = null): string =>
    amount === null ? "" : formatNumber(amount);
  return {
    name: person?.name ?? "",
    closingDay: person?.closingDay ?? "end",
    wageRegular: yen(person?.wageRegular),
    wageWeekend: yen(person?.wageWeekend),
    wageHoliday: yen(person?.wageHoliday),
    transportPerDay: yen(person?.transportPerDay || null),
  };
}

export function readPerson(form: PersonForm): FormReading<Unstamped<Person>, PersonField> {
  return readFields<Unstamped<Person>>({
    name: readName(form.name),
    closingDay: accept(form.closingDay),
    wageRegular: orEmpty(readWholeYen(form.wageRegular), null),
    wageWeekend: orEmpty(readWholeYen(form.wageWeekend), null),
    wageHoliday: orEmpty(readWholeYen(form.wageHoliday), null),
    transportPerDay: orEmpty(readWholeYen(form.transportPerDay), 0),
  });
}

/**
 * Stands in for a person whose own record is unreadable, so that their entries stay in sight and
 * in backups. Its date lets the real record win any merge.
 */
export function unknownPerson(id: string): Person {
  const wages = { wageRegular: null, wageWeekend: null, wageHoliday: null, transportPerDay: 0 };
  return { id, createdAt: new Date(0).toISOString(), name: "?", closingDay: "end", ...wages };
}
