import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";

import { CardList } from "@/components/base/CardList";
import { EmptyState } from "@/components/base/EmptyState";
import { headingText } from "@/components/dates/dateText";
import { HistoryCard } from "@/components/history/HistoryCard";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import type { HistoryItem } from "@/rules/history";
import { localDate } from "@/rules/time/calendar";
import { refreshHistory, showOlderHistory, useHistory } from "@/state/history";

import { navigator } from "./routes";

function refresh(): void {
  void refreshHistory();
}

function openDetail(item: HistoryItem): void {
  navigator.navigate("HistoryDetail", { item });
}

export function HistoryScreen(): ReactElement {
  const t = useText();
  const { list, today } = useHistory();
  useFocusEffect(refresh);
  return (
    <Page isTab title={t.screens.History}>
      {list && (
        <CardList
          testID="history-list"
          data={list.items}
          onEndReached={showOlderHistory}
          ListEmptyComponent={
            <EmptyState icon="history" title={t.history.empty} hint={t.history.emptyHint} />
          }
          renderItem={({ item, index }) => {
            const [date, above] = [localDate(item.createdAt), list.items[index - 1]];
            const startsDay = !above || localDate(above.createdAt) !== date;
            return (
              <HistoryCard
                item={item}
                heading={startsDay ? headingText(date, today, t) : null}
                onOpen={openDetail}
              />
            );
          }}
        />
      )}
    </Page>
  );
}
