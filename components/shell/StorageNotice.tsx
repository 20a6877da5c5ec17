import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { create } from "zustand";

import { Button } from "@/components/base/Button";
import { type Message, Notice } from "@/components/base/Notice";
import { toast } from "@/components/base/Toast";
import type { StorageHealth } from "@/data/storage/storage";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { writeNow } from "@/state/database";
import { useStorageHealth } from "@/state/storageHealth";

import { collectionNames } from "./collectionNames";

function healthMessage({ unsaved, unreadable }: StorageHealth, t: Catalogue): Message | null {
  if (unsaved) return { text: t.storage.unsaved, danger: true };
  if (unreadable.length === 0) return null;
  const text = t.storage.unreadable(collectionNames(unreadable, t));
  return {
    text,
    cause: unreadable.includes("settings") ? t.storage.settingsLost : undefined,
    danger: true,
  };
}

/** The report that the user has closed. A new one shows again. */
const useClosed = create<{ health: StorageHealth | null }>(() => ({ health: null }));

/** Stays under the header while something is unsaved, or until a read failure is acknowledged. */
export function StorageNotice(): ReactElement | null {
  const t = useText();
  const health = useStorageHealth();
  const closed = useClosed((state) => state.health === health);
  const message = healthMessage(health, t);
  if (!message || closed) return null;
  return (
    <View testID="storage-notice" className="px-4 pb-2">
      <Notice {...message}>
        {health.unsaved ? (
          <Button look="plain" label={t.storage.retry} onPress={writeNow} />
        ) : (
          <Button
            look="plain"
            label={t.common.close}
            onPress={() => useClosed.setState({ health })}
          />
        )}
      </Notice>
    </View>
  );
}

/** Says at once, on whichever screen is open, that storage has failed. */
export function useStorageToast(): void {
  const t = useText();
  const health = useStorageHealth();
  useEffect(() => {
    const message = healthMessage(health, t);
    if (message) toast(message);
  }, [health, t]);
}
