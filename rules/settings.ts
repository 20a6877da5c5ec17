import { DEFAULT_ROUNDING, type Rounding } from "./number/rounding";
import { DEFAULT_RATE, type TaxRate } from "./tax/tax";

/** The settings that travel in a backup. */
export interface Preferences {
  rounding: Rounding;
  defaultRate: TaxRate;
  /** A rate offered beside 8% and 10%. */
  extraRate: TaxRate | null;
  /** Whether the next line of Tax Totals includes its tax. */
  linesInclusive: boolean;
}

/** The settings that belong to this device and never enter or leave it by backup. */
export interface License {
  firstLaunch: string;
  purchased: boolean;
  purchaseToken: string | null;
}

export type Settings = Preferences & License;

export const DEFAULT_PREFERENCES: Preferences = {
  rounding: DEFAULT_ROUNDING,
  defaultRate: DEFAULT_RATE,
  extraRate: null,
  linesInclusive: false,
};

export function newLicense(now: number): License {
  return { firstLaunch: new Date(now).toISOString(), purchased: false, purchaseToken: null };
}

/**
 * Makes one of two stored records, which exist only if the first was once unreadable. Later choices
 * win, but the earlier launch date and a purchase on either record hold.
 */
export function combineSettings<T extends License>(earlier: T, later: T): T {
  const { purchased, purchaseToken } = later.purchased ? later : earlier;
  const { firstLaunch } = later.firstLaunch < earlier.firstLaunch ? later : earlier;
  return { ...earlier, ...later, firstLaunch, purchased, purchaseToken };
}
