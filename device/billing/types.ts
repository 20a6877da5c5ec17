export type StoreTrouble = "offline" | "no-store" | "no-answer" | "failed";

export type PurchaseOutcome =
  { status: "purchased"; token: string } | "cancelled" | "pending" | StoreTrouble;

export type RestoreOutcome =
  { purchased: boolean; token: string | null } | "cancelled" | "pending" | StoreTrouble;

/**
 * The one-time unlock, sold through the store's own billing. No method rejects, and only an open
 * payment sheet is waited for without a limit.
 */
export interface Billing {
  /** False when offline. */
  isAvailable(): Promise<boolean>;
  /** As the store writes it for this account, such as "¥1,200". Null when it does not say. */
  price(): Promise<string | null>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /**
   * Reports a purchase that the store confirms outside purchase(): a pending payment that cleared,
   * or one found on launch or resume. Returns the unsubscribe function. Never prompts for sign-in.
   */
  watch(onPurchased: (token: string) => void): () => void;
}
