import { requireOptionalNativeModule } from "expo";
import { getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { createBilling } from "./createBilling";
import type { NativeStore } from "./nativeStore";
import type { Billing } from "./types";

export const billing: Billing = createBilling({
  store: requireOptionalNativeModule<NativeStore>("StoreBilling"),
  // Only the link is checked: Android's reachability probe fails on networks where Play works.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onResume: (listener) =>
    AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    }),
});
