import { formatClock } from "@/rules/time/clock";
import { overtimeBeyond, readShift, workedMinutes } from "@/rules/time/shift";

test.each([
  ["900", "1930", "60", "9:30 1:30"],
  ["2200", "600", "", "8:00 0:00"],
  ["1700", "2530", "", "8:30 0:30"],
  ["900", "2400", "1:00", "14:00 6:00"],
  ["900", "1000", "60", "0:00 0:00"],
  ["900", "1000", "61", "breakMin break-too-long"],
  ["900", "900", "", "outMin same-times"],
  ["900", "3300", "", "outMin shift-too-long"],
  ["2359", "4800", "", "outMin shift-too-long"],
  ["2400", "500", "", "inMin clock-in-too-late"],
  ["", "500", "", "inMin missing"],
])("in %s, out %s, break %s", (inMin, outMin, breakMin, expected) => {
  const { value, problems } = readShift({ inMin, outMin, breakMin });
  const figures = value && [workedMinutes(value), overtimeBeyond(value, 480)].map(formatClock);
  expect((figures ?? Object.entries(problems).flat()).join(" ")).toBe(expected);
});
