import { create } from "zustand";

import { tidyUp } from "@/data/database";
import { loadSettings, saveSettings } from "@/data/settings";
import { DEFAULT_PREFERENCES, newLicense, type Settings } from "@/rules/settings";

import { db } from "./database";
import { refreshAfter, refreshOnRecovery } from "./refresh";

const QUICK_TRIES = 3;

/** Holds the defaults until start-up has read the stored settings. No screen shows before that. */
export const useSettings = create<Settings>(() => ({
  ...DEFAULT_PREFERENCES,
  ...newLicense(Date.now()),
}));

/** True while the defaults stand in for settings that could not be read. */
export const useSettingsGuessed = create<boolean>(() => false);

/** A failed read is tried again at once, so that a passing fault never reaches a key press. */
async function readSettings(tries: number): Promise<void> {
  const { guessed, ...settings } = await loadSettings(db, Date.now());
  if (guessed === "failed" && tries > 1) return readSettings(tries - 1);
  useSettings.setState(settings);
  useSettingsGuessed.setState(guessed !== undefined);
  // Every launch comes through here, with the keys freshly listed.
  void tidyUp(db);
}

export function refreshSettings(): Promise<void> {
  return readSettings(QUICK_TRIES);
}

refreshOnRecovery(["settings"], refreshSettings);

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  return refreshAfter(saveSettings(db, change, Date.now()), refreshSettings);
}
