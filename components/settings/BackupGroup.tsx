import type { ReactElement } from "react";
import { View } from "react-native";

import { ask } from "@/components/base/ask";
import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { ProgressBar } from "@/components/base/ProgressBar";
import { ActionRow } from "@/components/base/Rows";
import type { ImportMode } from "@/data/backup/import";
import { useText } from "@/locales/TextProvider";
import type { UserData } from "@/rules/merge";
import { formatNumber } from "@/rules/number/format";
import { exportEverything, importFromFile, useBackup } from "@/state/backup";

import { backupMessage } from "./backupMessage";

export function BackupGroup(): ReactElement {
  const t = useText();
  const { busy, working, outcome } = useBackup();
  const chooseMode = ({
    persons,
    entries,
    history,
    taxLines,
  }: UserData): Promise<ImportMode | null> =>
    ask<ImportMode>({
      title: t.backup.chooseTitle,
      lines: [
        t.backup.contents(
          formatNumber(persons.length),
          formatNumber(entries.length),
          formatNumber(history.length),
        ),
        t.backup.chooseHint,
        ...(taxLines.length > 0 ? [t.backup.addsLines(formatNumber(taxLines.length))] : []),
      ],
      choices: [
        { value: "merge", label: t.backup.modes.merge, look: "primary" },
        { value: "replace", label: t.backup.modes.replace, look: "danger" },
      ],
    });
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
        disabled={busy}
        onPress={exportEverything}
      />
      <ActionRow
        icon="file-download"
        label={t.backup.import}
        disabled={busy}
        onPress={() => importFromFile(chooseMode)}
      />
    </Group>
  );
}
