import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { confirm } from "@/components/base/ask";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";

export function confirmDiscard({ common }: Catalogue): Promise<boolean> {
  return confirm({
    title: common.discardTitle,
    action: common.discard,
    decline: common.keepEditing,
  });
}

/**
 * Asks before a screen with typed text is left. Returns a function that leaves without asking,
 * by going back unless it is given another way.
 */
export function useLeaveGuard(isDirty: boolean): (go?: () => void) => void {
  const t = useText();
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return (go) => {
    mayLeave.current = true;
    if (go) go();
    else navigation.goBack();
  };
}
