import { useEffect } from "react";
import { AppState } from "react-native";

import { checkAccess } from "@/state/access";
import { retryWrites } from "@/state/database";
import { watchStore } from "@/state/purchase";

const MINUTE = 60_000;

/** Keeps the lock marks current, listens to the store, and retries unsaved writes on leaving. */
export function useUpkeep(): void {
  useEffect(() => {
    const timer = setInterval(checkAccess, MINUTE);
    const stopWatching = watchStore();
    const subscription = AppState.addEventListener("change", () => {
      checkAccess();
      void retryWrites();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
      subscription.remove();
    };
  }, []);
}
