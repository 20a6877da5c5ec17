import { Platform } from "react-native";

import { createBilling, PRODUCT_ID } from "@/device/billing/createBilling";

const IS_PLAY = Platform.OS === "android";

/** What each store's native module answers with: Google Play's code, then the App Store's. */
const CODES = {
  ok: [0, "success"],
  cancelled: [1, "userCancelled"],
  refused: [3, "unknown"],
  unreachable: [12, "networkError"],
  unsupported: [-2, "paymentsNotAllowed"],
  "not-for-sale": [4, "productNotFound"],
};

function reply(outcome, state?) {
  const transaction = { productIds: [PRODUCT_ID], token: "receipt", state, finished: false };
  return { code: CODES[outcome][IS_PLAY ? 0 : 1], transactions: state ? [transaction] : [] };
}

function answer(outcome) {
  if (outcome === "hangs") return new Promise(() => {});
  if (outcome === "throws") return Promise.reject(new Error("native"));
  if (outcome === "pending" && !IS_PLAY) return { code: "pending", transactions: [] };
  return ["purchased", "pending"].includes(outcome) ? reply("ok", outcome) : reply(outcome);
}

/**
 * The app's real billing over a stand-in for this platform's native module. `script` names each
 * call's outcome, and may be changed while the app runs.
 */
export function fakeStore(outcomes = {}) {
  const script = { online: true, price: "¥1,200", ...outcomes };
  const calls = [];
  const call = (name) => async () => {
    calls.push(name);
    const answered = await answer((await script[name]) ?? "ok");
    const priced = name === "findProduct" && answered.code === reply("ok").code;
    return priced ? { ...answered, price: script.price } : answered;
  };
  const listeners = {};
  const listen = (name, listener) => {
    listeners[name] = listener;
    return { remove: () => delete listeners[name] };
  };
  const names = [IS_PLAY ? "connect" : "sync", "findProduct", "purchase", "owned", "finish"];
  const billing = createBilling({
    store: { ...Object.fromEntries(names.map((name) => [name, call(name)])), addListener: listen },
    isOnline: async () => script.online,
    onResume: (listener) => listen("resume", listener),
  });
  return {
    billing,
    script,
    calls,
    confirm: () => listeners.onTransactions(reply("ok", "purchased")),
    resume: () => listeners.resume(),
  };
}
