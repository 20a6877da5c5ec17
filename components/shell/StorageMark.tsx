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
  const text =
    (guessed && storage.settingsMark) ||
    (showsLines && lacksLines && storage.linesMark) ||
    (unsaved && storage.unsavedMark);
  return text ? <Chip danger text={text} width={width} /> : null;
}
