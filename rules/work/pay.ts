import { Decimal, sum } from "../number/decimal";
import { weekday } from "../time/calendar";
import type { Holiday } from "./holiday";
import type { Hours, PeriodHours } from "./hours";
import { type Person, WAGE_FIELDS } from "./person";

const PREMIUM = "0.25";
const SATURDAY = 5;

export const PAY_LINES = ["regular", "night", "overtime", "transport"] as const;
export type Pay = Record<(typeof PAY_LINES)[number] | "total", Decimal>;

function wageOn(date: string, person: Person, holidays: readonly Holiday[]): number | null {
  if (holidays.some((holiday) => holiday.date === date)) {
    return person.wageHoliday ?? person.wageRegular;
  }
  return (weekday(date) >= SATURDAY ? person.wageWeekend : null) ?? person.wageRegular;
}

/** Null when no wage is set, or none covers one of the days worked. */
export function estimatePay(
  hours: PeriodHours,
  person: Person,
  holidays: readonly Holiday[],
): Pay | null {
  if (WAGE_FIELDS.every((field) => person[field] === null)) return null;
  const priced: (Hours & { wage: Decimal })[] = [];
  for (const row of hours.rows) {
    const wage = wageOn(row.entry.date, person, holidays);
    if (wage === null) return null;
    priced.push({ ...row, wage: new Decimal(wage) });
  }
  // Each line is summed exactly and rounded down once.
  const line = (figure: keyof Hours, share: string): Decimal =>
    sum(priced.map((row) => row.wage.times(row[figure])))
      .times(share)
      .divToInt(60);
  const lines = {
    regular: line("worked", "1"),
    night: line("night", PREMIUM),
    overtime: line("overtime", PREMIUM),
    transport: new Decimal(person.transportPerDay).times(hours.days),
  };
  return { ...lines, total: sum(Object.values(lines)) };
}
