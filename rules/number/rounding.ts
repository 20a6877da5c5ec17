import { Decimal } from "./decimal";

export const ROUNDINGS = ["down", "nearest", "up"] as const;
export type Rounding = (typeof ROUNDINGS)[number];

export const DEFAULT_ROUNDING: Rounding = "nearest";

// All three mirror around zero, so a refund rounds like the sale it reverses.
const MODES = {
  down: Decimal.ROUND_DOWN,
  nearest: Decimal.ROUND_HALF_UP,
  up: Decimal.ROUND_UP,
} as const;

export function roundToYen(value: Decimal, rounding: Rounding): Decimal {
  return value.toDecimalPlaces(0, MODES[rounding]);
}
