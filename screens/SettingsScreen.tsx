import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { SCROLL_CONTENT } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { ActionRow } from "@/components/base/Rows";
import { BackupGroup } from "@/components/settings/BackupGroup";
import { PrivacyGroup } from "@/components/settings/PrivacyGroup";
import { PurchaseGroup } from "@/components/settings/PurchaseGroup";
import { TaxGroup } from "@/components/settings/TaxGroup";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";

import { navigator } from "./routes";

export function SettingsScreen(): ReactElement {
  const t = useText();
  return (
    <Page isTab title={t.screens.Settings}>
      <ScrollView contentContainerStyle={SCROLL_CONTENT}>
        <TaxGroup />
        <Group title={t.screens.WorkRecords}>
          <ActionRow
            icon="calendar-month"
            label={t.holidays.title}
            onPress={() => navigator.navigate("Holidays")}
          />
        </Group>
        <BackupGroup />
        <PurchaseGroup />
        <PrivacyGroup />
      </ScrollView>
    </Page>
  );
}
