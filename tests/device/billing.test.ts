import { createBilling, PRODUCT_ID, type BillingDevice } from "@/device/billing/createBilling";
import type { NativeStore, StoreReply, StoreTransaction } from "@/device/billing/nativeStore";

const TOKEN = "token-1";
const PURCHASED = { status: "purchased", token: TOKEN };
const RESTORED = { purchased: true, token: TOKEN };
const NOTHING = { purchased: false, token: null };

/** Google Play's documented response codes, kept apart from the app's own table. */
const PLAY = {
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

type Platform = "Google Play" | "App Store";

function reply(code: StoreReply["code"], ...changes: Partial<StoreTransaction>[]): StoreReply {
  const paid: StoreTransaction = {
    productIds: [PRODUCT_ID],
    token: TOKEN,
    state: "purchased",
    finished: false,
  };
  return { code, transactions: changes.map((change) => ({ ...paid, ...change })) };
}

function listeners<Args extends unknown[]>() {
  const all = new Set<(...args: Args) => void>();
  return {
    all,
    add: (listener: (...args: Args) => void) => {
      all.add(listener);
      return { remove: () => void all.delete(listener) };
    },
    emit: async (...args: Args) => {
      all.forEach((listener) => listener(...args));
      await settle();
    },
  };
}

function setUp(platform: Platform) {
  const ok = platform === "Google Play" ? PLAY.OK : "success";
  const call = () => jest.fn<Promise<StoreReply>, unknown[]>().mockResolvedValue(reply(ok));
  const native = {
    connect: call(),
    sync: call(),
    findProduct: call(),
    purchase: call(),
    owned: call(),
    finish: call(),
  };
  const updates = listeners<[StoreReply]>();
  const resumes = listeners<[]>();
  const { connect, sync, ...shared } = native;
  const store: NativeStore = {
    ...shared,
    ...(platform === "Google Play" ? { connect } : { sync }),
    addListener: (_event, listener) => updates.add(listener),
  };
  const billing = createBilling({ store, isOnline: async () => true, onResume: resumes.add });
  return { billing, native, ok, updates, resumes, onPurchased: jest.fn() };
}

const NEVER = new Promise<never>(() => {});
const after = (ms, value) => new Promise<StoreReply>((resolve) => setTimeout(resolve, ms, value));
const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe("without a store", () => {
  const storeless = (isOnline: BillingDevice["isOnline"], onResume = jest.fn()) =>
    createBilling({ store: null, isOnline, onResume });

  test.each([true, false])("availability follows the connection: %s", async (online) => {
    expect(await storeless(async () => online).isAvailable()).toBe(online);
  });

  test("an unreadable connection does not block the purchase", async () => {
    expect(await storeless(() => Promise.reject(new Error("unreadable"))).isAvailable()).toBe(true);
  });

  test("a connection check that hangs does not block the purchase", async () => {
    const available = storeless(() => NEVER).isAvailable();
    await jest.runAllTimersAsync();
    expect(await available).toBe(true);
  });

  test("there is no price", async () => {
    expect(await storeless(async () => true).price()).toBeNull();
  });

  test("purchase and restore say so, and watch listens to nothing", async () => {
    const onResume = jest.fn();
    const billing = storeless(async () => true, onResume);
    billing.watch(jest.fn())();
    expect([await billing.purchase(), await billing.restore()]).toEqual(["no-store", "no-store"]);
    expect(onResume).not.toHaveBeenCalled();
  });
});

describe.each<Platform>(["Google Play", "App Store"])("%s", (platform) => {
  test("a paid purchase is granted and finished", async () => {
    const { billing, native, ok } = setUp(platform);
    native.purchase.mockResolvedValue(reply(ok, {}));
    expect(await billing.purchase()).toEqual(PURCHASED);
    await settle();
    expect(native.findProduct.mock.calls).toEqual([[PRODUCT_ID]]);
    expect(native.finish.mock.calls).toEqual([[TOKEN]]);
  });

  test("the price is the store's own text, and null when the store fails or hangs", async () => {
    const { billing, native, ok } = setUp(platform);
    native.findProduct
      .mockResolvedValueOnce({ ...reply(ok), price: "1.234,50 €" })
      .mockRejectedValueOnce(new Error("native"))
      .mockReturnValueOnce(NEVER);
    const prices = Promise.all([billing.price(), billing.price(), billing.price()]);
    await jest.runAllTimersAsync();
    expect(await prices).toEqual(["1.234,50 €", null, null]);
  });

  test("a look-up that answers after its limit opens no payment sheet", async () => {
    const { billing, native, ok } = setUp(platform);
    native.findProduct.mockReturnValue(after(15_001, reply(ok)));
    const outcome = billing.purchase();
    await jest.runAllTimersAsync();
    expect(await outcome).toBe("no-answer");
    expect(native.purchase).not.toHaveBeenCalled();
  });

  test("a payment has no time limit", async () => {
    const { billing, native, ok } = setUp(platform);
    native.purchase.mockReturnValue(after(86_400_000, reply(ok, {})));
    const outcome = billing.purchase();
    await jest.runAllTimersAsync();
    expect(await outcome).toEqual(PURCHASED);
  });

  test("an acknowledgement that hangs is tried again", async () => {
    const { billing, native, ok } = setUp(platform);
    native.purchase.mockResolvedValue(reply(ok, {}));
    native.finish.mockReturnValueOnce(NEVER);
    expect(await billing.purchase()).toEqual(PURCHASED);
    await jest.runAllTimersAsync();
    expect(native.finish).toHaveBeenCalledTimes(2);
  });

  test.each<[string, Partial<StoreTransaction>, string]>([
    ["a pending payment", { state: "pending" }, "pending"],
    ["an unverified transaction", { state: "unverified" }, "failed"],
    ["another product", { productIds: ["other"] }, "failed"],
  ])("%s is neither granted nor finished", async (_name, change, outcome) => {
    const { billing, native, ok, onPurchased } = setUp(platform);
    native.purchase.mockResolvedValue(reply(ok, change));
    native.owned.mockResolvedValue(reply(ok, change));
    billing.watch(onPurchased);
    expect(await billing.purchase()).toBe(outcome);
    await settle();
    expect(onPurchased).not.toHaveBeenCalled();
    expect(native.finish).not.toHaveBeenCalled();
  });

  test("a second tap joins the open sheet, and a later one opens a new sheet", async () => {
    const { billing, native, ok } = setUp(platform);
    native.purchase.mockResolvedValue(reply(ok, { state: "pending" }));
    expect(await Promise.all([billing.purchase(), billing.purchase()])).toEqual([
      "pending",
      "pending",
    ]);
    expect(native.purchase).toHaveBeenCalledTimes(1);
    await billing.purchase();
    expect(native.purchase).toHaveBeenCalledTimes(2);
  });

  test("a native error is a failure, not a rejection", async () => {
    const { billing, native, onPurchased } = setUp(platform);
    for (const call of [native.purchase, native.owned]) call.mockRejectedValue(new Error("native"));
    billing.watch(onPurchased);
    expect([await billing.purchase(), await billing.restore()]).toEqual(["failed", "failed"]);
    expect(onPurchased).not.toHaveBeenCalled();
  });

  test.each<[string, Partial<StoreTransaction>[], unknown]>([
    ["a purchase", [{}], RESTORED],
    ["a purchase behind a pending one", [{ state: "pending", token: "other" }, {}], RESTORED],
    ["nothing", [], NOTHING],
    ["only another product", [{ productIds: ["other"] }], NOTHING],
    ["a refunded purchase", [{ state: "revoked" }], NOTHING],
    ["a pending payment", [{ state: "pending" }], "pending"],
    ["an unverified transaction", [{ state: "unverified" }], "failed"],
  ])("restore finds %s", async (_name, held, outcome) => {
    const { billing, native, ok } = setUp(platform);
    native.owned.mockResolvedValue(reply(ok, ...held));
    expect(await billing.restore()).toEqual(outcome);
  });

  test("watch reports and finishes a purchase found on launch, once, without a prompt", async () => {
    const { billing, native, ok, resumes, updates, onPurchased } = setUp(platform);
    native.owned.mockResolvedValue(reply(ok, {}));
    billing.watch(onPurchased);
    await settle();
    expect(onPurchased.mock.calls).toEqual([[TOKEN]]);
    await resumes.emit();
    await updates.emit(reply(ok, {}));
    expect(onPurchased).toHaveBeenCalledTimes(1);
    expect(native.finish).toHaveBeenCalledTimes(1);
    expect(native.sync).not.toHaveBeenCalled();
  });

  test("watch reports a pending payment that clears while the app is open", async () => {
    const { billing, native, ok, updates, onPurchased } = setUp(platform);
    billing.watch(onPurchased);
    await updates.emit(reply(ok, { state: "pending" }));
    expect(onPurchased).not.toHaveBeenCalled();
    await updates.emit(reply(ok, {}));
    expect(onPurchased.mock.calls).toEqual([[TOKEN]]);
    expect(native.finish.mock.calls).toEqual([[TOKEN]]);
  });

  test("watch reports a payment that cleared in the background", async () => {
    const { billing, native, ok, resumes, onPurchased } = setUp(platform);
    billing.watch(onPurchased);
    await settle();
    native.owned.mockResolvedValue(reply(ok, {}));
    await resumes.emit();
    expect(onPurchased.mock.calls).toEqual([[TOKEN]]);
  });

  test.each(["purchase", "restore"] as const)("watch does not repeat %s()", async (method) => {
    const { billing, native, ok, resumes, onPurchased } = setUp(platform);
    billing.watch(onPurchased);
    await settle();
    for (const call of [native.purchase, native.owned]) call.mockResolvedValue(reply(ok, {}));
    expect(await billing[method]()).toMatchObject({ token: TOKEN });
    await resumes.emit();
    expect(onPurchased).not.toHaveBeenCalled();
  });

  test("a stopped watch hears nothing, and leaves the purchase to the next one", async () => {
    const { billing, native, ok, resumes, updates, onPurchased } = setUp(platform);
    native.owned.mockResolvedValue(reply(ok, {}));
    billing.watch(onPurchased)();
    await settle();
    expect(onPurchased).not.toHaveBeenCalled();
    expect([resumes.all.size, updates.all.size]).toEqual([0, 0]);
    billing.watch(onPurchased);
    await settle();
    expect(onPurchased.mock.calls).toEqual([[TOKEN]]);
  });
});

test.each<[Platform, StoreReply["code"], string]>([
  ["Google Play", PLAY.USER_CANCELED, "cancelled"],
  ["Google Play", PLAY.NETWORK_ERROR, "offline"],
  ["Google Play", PLAY.SERVICE_UNAVAILABLE, "offline"],
  ["Google Play", PLAY.FEATURE_NOT_SUPPORTED, "no-store"],
  ["Google Play", PLAY.BILLING_UNAVAILABLE, "failed"],
  ["Google Play", PLAY.SERVICE_DISCONNECTED, "failed"],
  ["Google Play", PLAY.ITEM_UNAVAILABLE, "failed"],
  ["Google Play", PLAY.DEVELOPER_ERROR, "failed"],
  ["Google Play", PLAY.ERROR, "failed"],
  ["App Store", "userCancelled", "cancelled"],
  ["App Store", "pending", "pending"],
  ["App Store", "networkError", "offline"],
  ["App Store", "paymentsNotAllowed", "no-store"],
  ["App Store", "notAvailableInStorefront", "no-store"],
  ["App Store", "productNotFound", "failed"],
  ["App Store", "unknown", "failed"],
])("%s's payment sheet answers %s: %s", async (platform, code, outcome) => {
  const { billing, native } = setUp(platform);
  native.purchase.mockResolvedValue(reply(code));
  expect(await billing.purchase()).toBe(outcome);
});

describe("Google Play only", () => {
  test("a phone without a usable Play Store has no store", async () => {
    const { billing, native } = setUp("Google Play");
    native.connect.mockResolvedValue(reply(PLAY.BILLING_UNAVAILABLE));
    expect([await billing.purchase(), await billing.restore()]).toEqual(["no-store", "no-store"]);
    expect(native.purchase).not.toHaveBeenCalled();
  });

  test.each<[string, StoreReply, unknown]>([
    ["the purchase", reply(PLAY.OK, {}), PURCHASED],
    ["a pending payment", reply(PLAY.OK, { state: "pending" }), "pending"],
    ["nothing", reply(PLAY.OK), "failed"],
    ["no network", reply(PLAY.NETWORK_ERROR), "offline"],
  ])("already owned leads to a query, which finds %s", async (_name, owned, outcome) => {
    const { billing, native } = setUp("Google Play");
    native.purchase.mockResolvedValue(reply(PLAY.ITEM_ALREADY_OWNED));
    native.owned.mockResolvedValue(owned);
    expect(await billing.purchase()).toEqual(outcome);
  });

  test("an acknowledged purchase is not acknowledged again", async () => {
    const { billing, native } = setUp("Google Play");
    native.owned.mockResolvedValue(reply(PLAY.OK, { finished: true }));
    expect(await billing.restore()).toEqual(RESTORED);
    await settle();
    expect(native.finish).not.toHaveBeenCalled();
  });

  test("a failed acknowledgement does not hold up the unlock, and is retried until it works", async () => {
    const { billing, native } = setUp("Google Play");
    native.purchase.mockResolvedValue(reply(PLAY.OK, {}));
    native.finish
      .mockResolvedValueOnce(reply(PLAY.NETWORK_ERROR))
      .mockRejectedValueOnce(new Error("native"));
    expect(await billing.purchase()).toEqual(PURCHASED);
    await jest.runAllTimersAsync();
    expect(native.finish).toHaveBeenCalledTimes(3);
  });

  test("when the retries run out, the next resume starts over", async () => {
    const { billing, native, resumes, onPurchased } = setUp("Google Play");
    native.owned.mockResolvedValue(reply(PLAY.OK, {}));
    native.finish.mockResolvedValue(reply(PLAY.ERROR));
    billing.watch(onPurchased);
    await jest.runAllTimersAsync();
    expect(native.finish).toHaveBeenCalledTimes(4);
    await resumes.emit();
    expect(native.finish).toHaveBeenCalledTimes(5);
  });
});

describe("App Store only", () => {
  test("restore asks for no sign-in when the device knows the purchase", async () => {
    const { billing, native, ok } = setUp("App Store");
    native.owned.mockResolvedValue(reply(ok, {}));
    expect(await billing.restore()).toEqual(RESTORED);
    expect(native.sync).not.toHaveBeenCalled();
  });

  test("restore finds a purchase that only a sync brings", async () => {
    const { billing, native, ok } = setUp("App Store");
    native.sync.mockImplementation(async () => {
      native.owned.mockResolvedValue(reply(ok, {}));
      return reply(ok);
    });
    expect(await billing.restore()).toEqual(RESTORED);
  });

  test.each([
    ["userCancelled", "cancelled"],
    ["networkError", "offline"],
    ["unknown", "failed"],
  ])("a sync that answers %s is %s, not nothing to restore", async (code, outcome) => {
    const { billing, native } = setUp("App Store");
    native.sync.mockResolvedValue(reply(code));
    expect(await billing.restore()).toBe(outcome);
  });

  test.each([
    [119_000, NOTHING],
    [121_000, "no-answer"],
  ])("a sign-in has two minutes: after %d ms, restore gives %j", async (ms, outcome) => {
    const { billing, native, ok } = setUp("App Store");
    native.sync.mockReturnValue(after(ms, reply(ok)));
    const restored = billing.restore();
    await jest.runAllTimersAsync();
    expect(await restored).toEqual(outcome);
  });

  test("a refund is finished and not granted", async () => {
    const { billing, native, ok, updates, onPurchased } = setUp("App Store");
    billing.watch(onPurchased);
    await updates.emit(reply(ok, { state: "revoked" }));
    expect(native.finish.mock.calls).toEqual([[TOKEN]]);
    expect(onPurchased).not.toHaveBeenCalled();
  });
});
