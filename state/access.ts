import { create } from "zustand";
import { shallow } from "zustand/shallow";

import { type Access, accessAt, type Feature, isLocked } from "@/rules/trial";

import { useSettings, useSettingsGuessed } from "./settings";

/** Until the stored settings are read, `firstLaunch` holds the time of this launch. */
const THIS_LAUNCH = useSettings.getInitialState().firstLaunch;

interface AccessState {
  /** As of the latest check. It drives the lock marks; `allow` decides from the clock itself. */
  access: Access;
  /** A new object each time that a locked feature is asked for. */
  refused: { feature: Feature } | null;
}

export const useAccess = create<AccessState>(() => ({
  access: accessAt(useSettings.getState(), Date.now()),
  refused: null,
}));

export function checkAccess(): Access {
  const access = accessAt(useSettings.getState(), Date.now());
  if (!shallow(access, useAccess.getState().access)) useAccess.setState({ access });
  return access;
}

/** Whether a key, screen or change may be used right now. If not, the purchase is offered. */
export function allow(feature: Feature): boolean {
  if (!isLocked(feature, checkAccess())) return true;
  useAccess.setState({ refused: { feature } });
  return false;
}

export function useLocked(feature: Feature): boolean {
  return useAccess((state) => isLocked(feature, state.access));
}

export function useOwned(): boolean {
  return useAccess(({ access }) => access.kind === "purchased");
}

/** The trial's days if it began with this launch of the app, and null on every later launch. */
export function useNewTrialDays(): number | null {
  const isFirstLaunch = useSettings(({ firstLaunch }) => firstLaunch >= THIS_LAUNCH);
  const days = useAccess(({ access }) => (access.kind === "trial" ? access.daysLeft : null));
  const isGuessed = useSettingsGuessed((guessed) => guessed);
  return isFirstLaunch && !isGuessed ? days : null;
}
