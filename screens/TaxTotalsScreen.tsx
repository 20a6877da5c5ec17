import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { confirm } from "@/components/base/ask";
import { TextAction } from "@/components/base/TextAction";
import { TouchSurface } from "@/components/keypad/TouchSurface";
import { Page } from "@/components/shell/Page";
import { AmountBar } from "@/components/taxTotals/AmountBar";
import { AmountKeypad } from "@/components/taxTotals/AmountKeypad";
import { Receipt } from "@/components/taxTotals/Receipt";
import { useText } from "@/locales/TextProvider";
import { allow } from "@/state/access";
import { refreshTaxLines, useTaxLines } from "@/state/taxLines";
import { clearLines } from "@/state/taxTotals";

export function TaxTotalsScreen(): ReactElement {
  const t = useText();
  const lines = useTaxLines((state) => state.lines);
  const count = lines?.length ?? 0;
  useEffect(() => void refreshTaxLines(), []);
  const clear = async (): Promise<void> => {
    const question = { title: t.taxTotals.clearTitle(count), action: t.taxTotals.clearAll };
    if (allow("TaxTotals") && (await confirm(question))) await clearLines();
  };
  return (
    <TouchSurface>
      <Page
        hasKeypad
        title={t.screens.TaxTotals}
        action={count > 0 && <TextAction label={t.taxTotals.clearAll} onPress={clear} />}
      >
        <View className="flex-1">{lines && <Receipt lines={lines} />}</View>
        <AmountBar />
        <AmountKeypad />
      </Page>
    </TouchSurface>
  );
}
