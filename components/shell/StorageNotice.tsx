import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { create } from "zustand";

import { Button } from "@/components/base/Button";
import { type Message, Notice } from "@/components/base/Notice";
import { toast } from "@/components/base/Toast";
import type { StorageHealth } from "@/data/storage/storage";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { writeEverything } from "@/state/desks";
import { useStorageHealth } from "@/state/storageHealth";

import { collectionNames } from "./collectionNames";
import { useWhileFocused } from "./useWhileFocused";

function healthMessage({ unsaved, unreadable }: StorageHealth, t: Catalogue): Message | null {
  if (unsaved) return { text: t.storage.unsaved, cause: t.storage.freeStorage, danger: true };
  if (unreadable.length === 0) return null;
  return {
    text: t.storage.unreadable(collectionNames(unreadable, t)),
    cause: unreadable.includes("settings") ? t.storage.settingsLost : t.storage.leftAlone,
    danger: true,
  };
}

/** The report that the user has closed. A new one shows again. */
const useClosed = create<{ health: StorageHealth | null }>(() => ({ health: null }));

/** Where the report is being made. It is made in one place at a time. */
const teller = { notices: 0, hasToasted: false };

function takeOverFromToast(): () => void {
  if (teller.hasToasted) Toast.hide();
  teller.hasToasted = false;
  teller.notices++;
  return () => void teller.notices--;
}

/** A toast lies over the display, so it gives the advice only where a figure may be wrong. */
function toastUnlessNoticed(health: StorageHealth, t: Catalogue): void {
  const message = healthMessage(health, t);
  if (!message || teller.notices > 0) return;
  teller.hasToasted = true;
  toast(message.cause === t.storage.settingsLost ? message : { ...message, cause: undefined });
}

function Report({ message, health }: { message: Message; health: StorageHealth }): ReactElement {
  const t = useText();
  useWhileFocused(takeOverFromToast);
  return (
    <View testID="storage-notice" className="px-4 pb-2">
      <Notice {...message}>
        {health.unsaved ? (
          <Button look="plain" label={t.storage.retry} onPress={writeEverything} />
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

/** Stays under the header while something is unsaved, or until a read failure is acknowledged. */
export function StorageNotice(): ReactElement | null {
  const t = useText();
  const health = useStorageHealth((state) => state);
  const closed = useClosed((state) => state.health === health);
  const message = healthMessage(health, t);
  return message && !closed ? <Report message={message} health={health} /> : null;
}

/** Says at once that storage has failed, on a screen that has no room for the notice. */
export function useStorageToast(): void {
  const t = useText();
  const health = useStorageHealth((state) => state);
  useEffect(() => toastUnlessNoticed(health, t), [health, t]);
}
