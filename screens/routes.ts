import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  StackActions,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { type Destination, type Tab, TABS } from "@/components/shell/destinations";
import type { HistoryItem } from "@/rules/history";
import type { WorkEntry } from "@/rules/work/entry";
import type { Person } from "@/rules/work/person";

export type TabRoutes = Record<Tab, undefined>;

export type StackRoutes = Record<Exclude<Destination, Tab> | "Formula" | "Holidays", undefined> & {
  Tabs: NavigatorScreenParams<TabRoutes>;
  HistoryDetail: { item: HistoryItem };
  PersonEdit: { person?: Person };
  PersonDetail: { personId: string };
  /** `start` is the entry to correct, or the date for a new one. */
  WorkEntry: { person: Person; start: WorkEntry | string };
  Summary: { personId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const navigator = createNavigationContainerRef<StackRoutes>();

function isTab(destination: Destination): destination is Tab {
  return (TABS as readonly string[]).includes(destination);
}

/** Opening a tab closes whatever stands on top of the tabs. */
export function open(destination: Destination): void {
  if (isTab(destination)) navigator.dispatch(StackActions.popTo("Tabs", { screen: destination }));
  else navigator.navigate(destination);
}
