import * as fc from "fast-check";

import { inRange } from "@/rules/time/calendar";
import { countHours } from "@/rules/work/hours";
import { estimatePay } from "@/rules/work/pay";
import { datesNeededFor, periodOf } from "@/rules/work/period";

import { check } from "../../support/property";
import { person } from "../../support/records";

const noon = (day) => new Date(2027, 1, 8 + day, 12); // Day 0 is Monday 8 February.
const dateOf = (day) => noon(day).toLocaleDateString("sv");

/** Shifts laid end to end with gaps, so that none overlap. */
const anyEntries = fc
  .array(fc.tuple(fc.nat(1500), fc.integer({ min: 1, max: 1439 }), fc.nat(120)), {
    maxLength: 70,
    size: "max",
  })
  .map((shifts) => {
    let clock = 0;
    return shifts.map(([gap, span, rest]) => {
      const start = clock + gap;
      clock = start + span;
      const day = Math.floor(start / 1440);
      return {
        day,
        span,
        date: dateOf(day),
        inMin: start % 1440,
        outMin: clock % 1440,
        breakMin: Math.min(rest, span),
      };
    });
  });
const anyWage = fc.integer({ min: 900, max: 3000 });
const anyPerson = fc.record({
  closingDay: fc.constantFrom("end", 15, 20, 25),
  wageRegular: anyWage,
  wageWeekend: fc.option(anyWage),
  wageHoliday: fc.option(anyWage),
  transportPerDay: fc.nat(900),
});

/** Walks through every minute, as a clerk with endless patience would. */
function naive(entries, wages, holidays, period) {
  const minutes = { worked: 0, night: 0, overtime: 0 };
  const sixtieths = { worked: 0, night: 0, overtime: 0 };
  const [byDay, byWeek, dates] = [{}, {}, new Set()];
  for (const { day, span, date, inMin, breakMin } of entries) {
    const special = holidays.includes(day)
      ? wages.wageHoliday
      : noon(day).getDay() % 6 === 0
        ? wages.wageWeekend
        : null;
    const counts = date >= period.from && date <= period.to;
    const tally = (figure) => {
      if (!counts) return;
      minutes[figure] += 1;
      sixtieths[figure] += special ?? wages.wageRegular;
    };
    if (counts) dates.add(date);
    const isNight = Array.from({ length: span }, (_, n) => (inMin + n + 120) % 1440 < 420);
    // The break takes daytime minutes first.
    for (const night of isNight.sort().slice(breakMin)) {
      const week = Math.floor(day / 7);
      tally("worked");
      if (night) tally("night");
      byDay[day] = (byDay[day] ?? 0) + 1;
      if (byDay[day] > 480 || (byWeek[week] = (byWeek[week] ?? 0) + 1) > 2400) tally("overtime");
    }
  }
  const pay = [
    sixtieths.worked / 60,
    sixtieths.night / 240,
    sixtieths.overtime / 240,
    dates.size * wages.transportPerDay,
  ].map(Math.floor);
  return { ...minutes, days: dates.size, pay: [...pay, pay.reduce((a, b) => a + b)] };
}

test("hours and pay agree with a minute-by-minute count", () => {
  check(
    fc.property(
      anyEntries,
      anyPerson,
      fc.array(fc.nat(60)),
      fc.constantFrom("2027-03", "2027-04"),
      (entries, wages, holidays, month) => {
        const period = periodOf(month, wages.closingDay);
        const loaded = entries
          .filter(({ date }) => inRange(date, datesNeededFor(period)))
          .reverse();
        const { rows, ...totals } = countHours(loaded, period);
        const pay = estimatePay(
          { rows, ...totals },
          person("p", wages),
          holidays.map((day) => ({ date: dateOf(day) })),
        );
        expect({ ...totals, pay: Object.values(pay).map(Number) }).toEqual(
          naive(entries, wages, holidays, period),
        );
      },
    ),
    150,
  );
});
