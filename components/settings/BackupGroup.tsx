import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { showOverlay } from "@/components/base/Overlay";
import { ProgressBar } from "@/components/base/ProgressBar";
import { ActionRow } from "@/components/base/Rows";
import { useWhileFocused } from "@/components/shell/useWhileFocused";
import { useText } from "@/locales/TextProvider";
import {
  cancelImport,
  exportEverything,
  pickBackup,
  renewPreview,
  useBackup,
} from "@/state/backup";

import { backupMessage } from "./backupMessage";
import { ImportSheet } from "./ImportSheet";

export function BackupGroup(): ReactElement {
  const t = useText();
  const working = useBackup((state) => state.working);
  const preview = useBackup((state) => state.preview);
  const outcome = useBackup((state) => state.outcome);
  // A long check may end while the user is on the keypad, where Replace must not rise under a thumb.
  const focused = useIsFocused();
  useWhileFocused(renewPreview);
  useEffect(() => {
    // On a return, this render's preview has just been withdrawn for a fresh one.
    if (preview && focused && preview === useBackup.getState().preview)
      showOverlay(<ImportSheet preview={preview} />, cancelImport);
  }, [preview, focused]);
  return (
    <Group title={t.backup.title} caption={t.backup.hint}>
      {working && <ProgressBar label={t.backup.tasks[working.task]} fraction={working.fraction} />}
      {outcome && (
        <View testID="backup-outcome" className="p-2">
          <Notice {...backupMessage(outcome, t)} />
        </View>
      )}
      <ActionRow
        icon="file-upload"
        label={t.backup.export}
        disabled={working !== null}
        onPress={exportEverything}
      />
      <ActionRow
        icon="file-download"
        label={t.backup.import}
        disabled={working !== null}
        onPress={pickBackup}
      />
    </Group>
  );
}
