import { useEffect } from "react";

import { announce } from "./announce";

/** After this long without a key, what stands in a field is taken as meant. */
export const TYPING_PAUSE_MS = 900;

/** Has the screen reader say `text` once it stops changing, so that it does not talk over typing. */
export function useAnnounceOnPause(text: string | null | undefined): void {
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => announce(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
