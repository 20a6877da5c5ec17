import { create } from "zustand";

import { billing } from "@/device/billing";
import type { StoreTrouble } from "@/device/billing/types";

import { changeSettings, useSettings } from "./settings";

export type PurchaseMessage =
  StoreTrouble | "purchased" | "restored" | "cancelled" | "pending" | "nothing-to-restore";

interface PurchaseState {
  busy: boolean;
  message: PurchaseMessage | null;
  /** The store's own wording of the price, while the store gives one. */
  price: string | null;
}

export const usePurchase = create<PurchaseState>(() => ({
  busy: false,
  message: null,
  price: null,
}));

/** Whether a payment was begun since the app started. Any other purchase found is a restore. */
let paymentBegun = false;
let priceRequests = 0;

/** Call it wherever the purchase is offered. Of overlapping calls the last one counts. */
export async function refreshPrice(): Promise<void> {
  if (useSettings.getState().purchased) return;
  const request = ++priceRequests;
  const price = (await billing.isAvailable()) ? await billing.price() : null;
  if (request === priceRequests) usePurchase.setState({ price });
}

async function unlock(token: string | null): Promise<void> {
  await changeSettings({ purchased: true, purchaseToken: token });
}

async function askStore(request: () => Promise<PurchaseMessage>): Promise<void> {
  if (usePurchase.getState().busy) return;
  usePurchase.setState({ busy: true, message: null });
  const message = (await billing.isAvailable()) ? await request() : "offline";
  // The store can confirm a purchase through `watchStore` while a request of ours goes wrong.
  usePurchase.setState((state) => ({ busy: false, message: state.message ?? message }));
}

export function purchase(): Promise<void> {
  return askStore(async () => {
    paymentBegun = true;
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

/** Unlocks when the store reports a purchase: after a reinstall, or once a pending payment clears. */
export function watchStore(): () => void {
  return billing.watch(async (token) => {
    if (useSettings.getState().purchased) return;
    await unlock(token);
    usePurchase.setState({ message: paymentBegun ? "purchased" : "restored" });
  });
}
