import type { StoreReply } from "./nativeStore";
import type { StoreTrouble } from "./types";

export type StoreStatus = "ok" | "already-owned" | "cancelled" | "pending" | StoreTrouble;

/** The values of Google Play's BillingClient.BillingResponseCode that the app tells apart. */
const PLAY = {
  FEATURE_NOT_SUPPORTED: -2,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

const STATUSES = new Map<StoreReply["code"], StoreStatus>([
  [PLAY.OK, "ok"],
  [PLAY.USER_CANCELED, "cancelled"],
  [PLAY.ITEM_ALREADY_OWNED, "already-owned"],
  [PLAY.NETWORK_ERROR, "offline"],
  [PLAY.SERVICE_UNAVAILABLE, "offline"],
  [PLAY.FEATURE_NOT_SUPPORTED, "no-store"],

  ["success", "ok"],
  ["userCancelled", "cancelled"],
  ["pending", "pending"],
  ["networkError", "offline"],
  ["paymentsNotAllowed", "no-store"],
  ["notAvailableInStorefront", "no-store"],
]);

export function statusOf(code: StoreReply["code"]): StoreStatus {
  return STATUSES.get(code) ?? "failed";
}

/**
 * BILLING_UNAVAILABLE means a missing, blocked or signed-out Play Store only while connecting.
 * From the payment sheet the same code means a declined payment.
 */
export function connectionStatusOf(code: StoreReply["code"]): StoreStatus {
  return code === PLAY.BILLING_UNAVAILABLE ? "no-store" : statusOf(code);
}
