import type { NativeStore, StoreReply, StoreTransaction, Subscription } from "./nativeStore";
import { connectionStatusOf, statusOf, type StoreStatus } from "./storeCodes";
import type { Billing, PurchaseOutcome, RestoreOutcome } from "./types";
import { within } from "./within";

/** The one non-consumable product, under the same id in both stores. */
export const PRODUCT_ID = "full_unlock";

const QUERY_LIMIT_MS = 15_000;
/** A sync waits for the user to sign in. */
const SYNC_LIMIT_MS = 120_000;

/** After the last of these, the query on the next resume or launch starts over. */
const FINISH_RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

export interface BillingDevice {
  /** Null where the native module is absent: the web and Expo Go. */
  store: NativeStore | null;
  isOnline(): Promise<boolean>;
  onResume(listener: () => void): Subscription;
}

interface Answer {
  status: StoreStatus;
  transactions: StoreTransaction[];
  price?: string;
}

const NO_ANSWER: Answer = { status: "no-answer", transactions: [] };

/** "none": the store answered, and the account does not hold the product. */
type Holding = PurchaseOutcome | "none";

export function createBilling({ store, isOnline, onResume }: BillingDevice): Billing {
  // When the connection cannot be read, the store gets to say whether it is reachable.
  const isAvailable = (): Promise<boolean> =>
    within(QUERY_LIMIT_MS, isOnline(), true).catch(() => true);
  if (store) return { isAvailable, ...sellThrough(store, onResume) };
  return {
    isAvailable,
    price: async () => null,
    purchase: async () => "no-store",
    restore: async () => "no-store",
    watch: () => () => {},
  };
}

function sellThrough(
  store: NativeStore,
  onResume: BillingDevice["onResume"],
): Omit<Billing, "isAvailable"> {
  /** Tokens that are finished or being finished. */
  const finishing = new Set<string>();
  /** Tokens that the app has been given, which watch() does not report again. */
  const granted = new Set<string>();
  let openPurchase: Promise<PurchaseOutcome> | null = null;

  async function waitFor(call: () => Promise<StoreReply>): Promise<Answer> {
    try {
      const connection = store.connect ? connectionStatusOf((await store.connect()).code) : "ok";
      return connection === "ok" ? read(await call()) : { status: connection, transactions: [] };
    } catch {
      return { status: "failed", transactions: [] };
    }
  }

  function ask(call: () => Promise<StoreReply>, limitMs = QUERY_LIMIT_MS): Promise<Answer> {
    return within(limitMs, waitFor(call), NO_ANSWER);
  }

  /** Google Play refunds a purchase that stays unacknowledged for three days. */
  async function finish(token: string, attempt = 0): Promise<void> {
    if ((await ask(() => store.finish(token))).status === "ok") return;
    const delay = FINISH_RETRY_DELAYS_MS[attempt];
    if (delay === undefined) finishing.delete(token);
    else setTimeout(() => void finish(token, attempt + 1), delay);
  }

  /** Starts finishing what is settled, without making the unlock wait for it. */
  function accept(answer: Answer): Holding {
    for (const { token, state, finished } of answer.transactions) {
      if (finished || finishing.has(token)) continue;
      if (state !== "purchased" && state !== "revoked") continue;
      finishing.add(token);
      void finish(token);
    }
    return holdingOf(answer);
  }

  async function query(): Promise<Holding> {
    return accept(await ask(() => store.owned()));
  }

  function findProduct(): Promise<Answer> {
    return ask(() => store.findProduct(PRODUCT_ID));
  }

  /** The look-up has a time limit. The payment has none: the user may be in a bank app. */
  async function purchase(): Promise<PurchaseOutcome> {
    const found = await findProduct();
    const sold = accept(found.status === "ok" ? await waitFor(() => store.purchase()) : found);
    const holding = sold === "none" ? await query() : sold;
    if (holding === "none") return "failed";
    if (isPurchased(holding)) granted.add(holding.token);
    return holding;
  }

  /** The App Store's sign-in prompt appears only when the device's own records lack the purchase. */
  async function queryOrSync(): Promise<Holding> {
    const known = await query();
    const sync = store.sync?.bind(store);
    if (isPurchased(known) || known === "no-answer" || !sync) return known;
    const synced = accept(await ask(sync, SYNC_LIMIT_MS));
    return synced === "none" ? query() : synced;
  }

  async function restore(): Promise<RestoreOutcome> {
    const holding = await queryOrSync();
    if (holding === "none") return { purchased: false, token: null };
    if (!isPurchased(holding)) return holding;
    granted.add(holding.token);
    return { purchased: true, token: holding.token };
  }

  function watch(onPurchased: (token: string) => void): () => void {
    let watching = true;
    const report = (holding: Holding): void => {
      if (!watching || !isPurchased(holding) || granted.has(holding.token)) return;
      granted.add(holding.token);
      onPurchased(holding.token);
    };
    const check = (): void => void query().then(report);
    const subscriptions = [
      store.addListener("onTransactions", (reply) => report(accept(read(reply)))),
      onResume(check),
    ];
    check();
    return () => {
      watching = false;
      for (const subscription of subscriptions) subscription.remove();
    };
  }

  return {
    price: async () => (await findProduct()).price ?? null,
    // A second tap joins the payment sheet that is already open.
    purchase: () => (openPurchase ??= purchase().finally(() => (openPurchase = null))),
    restore,
    watch,
  };
}

function read({ code, transactions, price }: StoreReply): Answer {
  return {
    status: statusOf(code),
    price,
    transactions: transactions.filter(({ productIds }) => productIds.includes(PRODUCT_ID)),
  };
}

function holdingOf({ status, transactions }: Answer): Holding {
  // "Already owned" names no transaction, so only a query can tell what the account holds.
  if (status === "already-owned") return "none";
  if (status !== "ok") return status;
  const paid = transactions.find(({ state }) => state === "purchased");
  if (paid) return { status: "purchased", token: paid.token };
  if (transactions.some(({ state }) => state === "pending")) return "pending";
  return transactions.some(({ state }) => state === "unverified") ? "failed" : "none";
}

function isPurchased(holding: Holding): holding is Extract<Holding, object> {
  return typeof holding === "object";
}
