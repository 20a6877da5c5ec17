import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { TextAction } from "@/components/base/TextAction";
import { Page } from "@/components/shell/Page";
import { StorageMark } from "@/components/shell/StorageMark";
import { AmountBar } from "@/components/taxTotals/AmountBar";
import { AmountKeypad } from "@/components/taxTotals/AmountKeypad";
import { CorrectionBar } from "@/components/taxTotals/CorrectionBar";
import { clearReceipt } from "@/components/taxTotals/lineActions";
import { Receipt } from "@/components/taxTotals/Receipt";
import { useText } from "@/locales/TextProvider";
import { refreshTaxLines, useTaxLines } from "@/state/taxLines";
import { leaveTaxTotals } from "@/state/taxTotals";

import { open } from "./routes";

export function TaxTotalsScreen(): ReactElement {
  const t = useText();
  const lines = useTaxLines((state) => state.lines);
  const count = lines?.length ?? 0;
  useEffect(() => {
    void refreshTaxLines();
    return leaveTaxTotals;
  }, []);
  const clear = <TextAction label={t.taxTotals.clearAll} onPress={() => clearReceipt(count, t)} />;
  return (
    <Page hasKeypad title={t.screens.TaxTotals} action={count > 0 && clear}>
      <View className="flex-1 overflow-hidden">
        {lines && <Receipt lines={lines} onSent={() => open("Calculator")} />}
      </View>
      <View className="items-end px-2">
        <StorageMark width={160} />
      </View>
      <CorrectionBar />
      <AmountBar />
      <AmountKeypad />
    </Page>
  );
}
