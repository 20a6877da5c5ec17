import { count } from "./count";

export const purchase = {
  purchase: {
    title: "Unlock all features",
    section: "Trial and purchase",
    daysLeft: (days: number): string => `Trial: ${count(days, "day", "days")} left`,
    trialTerms: (days: number): string =>
      `Everything is free for ${count(days, "day", "days")}. Then GT, Constant, memory, the tools and editing records lock, and one payment unlocks them for good.`,
    expired: "The 30-day trial has ended",
    owned: "All features are unlocked",
    once: "Pay once, with no subscription, to unlock:",
    features: [
      "GT, Constant and memory",
      "Tax Totals, Margin, Time Mode and Conversion",
      "Editing history and adding notes",
      "Adding and correcting work records",
    ],
    afterTrial:
      "One payment keeps every feature after the trial. Without it, arithmetic, Tax-In and Tax-Out, viewing and exporting stay free.",
    staysFree:
      "Arithmetic, Tax-In and Tax-Out, viewing and exporting stay free. Nothing is deleted.",
    purchase: "Purchase",
    restore: "Restore",
    viewLines: "View the stored lines",
    contacting: "Contacting the store…",
    messages: {
      purchased: "Purchase complete. All features are unlocked.",
      restored: "Purchase restored. All features are unlocked.",
      cancelled: "Cancelled. Nothing was charged.",
      pending: "The payment is pending. The app unlocks when the store confirms it.",
      failed: "The store could not complete this. Try again later.",
      offline: "Purchase needs a connection",
      "nothing-to-restore": "This store account has no purchase to restore.",
      "no-store":
        "No store is available here. Purchase in the app from the App Store or Google Play.",
    },
  },
};
