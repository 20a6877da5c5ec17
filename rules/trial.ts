import type { CalculatorKey } from "./calculator/state";
import type { License } from "./settings";
import { MS_A_DAY } from "./time/calendar";

const TRIAL_DAYS = 30;

/** Everything that the purchase unlocks: calculator keys by name, then screens and changes. */
const PAID_FEATURES = [
  "gt",
  "constant",
  "m-plus",
  "m-minus",
  "mr",
  "TaxTotals",
  "Margin",
  "TimeMode",
  "Conversion",
  "change-history",
  "change-work",
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

/** Whatever may be asked for, paid or free. */
export type Feature =
  PaidFeature | CalculatorKey | "Calculator" | "History" | "WorkRecords" | "Settings";

export type Access =
  { kind: "purchased" } | { kind: "trial"; daysLeft: number } | { kind: "expired" };

/** A clock set before the first launch counts as expired for as long as it stays there. */
export function accessAt({ purchased, firstLaunch }: License, now: number): Access {
  if (purchased) return { kind: "purchased" };
  const elapsed = now - Date.parse(firstLaunch);
  if (elapsed < 0 || elapsed > TRIAL_DAYS * MS_A_DAY) return { kind: "expired" };
  return { kind: "trial", daysLeft: Math.max(1, Math.ceil(TRIAL_DAYS - elapsed / MS_A_DAY)) };
}

export function isLocked(feature: Feature, access: Access): boolean {
  return access.kind === "expired" && (PAID_FEATURES as readonly string[]).includes(feature);
}
