import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { useText } from "@/locales/TextProvider";
import { useAccess } from "@/state/access";
import { purchase, type PurchaseMessage, restore, usePurchase } from "@/state/purchase";

const FAILURES: readonly PurchaseMessage[] = ["failed", "offline", "no-store"];

/** Purchase and Restore while there is something to buy, and what the store answered. */
export function PurchaseButtons(): ReactElement {
  const t = useText();
  const { busy, message } = usePurchase();
  const owned = useAccess(({ access }) => access.kind === "purchased");
  return (
    <View className="gap-2">
      {busy && <Notice text={t.purchase.contacting} />}
      {message && (
        <Notice text={t.purchase.messages[message]} danger={FAILURES.includes(message)} />
      )}
      {!owned && (
        <View className="flex-row flex-wrap gap-2">
          <Button grow label={t.purchase.purchase} disabled={busy} onPress={purchase} />
          <Button grow look="soft" label={t.purchase.restore} disabled={busy} onPress={restore} />
        </View>
      )}
    </View>
  );
}
