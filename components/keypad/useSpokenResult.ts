import { useEffect } from "react";
import type { StoreApi } from "zustand";

import { announce } from "@/components/base/announce";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import type { Calculator } from "@/rules/calculator/state";

import { noticeText } from "./status";

/** After the key's frame has been drawn. Of keys quicker than this, only the last is spoken of. */
const SPEAK_AFTER_MS = 100;

/** Has a screen reader say what each key gave. Typing is silent, as the key has just been named. */
export function useSpokenResult(
  store: StoreApi<Calculator>,
  describe: (state: Calculator, t: Catalogue) => string,
): void {
  const t = useText();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const speak = (state: Calculator): void => {
      const words = state.entry?.origin === "typed" ? noticeText(state, t) : describe(state, t);
      if (words.trim()) announce(words.trim());
    };
    const unsubscribe = store.subscribe((state, before) => {
      const parts = ["tape", "entry", "closers", "remark", "constant", "undo"] as const;
      if (parts.every((part) => state[part] === before[part])) return;
      clearTimeout(timer);
      timer = setTimeout(speak, SPEAK_AFTER_MS, state);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, describe, t]);
}
