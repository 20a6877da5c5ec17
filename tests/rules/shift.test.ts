import { formatClock } from "@/rules/time/clock";
import { nextDayClockOut, overtimeBeyond, readShift, workedMinutes } from "@/rules/time/shift";

test.each([
  ["the break comes off the hours worked", "900", "1930", "60", "9:30 1:30"],
  ["an earlier clock-out is on the next day", "2200", "600", "", "8:00 0:00"],
  ["25:30 is 1:30 the next day", "1700", "2530", "", "8:30 0:30"],
  ["24:00 is midnight", "900", "2400", "1:00", "14:00 6:00"],
  ["one minute of work is enough", "900", "1000", "59", "0:01 0:00"],
  ["a break as long as the shift is refused", "900", "1000", "60", "breakMin break-too-long"],
  ["a break longer than the shift is refused", "900", "1000", "61", "breakMin break-too-long"],
  ["equal times are refused", "900", "900", "", "outMin same-times"],
  ["a shift of 24 hours is refused", "900", "3300", "", "outMin shift-too-long"],
  ["a clock-out of 48:00 is refused", "2359", "4800", "", "outMin shift-too-long"],
  ["a clock-out of 26 is not taken for 0:26", "1700", "26", "", "outMin hour-or-minutes"],
  ["a clock-in is before 24:00", "2400", "500", "", "inMin clock-in-too-late"],
  ["an empty time is missing, not 0:00", "", "500", "", "inMin missing"],
])("%s", (_rule, inMin, outMin, breakMin, expected) => {
  const { value, problems } = readShift({ inMin, outMin, breakMin });
  const figures = value && [workedMinutes(value), overtimeBeyond(value, 480)].map(formatClock);
  expect((figures ?? Object.entries(problems).flat()).join(" ")).toBe(expected);
});

test("a clock-out is marked as the next day's however it is typed, and whatever the break", () => {
  const read = (outMin) => nextDayClockOut({ inMin: "1700", outMin, breakMin: "9999" });
  expect(["130", "2530", "2400"].map(read)).toEqual([90, 90, 0]);
  expect(["2359", "26", ""].map(read)).toEqual([null, null, null]);
});
