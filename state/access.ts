import { create } from "zustand";
import { shallow } from "zustand/shallow";

import { type Access, accessAt, type Feature, isLocked } from "@/rules/trial";

import { useSettings } from "./settings";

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
