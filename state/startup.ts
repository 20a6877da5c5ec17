import { create } from "zustand";

import { checkAccess } from "./access";
import { chooseRate } from "./calculator";
import { refreshSettings, useSettings } from "./settings";

export const useStarted = create<boolean>(() => false);

/** Reads the settings and nothing else, so no key is ever pressed under the wrong rounding. */
export async function start(): Promise<void> {
  useSettings.subscribe((settings, before) => {
    checkAccess();
    if (settings.defaultRate !== before.defaultRate) chooseRate(settings.defaultRate);
  });
  await refreshSettings();
  useStarted.setState(true);
}
