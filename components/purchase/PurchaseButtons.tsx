import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { useText } from "@/locales/TextProvider";
import { useOwned } from "@/state/access";
import { purchase, type PurchaseMessage, restore, usePurchase } from "@/state/purchase";

const FAILURES: readonly PurchaseMessage[] = ["failed", "offline", "no-store", "no-answer"];

/** Purchase and Restore while there is something to buy, and what the store answered. */
export function PurchaseButtons(): ReactElement | null {
  const t = useText();
  const busy = usePurchase((state) => state.busy);
  const message = usePurchase((state) => state.message);
  const price = usePurchase((state) => state.price);
  const owned = useOwned();
  if (owned && !message) return null;
  const label = price === null ? t.purchase.purchase : t.purchase.purchaseFor(price);
  return (
    <View className="gap-2">
      {busy && !owned && <Notice text={t.purchase.contacting} />}
      {message && (
        <Notice text={t.purchase.messages[message]} danger={FAILURES.includes(message)} />
      )}
      {!owned && (
        <View className="flex-row flex-wrap gap-2">
          <Button grow label={label} disabled={busy} onPress={purchase} />
          <Button grow look="soft" label={t.purchase.restore} disabled={busy} onPress={restore} />
        </View>
      )}
    </View>
  );
}
