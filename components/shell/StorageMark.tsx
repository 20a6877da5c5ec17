import type { ReactElement } from "react";

import { Chip } from "@/components/base/Chip";
import { useText } from "@/locales/TextProvider";
import { useStorageHealth } from "@/state/storageHealth";

/** Stands for the storage notice on a keypad screen, which has no room for it. */
export function StorageMark({ width }: { width: number }): ReactElement | null {
  const t = useText();
  const unsaved = useStorageHealth((health) => health.unsaved);
  return unsaved ? <Chip danger text={t.storage.unsavedMark} width={width} /> : null;
}
