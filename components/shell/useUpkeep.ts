import { useEffect } from "react";
import { AppState } from "react-native";

import { checkAccess } from "@/state/access";
import { leaveCalculator } from "@/state/calculator";
import { writeEverything } from "@/state/desks";
import { watchStore } from "@/state/purchase";

const MINUTE = 60_000;

/** Keeps the lock marks current, listens to the store, and writes everything out on leaving. */
export function useUpkeep(): void {
  useEffect(() => {
    const timer = setInterval(checkAccess, MINUTE);
    const stopWatching = watchStore();
    const subscription = AppState.addEventListener("change", () => {
      checkAccess();
      leaveCalculator();
      void writeEverything();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
      subscription.remove();
    };
  }, []);
}
