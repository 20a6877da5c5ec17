import type { ReactElement } from "react";

import { Group } from "@/components/base/Group";
import { ControlRow } from "@/components/base/Rows";
import { PurchaseButtons } from "@/components/purchase/PurchaseButtons";
import { useWhileFocused } from "@/components/shell/useWhileFocused";
import { useText } from "@/locales/TextProvider";
import { useAccess } from "@/state/access";
import { refreshPrice } from "@/state/purchase";
import { useSettingsGuessed } from "@/state/settings";

function askPrice(): void {
  void refreshPrice();
}

export function PurchaseGroup(): ReactElement {
  const t = useText();
  const access = useAccess((state) => state.access);
  const isGuessed = useSettingsGuessed((guessed) => guessed);
  useWhileFocused(askPrice);
  const owned = access.kind === "purchased";
  const status =
    access.kind === "trial"
      ? t.purchase.daysLeft(access.daysLeft)
      : t.purchase[owned ? "owned" : "expired"];
  return (
    <Group title={t.purchase.section} caption={owned ? undefined : t.purchase.afterTrial}>
      <ControlRow
        label={isGuessed && !owned ? t.storage.unreadable(t.storage.collections.settings) : status}
      >
        <PurchaseButtons />
      </ControlRow>
    </Group>
  );
}
