import { create } from "zustand";

import { billing } from "@/device/billing";
import type { StoreTrouble } from "@/device/billing/types";

import { changeSettings, useSettings } from "./settings";

export type PurchaseMessage =
  StoreTrouble | "purchased" | "restored" | "cancelled" | "pending" | "nothing-to-restore";

interface PurchaseState {
  busy: boolean;
  message: PurchaseMessage | null;
}

export const usePurchase = create<PurchaseState>(() => ({ busy: false, message: null }));

async function unlock(token: string | null): Promise<void> {
  await changeSettings({ purchased: true, purchaseToken: token });
}

async function askStore(request: () => Promise<PurchaseMessage>): Promise<void> {
  if (usePurchase.getState().busy) return;
  usePurchase.setState({ busy: true, message: null });
  const message = (await billing.isAvailable()) ? await request() : "offline";
  usePurchase.setState({ busy: false, message });
}

export function purchase(): Promise<void> {
  return askStore(async () => {
    const outcome = await billing.purchase();
    if (typeof outcome === "string") return outcome;
    await unlock(outcome.token);
    return "purchased";
  });
}

/** Never locks and never clears anything, whatever the store answers. */
export function restore(): Promise<void> {
  return askStore(async () => {
    const outcome = await billing.restore();
    if (typeof outcome === "string") return outcome;
    if (!outcome.purchased) return "nothing-to-restore";
    await unlock(outcome.token);
    return "restored";
  });
}

export function forgetPurchaseMessage(): void {
  usePurchase.setState({ message: null });
}

/** Unlocks when the store confirms a purchase later, such as one paid at a convenience store. */
export function watchStore(): () => void {
  return billing.watch(async (token) => {
    if (useSettings.getState().purchased) return;
    await unlock(token);
    usePurchase.setState({ message: "purchased" });
  });
}
