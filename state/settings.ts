import { create } from "zustand";

import { tidyUp } from "@/data/database";
import { loadSettings, saveSettings } from "@/data/settings";
import { DEFAULT_PREFERENCES, newLicense, type Settings } from "@/rules/settings";

import { db } from "./database";
import { refreshAfter, refreshOnRecovery } from "./refresh";

const QUICK_TRIES = 3;
const RETRY_MS = 2000;

/** Holds the defaults until start-up has read the stored settings. No screen shows before that. */
export const useSettings = create<Settings>(() => ({
  ...DEFAULT_PREFERENCES,
  ...newLicense(Date.now()),
}));

/** True while the defaults stand in for settings that could not be read. */
export const useSettingsGuessed = create<boolean>(() => false);

let retry: ReturnType<typeof setTimeout> | undefined;

/** A failed read is tried again at once, and then every few seconds until it succeeds. */
async function readSettings(tries: number): Promise<void> {
  const { guessed, ...settings } = await loadSettings(db, Date.now());
  if (guessed === "failed" && tries > 1) return readSettings(tries - 1);
  useSettings.setState(settings);
  useSettingsGuessed.setState(guessed !== undefined);
  clearTimeout(retry);
  if (guessed === "failed") retry = setTimeout(() => void readSettings(1), RETRY_MS);
  // The first good read of a launch is also when a stopped import's remains are known.
  else void tidyUp(db);
}

export function refreshSettings(): Promise<void> {
  return readSettings(QUICK_TRIES);
}

refreshOnRecovery(["settings"], refreshSettings);

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  return refreshAfter(saveSettings(db, change, Date.now()), refreshSettings);
}
