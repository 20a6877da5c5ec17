import type { IconName } from "@/components/base/Icon";
import type { Catalogue } from "@/locales/en";

export type Destination = keyof Catalogue["screens"];

export const ICONS: Record<Destination, IconName> = {
  Calculator: "calculate",
  TaxTotals: "receipt-long",
  Margin: "sell",
  TimeMode: "schedule",
  Conversion: "straighten",
  WorkRecords: "people",
  History: "history",
  Settings: "settings",
};

export const TABS = ["Calculator", "History", "WorkRecords", "Settings"] as const;
export type Tab = (typeof TABS)[number];

export const MENU = [
  "TaxTotals",
  "Margin",
  "TimeMode",
  "Conversion",
  "WorkRecords",
  "History",
  "Settings",
] as const;

/** The bottom bar's height above the home bar. */
export const BAR_HEIGHT = 56;
