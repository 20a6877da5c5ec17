/** 100 minutes as its two parts with their units. A part that is 0 is left out, unless both are. */
export function hoursAndMinutes(total: number, hourUnit: string, minuteUnit: string): string[] {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return [minutes + minuteUnit];
  return minutes === 0 ? [hours + hourUnit] : [hours + hourUnit, minutes + minuteUnit];
}
