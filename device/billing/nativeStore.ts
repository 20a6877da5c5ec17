/** What modules/store-billing exposes. It reports the store's answers and decides nothing. */
export interface NativeStore {
  /** Google Play only: binds to the Play Store. Every other call needs it first. */
  connect?(): Promise<StoreReply>;
  /** App Store only: downloads the account's purchases again. Prompts for sign-in. */
  sync?(): Promise<StoreReply>;
  /** Looks the product up, answers with its price, and keeps it for `purchase`. */
  findProduct(productId: string): Promise<StoreReply>;
  /** Shows the store's payment sheet for the product found last, and resolves when it closes. */
  purchase(): Promise<StoreReply>;
  /** What the store's records on this device say the account holds. Never prompts. */
  owned(): Promise<StoreReply>;
  /** Finishes (App Store) or acknowledges (Google Play) a transaction. */
  finish(token: string): Promise<StoreReply>;
  /** Transactions that arrive while no payment sheet is open. */
  addListener(event: "onTransactions", listener: (reply: StoreReply) => void): Subscription;
}

export interface StoreReply {
  /** Google Play's BillingResponseCode, or the name of a StoreKit result or error. */
  code: number | string;
  transactions: StoreTransaction[];
  /** From `findProduct` only: the localised price. */
  price?: string;
}

export interface StoreTransaction {
  productIds: string[];
  /** Google Play's purchase token, or the App Store's transaction id. */
  token: string;
  state: "purchased" | "pending" | "revoked" | "unverified";
  /** Always false from the App Store, where finishing twice does nothing. */
  finished: boolean;
}

export interface Subscription {
  remove(): void;
}
