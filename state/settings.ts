import { create } from "zustand";

import { loadSettings, saveSettings } from "@/data/settings";
import { DEFAULT_PREFERENCES, newLicense, type Settings } from "@/rules/settings";

import { db, showing } from "./database";

/** Holds the defaults until start-up has read the stored settings. No screen shows before that. */
export const useSettings = create<Settings>(() => ({
  ...DEFAULT_PREFERENCES,
  ...newLicense(Date.now()),
}));

export async function refreshSettings(): Promise<void> {
  useSettings.setState(await loadSettings(db, Date.now()));
}

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  return showing(saveSettings(db, change, Date.now()), refreshSettings);
}
