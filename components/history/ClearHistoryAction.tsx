import type { ReactElement } from "react";

import { confirm } from "@/components/base/ask";
import { TextAction } from "@/components/base/TextAction";
import { toast } from "@/components/base/Toast";
import { useText } from "@/locales/TextProvider";
import { allow, useLocked } from "@/state/access";
import { clearHistory } from "@/state/history";

/** The header's Clear, which asks first. `onClear` runs as the rows go. */
export function ClearHistoryAction({ onClear }: { onClear: () => void }): ReactElement {
  const t = useText();
  const locked = useLocked("change-history");
  const clear = async (): Promise<void> => {
    if (!allow("change-history")) return;
    const { clearTitle: title, clearLines: lines, clearAction: action } = t.history;
    if (!(await confirm({ title, lines, action }))) return;
    onClear();
    if (await clearHistory()) toast({ text: t.history.cleared });
  };
  return <TextAction label={t.common.clear} locked={locked} onPress={clear} />;
}
