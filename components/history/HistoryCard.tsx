import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { SectionTitle } from "@/components/base/Caption";
import { IconButton } from "@/components/base/IconButton";
import { ListCard } from "@/components/base/ListCard";
import { useText } from "@/locales/TextProvider";
import { type HistoryItem, resultText } from "@/rules/history";
import { allow } from "@/state/access";
import { changeRow } from "@/state/history";

import { formulaSummary } from "./formulaSummary";

interface Props {
  item: HistoryItem;
  /** The day, over the first card of that day. */
  heading: string | null;
  onOpen: (item: HistoryItem) => void;
}

export const HistoryCard = memo(function HistoryCard({
  item,
  heading,
  onOpen,
}: Props): ReactElement {
  const t = useText();
  const unstar = (): void => {
    if (allow("change-history")) void changeRow(item, { saved: false });
  };
  const card = (
    <ListCard
      testID="history-row"
      title={formulaSummary(item, t)}
      detail={item.note}
      amount={resultText(item.mode, item.result)}
      trailing={
        item.saved && (
          <IconButton icon="star" color="accent" label={t.history.unstar} onPress={unstar} />
        )
      }
      onPress={() => onOpen(item)}
    />
  );
  if (!heading) return card;
  return (
    <View className="gap-2 pt-1">
      <SectionTitle>{heading}</SectionTitle>
      {card}
    </View>
  );
});
