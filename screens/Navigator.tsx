import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { BottomBar } from "@/components/shell/BottomBar";

import { CalculatorScreen } from "./CalculatorScreen";
import { ConversionScreen } from "./ConversionScreen";
import { FormulaScreen } from "./FormulaScreen";
import { HistoryDetailScreen } from "./HistoryDetailScreen";
import { HistoryScreen } from "./HistoryScreen";
import { HolidaysScreen } from "./HolidaysScreen";
import { MarginScreen } from "./MarginScreen";
import { PeopleScreen } from "./PeopleScreen";
import { PersonDetailScreen } from "./PersonDetailScreen";
import { PersonEditScreen } from "./PersonEditScreen";
import { open, type StackRoutes, type TabRoutes } from "./routes";
import { SettingsScreen } from "./SettingsScreen";
import { SummaryScreen } from "./SummaryScreen";
import { TaxTotalsScreen } from "./TaxTotalsScreen";
import { TimeModeScreen } from "./TimeModeScreen";
import { WorkEntryScreen } from "./WorkEntryScreen";

// With Metro's inline requires, `getComponent` loads a screen's code when it is first opened.

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const NO_HEADER = { headerShown: false };
/** A finger that slides off a key must not drag the screen away. */
const NO_SWIPE = { gestureEnabled: false };

function bottomBar({ state }: BottomTabBarProps): ReactElement {
  return <BottomBar current={state.routeNames[state.index]} onOpen={open} />;
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={bottomBar}>
      <Tabs.Screen name="Calculator" component={CalculatorScreen} />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="WorkRecords" getComponent={() => PeopleScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Formula" getComponent={() => FormulaScreen} options={NO_SWIPE} />
      <Stack.Screen name="TaxTotals" getComponent={() => TaxTotalsScreen} options={NO_SWIPE} />
      <Stack.Screen name="TimeMode" getComponent={() => TimeModeScreen} options={NO_SWIPE} />
      <Stack.Screen name="Margin" getComponent={() => MarginScreen} />
      <Stack.Screen name="Conversion" getComponent={() => ConversionScreen} />
      <Stack.Screen
        name="HistoryDetail"
        getComponent={() => HistoryDetailScreen}
        options={NO_SWIPE}
      />
      <Stack.Screen name="PersonEdit" getComponent={() => PersonEditScreen} />
      <Stack.Screen name="PersonDetail" getComponent={() => PersonDetailScreen} />
      <Stack.Screen name="WorkEntry" getComponent={() => WorkEntryScreen} />
      <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
      <Stack.Screen name="Holidays" getComponent={() => HolidaysScreen} />
    </Stack.Navigator>
  );
}
