import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Group } from "@/components/base/Group";
import { ControlRow } from "@/components/base/Rows";
import { PurchaseButtons } from "@/components/purchase/PurchaseButtons";
import { useText } from "@/locales/TextProvider";
import { useAccess } from "@/state/access";
import { refreshPrice } from "@/state/purchase";

function askPrice(): void {
  void refreshPrice();
}

export function PurchaseGroup(): ReactElement {
  const t = useText();
  const access = useAccess((state) => state.access);
  useFocusEffect(askPrice);
  const owned = access.kind === "purchased";
  const status =
    access.kind === "trial"
      ? t.purchase.daysLeft(access.daysLeft)
      : t.purchase[owned ? "owned" : "expired"];
  return (
    <Group title={t.purchase.section} caption={owned ? undefined : t.purchase.afterTrial}>
      <ControlRow label={status}>
        <PurchaseButtons />
      </ControlRow>
    </Group>
  );
}
