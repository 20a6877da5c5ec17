import { DEFAULT_ROUNDING, type Rounding } from "./number/rounding";
import { DEFAULT_RATE, type TaxRate } from "./tax/tax";

/** The settings that travel in a backup. */
export interface Preferences {
  rounding: Rounding;
  defaultRate: TaxRate;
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
};

export function newLicense(now: number): License {
  return { firstLaunch: new Date(now).toISOString(), purchased: false, purchaseToken: null };
}
