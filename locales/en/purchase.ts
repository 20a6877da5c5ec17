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
    purchaseFor: (price: string): string => `Purchase for ${price}`,
    restore: "Restore",
    viewLines: "View the stored lines",
    contacting: "Contacting the store…",
    messages: {
      purchased: "Purchase complete. Thank you.",
      restored: "Purchase restored.",
      cancelled: "Cancelled. Nothing was charged.",
      pending: "The payment is pending. The app unlocks when the store confirms it.",
      failed: "The store could not complete this. Try again later.",
      "no-answer": "The store did not answer. Check the connection and try again.",
      offline: "Purchase needs a connection",
      "nothing-to-restore": "This store account has no purchase to restore.",
      "no-store":
        "No store is available here. Purchase in the app from the App Store or Google Play.",
    },
  },
  privacy: {
    title: "Privacy policy",
    policy: [
      {
        heading: "Nothing is collected",
        text: "The app has no account, ads or analytics, and sends nothing to its developer.",
      },
      {
        heading: "What is stored",
        text: "Calculations, receipts, people, work records, settings and the state of the trial and purchase are stored on this device only, outside its cloud backup. Deleting the app deletes them.",
      },
      {
        heading: "What you share",
        text: "Your data leaves the app only when you copy, share or export it, and goes where you send it. Exported files are not encrypted, and can hold names and wages. The clipboard is read only when you paste.",
      },
      {
        heading: "The purchase",
        text: "The app uses the network only to ask the App Store or Google Play for the price, to make the purchase and to check for one. The store handles payment under its own policy. The app never sees your payment details.",
      },
      {
        heading: "Questions",
        text: "Write to the developer's contact on the app's store page.",
      },
    ],
  },
};
