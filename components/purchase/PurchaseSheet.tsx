import { type ReactElement, useEffect } from "react";
import { Text, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Caption } from "@/components/base/Caption";
import { Icon } from "@/components/base/Icon";
import { dismissOverlay } from "@/components/base/Overlay";
import { Sheet } from "@/components/base/Sheet";
import { useText } from "@/locales/TextProvider";
import { useOwned } from "@/state/access";
import { refreshPrice } from "@/state/purchase";
import { refreshTaxLines, useTaxLines } from "@/state/taxLines";

import { PurchaseButtons } from "./PurchaseButtons";

/** Lines entered during the trial can still be looked at. */
function ViewLinesButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const t = useText();
  const hasLines = useTaxLines(({ lines }) => Boolean(lines?.length));
  useEffect(() => void refreshTaxLines(), []);
  return hasLines ? <Button look="plain" label={t.purchase.viewLines} onPress={onPress} /> : null;
}

function Offer(): ReactElement {
  const t = useText();
  useEffect(() => void refreshPrice(), []);
  return (
    <>
      <View className="gap-2 px-1">
        <Text className="text-sm font-bold text-ink">{t.purchase.expired}</Text>
        <Text className="text-sm text-ink">{t.purchase.once}</Text>
        {t.purchase.features.map((feature) => (
          <View key={feature} className="flex-row gap-2">
            <Icon name="check" color="accent" size={20} />
            <Text className="flex-1 text-sm font-medium text-ink">{feature}</Text>
          </View>
        ))}
      </View>
      <Caption>{t.purchase.staysFree}</Caption>
    </>
  );
}

/** Opens only after the trial, when a locked feature is asked for. */
export function PurchaseSheet({ onViewLines }: { onViewLines?: () => void }): ReactElement {
  const t = useText();
  const owned = useOwned();
  return (
    <Sheet title={owned ? t.purchase.owned : t.purchase.title}>
      {!owned && <Offer />}
      <PurchaseButtons />
      {!owned && onViewLines && <ViewLinesButton onPress={onViewLines} />}
      <Button look="plain" label={t.common.close} onPress={dismissOverlay} />
    </Sheet>
  );
}
