import { useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Chip } from "@/components/base/Chip";
import { useText } from "@/locales/TextProvider";
import { useSettingsGuessed } from "@/state/settings";
import { useStorageHealth } from "@/state/storageHealth";

/** Stands for the storage notice on a keypad screen. What may make a figure wrong comes first. */
export function StorageMark({ width }: { width: number }): ReactElement | null {
  const { storage } = useText();
  const showsLines = useRoute().name === "TaxTotals";
  const guessed = useSettingsGuessed((state) => state);
  const lacksLines = useStorageHealth((health) => health.unreadable.includes("taxLines"));
  const unsaved = useStorageHealth((health) => health.unsaved);
  const mark = (text: string, spoken: string): ReactElement => (
    <Chip danger text={text} spoken={spoken} width={width} />
  );
  if (guessed) return mark(storage.settingsMark, storage.unreadable(storage.collections.settings));
  if (showsLines && lacksLines) {
    return mark(storage.linesMark, storage.unreadable(storage.collections.taxLines));
  }
  return unsaved ? mark(storage.unsavedMark, storage.unsaved) : null;
}
