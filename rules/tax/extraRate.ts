import { readNumber } from "../input/number";
import { orEmpty } from "../input/reading";
import { DEFAULT_RATE, isTaxRate, offeredRates, TAX_RATES, type TaxRate } from "./tax";

export interface RateSettings {
  defaultRate: TaxRate;
  extraRate: TaxRate | null;
}

export type RateRefusal = "not-a-rate" | "always-offered";

/** The typed rate, null for an empty field, or why it cannot be the extra rate. */
export function readExtraRate(typed: string): TaxRate | null | RateRefusal {
  const reading = orEmpty(readNumber(typed, "percent"), null);
  if (!reading.ok) return "not-a-rate";
  if (reading.value === null) return null;
  const rate = reading.value.toNumber();
  if (!isTaxRate(rate)) return "not-a-rate";
  return TAX_RATES.includes(rate) ? "always-offered" : rate;
}

/** A default that is no longer offered returns to the standard rate. */
export function withExtraRate(defaultRate: TaxRate, extraRate: TaxRate | null): RateSettings {
  const isOffered = offeredRates(extraRate).includes(defaultRate);
  return { defaultRate: isOffered ? defaultRate : DEFAULT_RATE, extraRate };
}
