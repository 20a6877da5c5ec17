import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { type FlatList, View } from "react-native";

import { CardList } from "@/components/base/CardList";
import { EmptyState } from "@/components/base/EmptyState";
import { Segmented } from "@/components/base/Segmented";
import { headingText } from "@/components/dates/dateText";
import { ClearHistoryAction } from "@/components/history/ClearHistoryAction";
import { HistoryCard } from "@/components/history/HistoryCard";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import type { HistoryItem } from "@/rules/history";
import { localDate } from "@/rules/time/calendar";
import { showNewestHistory, showOlderHistory, showStarredOnly, useHistory } from "@/state/history";

import { navigator } from "./routes";

const FILTERS = ["all", "starred"] as const;

export function HistoryScreen(): ReactElement {
  const t = useText();
  const items = useHistory((state) => state.list?.items);
  const today = useHistory((state) => state.today);
  const filter = useHistory((state) => (state.starredOnly ? "starred" : "all"));
  const list = useRef<FlatList<HistoryItem>>(null);
  const toTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);

  // The list keeps its place while one of its rows is open. Any other return starts at the newest.
  const isRowOpen = useRef(false);
  const tabIndex = useNavigationState((tabs) => tabs.index);
  useEffect(() => {
    isRowOpen.current = false;
  }, [tabIndex]);
  // Focus events would miss the return after Use result, which changes tab under a closing screen.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    if (!isRowOpen.current) {
      toTop();
      void showNewestHistory();
    }
    isRowOpen.current = false;
  }, [isFocused, toTop]);
  const openRow = (item: HistoryItem): void => {
    isRowOpen.current = true;
    navigator.navigate("HistoryDetail", { item });
  };

  if (!items) return <Page isTab title={t.screens.History} />;
  const canClear = filter === "all" && items.length > 0;
  return (
    <Page
      isTab
      title={t.screens.History}
      action={canClear && <ClearHistoryAction onClear={toTop} />}
    >
      <View className="px-4 pb-2">
        <Segmented
          label={t.history.filter}
          options={FILTERS}
          value={filter}
          nameOf={(name) => t.history.filters[name]}
          onChange={(name) => {
            toTop();
            void showStarredOnly(name === "starred");
          }}
        />
      </View>
      <CardList
        ref={list}
        testID="history-list"
        data={items}
        onEndReached={showOlderHistory}
        ListEmptyComponent={
          filter === "all" ? (
            <EmptyState icon="history" title={t.history.empty} hint={t.history.emptyHint} />
          ) : (
            <EmptyState icon="star-border" title={t.history.noStars} hint={t.history.noStarsHint} />
          )
        }
        renderItem={({ item, index }) => {
          const [date, above] = [localDate(item.createdAt), items[index - 1]];
          const startsDay = !above || localDate(above.createdAt) !== date;
          return (
            <HistoryCard
              item={item}
              heading={startsDay ? headingText(date, today, t) : null}
              onOpen={openRow}
            />
          );
        }}
      />
    </Page>
  );
}
