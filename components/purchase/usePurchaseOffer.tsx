import { useEffect } from "react";

import { dismissOverlay, showOverlay } from "@/components/base/Overlay";
import { useAccess } from "@/state/access";
import { forgetPurchaseMessage } from "@/state/purchase";

import { PurchaseSheet } from "./PurchaseSheet";

/** Opens the purchase sheet whenever a locked feature is asked for. */
export function usePurchaseOffer(openTaxTotals: () => void): void {
  useEffect(() => {
    const viewLines = (): void => {
      dismissOverlay();
      openTaxTotals();
    };
    return useAccess.subscribe(({ refused }, before) => {
      if (refused === before.refused) return;
      forgetPurchaseMessage();
      showOverlay(
        <PurchaseSheet onViewLines={refused?.feature === "TaxTotals" ? viewLines : undefined} />,
      );
    });
  }, [openTaxTotals]);
}
