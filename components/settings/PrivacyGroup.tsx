import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Group } from "@/components/base/Group";
import { dismissOverlay, showOverlay } from "@/components/base/Overlay";
import { ActionRow } from "@/components/base/Rows";
import { Sheet } from "@/components/base/Sheet";
import { useText } from "@/locales/TextProvider";

function PrivacySheet(): ReactElement {
  const t = useText();
  return (
    <Sheet title={t.privacy.title}>
      {t.privacy.policy.map(({ heading, text }) => (
        <View key={heading} className="gap-1 px-1">
          <Text role="heading" className="text-sm font-bold text-ink">
            {heading}
          </Text>
          <Text className="text-sm text-ink">{text}</Text>
        </View>
      ))}
      <Button look="plain" label={t.common.close} onPress={dismissOverlay} />
    </Sheet>
  );
}

export function PrivacyGroup(): ReactElement {
  const t = useText();
  return (
    <Group>
      <ActionRow
        icon="privacy-tip"
        label={t.privacy.title}
        onPress={() => showOverlay(<PrivacySheet />)}
      />
    </Group>
  );
}
