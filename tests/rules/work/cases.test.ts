import { addDays, localDate, weekday } from "@/rules/time/calendar";
import { formatClock } from "@/rules/time/clock";
import { doubtsAbout, overlaps } from "@/rules/work/entry";
import { countHours } from "@/rules/work/hours";
import { estimatePay } from "@/rules/work/pay";
import { payMonthOf, periodOf } from "@/rules/work/period";

import { entry, person, range } from "../../support/records";

const days = (first, count, ...shift) =>
  range(count).map((n) => entry(addDays(first, n), ...shift));
const HOLIDAYS = [{ date: "2027-01-11", label: "" }];

function summary(entries, fields = {}, month = "2027-01") {
  const hours = countHours(entries, periodOf(month, "end"));
  const pay = estimatePay(hours, person("p1", fields), HOLIDAYS);
  const times = [hours.worked, hours.night, hours.overtime].map(formatClock).join(" ");
  return `${hours.days}d ${times} | ${pay && Object.values(pay).join(" ")}`;
}

test.each(
  [
    [
      "night hours are counted across midnight",
      "1d 8:00 7:00 0:00 | 8000 1750 0 0 9750",
      [entry("2027-01-03", "22:00", "6:00")],
    ],
    [
      "night hours are never more than the hours worked",
      "1d 6:00 6:00 0:00 | 6000 1500 0 0 7500",
      [entry("2027-01-04", "22:00", "5:00", 60)],
    ],
    [
      "the early morning counts as night",
      "1d 5:00 1:00 0:00 | 5000 250 0 0 5250",
      [entry("2027-01-04", "4:00", "9:00")],
    ],
    [
      "two entries on one date share its 8 hours and its transport",
      "1d 9:30 0:00 1:30 | 9500 0 375 500 10375",
      [entry("2027-01-04", "17:00", "21:30"), entry("2027-01-04", "9:00", "14:00")],
      { transportPerDay: 500 },
    ],
    [
      "weekly overtime leaves out what is already daily overtime",
      "6d 54:00 0:00 14:00 | 54000 0 3500 0 57500",
      days("2027-01-04", 6, "9:00", "19:00", 60),
    ],
    [
      "a week's days before the period count toward its 40 hours",
      "3d 24:00 0:00 8:00 | 24000 0 2000 0 26000",
      days("2027-03-29", 6, "9:00", "18:00", 60),
      {},
      "2027-04",
    ],
    [
      "a week's days after the period add no overtime to it",
      "3d 24:00 0:00 0:00 | 24000 0 0 0 24000",
      days("2027-03-29", 6, "9:00", "18:00", 60),
      {},
      "2027-03",
    ],
    [
      "a pay line is summed exactly and rounded down once",
      "3d 15:03 0:00 0:00 | 18511 0 0 0 18511",
      days("2027-01-04", 3, "9:00", "14:01"),
      { wageRegular: 1230 },
    ],
    [
      "each shift is paid at the wage of the date on which it starts",
      "3d 10:00 4:00 0:00 | 10800 1000 0 0 11800",
      [
        entry("2027-01-08", "20:00", "2:00"),
        entry("2027-01-09", "10:00", "12:00"),
        entry("2027-01-11", "10:00", "12:00"),
      ],
      { wageWeekend: 1100, wageHoliday: 1300 },
    ],
    [
      "with no wage there is no pay",
      "1d 1:00 0:00 0:00 | null",
      [entry("2027-01-04", "9:00", "10:00")],
      { wageRegular: null },
    ],
    [
      "a day that no wage covers hides the pay",
      "1d 1:00 0:00 0:00 | null",
      [entry("2027-01-04", "9:00", "10:00")],
      { wageRegular: null, wageWeekend: 1100 },
    ],
    [
      "a weekend wage alone pays a weekend",
      "1d 1:00 0:00 0:00 | 1100 0 0 0 1100",
      [entry("2027-01-09", "9:00", "10:00")],
      { wageRegular: null, wageWeekend: 1100 },
    ],
    ["an empty period is all zeros", "0d 0:00 0:00 0:00 | 0 0 0 0 0", []],
  ].map(([rule, expected, ...given]) => [rule, expected, given]),
)("%s", (_rule, expected, given) => {
  expect(summary(...given)).toBe(expected);
});

test.each([
  ["a period starts the day after the last closing day", "2027-01", 20, "2026-12-21", "2027-01-20"],
  ["a period runs over a short February", "2027-03", 25, "2027-02-26", "2027-03-25"],
  ["month end takes in a leap day", "2028-02", "end", "2028-02-01", "2028-02-29"],
  ["month end is the calendar month", "2027-12", "end", "2027-12-01", "2027-12-31"],
])("%s", (_rule, month, closingDay, from, to) => {
  expect(periodOf(month, closingDay)).toEqual({ from, to });
  expect([payMonthOf(from, closingDay), payMonthOf(to, closingDay)]).toEqual([month, month]);
});

test("dates follow the local calendar, across daylight saving too", () => {
  expect(localDate(new Date(2027, 0, 6, 0, 30).getTime())).toBe("2027-01-06");
  expect(localDate(new Date(2027, 0, 6, 23, 30).getTime())).toBe("2027-01-06");
  expect([addDays("2027-03-14", 1), addDays("2027-11-07", 1)]).toEqual([
    "2027-03-15",
    "2027-11-08",
  ]);
  expect([weekday("2027-01-04"), weekday("2027-01-10")]).toEqual([0, 6]);
});

test("overlaps are found across dates, and touching ends are none", () => {
  const night = entry("2027-01-04", "22:00", "6:00");
  const others = [
    entry("2027-01-05", "5:00", "9:00"),
    entry("2027-01-05", "6:00", "9:00"),
    entry("2027-01-04", "18:00", "22:00"),
  ];
  expect(others.map((other) => overlaps(night, other))).toEqual([true, false, false]);
  expect(others.map((other) => overlaps(other, night))).toEqual([true, false, false]);
  const { rows } = countHours([night, others[0], others[2]], periodOf("2027-01", "end"));
  expect(rows.map((row) => row.overlapping)).toEqual([false, true, true]);
});

test("a third entry and a shift over 16 hours ask, but only once", () => {
  const two = [entry("2027-01-04", "1:00", "2:00"), entry("2027-01-04", "3:00", "4:00")];
  const long = entry("2027-01-04", "7:00", "23:01");
  expect(doubtsAbout(long, two)).toEqual(["third-entry", "long-shift"]);
  expect(doubtsAbout({ ...long, breakMin: 60 }, two, long)).toEqual([]);
  expect(doubtsAbout(entry("2027-01-04", "7:00", "23:00"), two.slice(1))).toEqual([]);
});
