import { create } from "zustand";

import { startingRate } from "@/rules/calculator/snapshot";
import type { Settings } from "@/rules/settings";
import { offeredRates } from "@/rules/tax/tax";

import { checkAccess } from "./access";
import { chooseRate, useCalculator } from "./calculator";
import { keepDesks, restoreDesks } from "./desks";
import { refreshSettings, useSettings } from "./settings";

export const useStarted = create<boolean>(() => false);

/** A new default rate takes effect at once, as does the loss of the rate in use. */
function followSettings({ defaultRate, extraRate }: Settings, before: Settings): void {
  checkAccess();
  const isOffered = offeredRates(extraRate).includes(useCalculator.getState().rate);
  if (defaultRate !== before.defaultRate || !isOffered) chooseRate(defaultRate);
}

/** Reads the settings and the keypads' copies, so no key is pressed on the wrong state. */
export async function start(): Promise<void> {
  await Promise.all([refreshSettings(), restoreDesks()]);
  const { defaultRate, extraRate } = useSettings.getState();
  useCalculator.setState((state) => ({
    rate: startingRate(state, offeredRates(extraRate), defaultRate),
  }));
  checkAccess();
  useSettings.subscribe(followSettings);
  keepDesks();
  useStarted.setState(true);
}
