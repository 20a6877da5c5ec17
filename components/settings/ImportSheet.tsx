import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { dismissOverlay } from "@/components/base/Overlay";
import { Sheet } from "@/components/base/Sheet";
import type { ImportMode } from "@/data/backup/import";
import type { ImportPreview } from "@/data/backup/preview";
import { useText } from "@/locales/TextProvider";
import { importPreviewed } from "@/state/backup";

import { importWords } from "./importWords";

function Line({ children }: { children: string }): ReactElement {
  return <Text className="px-1 text-sm text-ink">{children}</Text>;
}

/** What a checked file holds, and what Merge and Replace would each do with it. */
export function ImportSheet({ preview }: { preview: ImportPreview }): ReactElement {
  const t = useText();
  const [confirming, setConfirming] = useState(false);
  const words = importWords(preview, t);
  const choose = (mode: ImportMode): void => {
    dismissOverlay();
    void importPreviewed(preview, mode);
  };
  // What an incomplete file would remove is likely to be the only copy.
  const asksAgain = words.lacks !== null && words.losses.length > 0 && !confirming;
  return (
    <Sheet title={confirming ? t.backup.confirmTitle : t.backup.chooseTitle}>
      <View className="gap-1 rounded-xl bg-page p-3">
        <Text className="px-1 text-base font-semibold text-ink">{words.date}</Text>
        <Line>{words.contents}</Line>
      </View>
      {words.lacks !== null && <Notice danger text={words.lacks} />}
      {!confirming && <Line>{t.backup.mergeHint}</Line>}
      {!confirming && <Button label={t.backup.modes.merge} onPress={() => choose("merge")} />}
      <View className="gap-1">
        {!confirming && <Line>{t.backup.replaceHint}</Line>}
        {words.losses.length === 0 && <Line>{t.backup.removesNothing}</Line>}
        {words.losses.map((loss) => (
          <Text key={loss} className="px-1 text-sm font-semibold text-danger">
            {loss}
          </Text>
        ))}
      </View>
      <Button
        look="danger"
        label={confirming ? t.backup.replaceAnyway : t.backup.modes.replace}
        onPress={() => (asksAgain ? setConfirming(true) : choose("replace"))}
      />
      <Button look="plain" label={t.common.cancel} onPress={dismissOverlay} />
    </Sheet>
  );
}
