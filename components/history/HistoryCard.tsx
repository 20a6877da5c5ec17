import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { SectionTitle } from "@/components/base/Caption";
import { IconButton } from "@/components/base/IconButton";
import { ListCard } from "@/components/base/ListCard";
import { toast } from "@/components/base/Toast";
import { useText } from "@/locales/TextProvider";
import { type HistoryItem, resultText } from "@/rules/history";
import { localTime } from "@/rules/time/calendar";
import { formatClock } from "@/rules/time/clock";
import { allow } from "@/state/access";
import { changeRow, useHistory } from "@/state/history";

import { formulaSummary, resultMark } from "./formulaSummary";

interface Props {
  item: HistoryItem;
  /** The day, over the first card of that day. */
  heading: string | null;
  onOpen: (item: HistoryItem) => void;
}

/** The row may have been corrected since its star came off. */
function starAgain(item: HistoryItem): void {
  const listed = useHistory.getState().list?.items.find(({ id }) => id === item.id);
  void changeRow(listed ?? item, { saved: true });
}

export const HistoryCard = memo(function HistoryCard({
  item,
  heading,
  onOpen,
}: Props): ReactElement {
  const t = useText();
  const unstar = async (): Promise<void> => {
    if (!allow("change-history") || !(await changeRow(item, { saved: false }))) return;
    toast({ text: t.history.unstarred, undo: () => starAgain(item) });
  };
  const time = formatClock(localTime(item.createdAt));
  const card = (
    <ListCard
      testID="history-row"
      title={formulaSummary(item, t)}
      detail={item.note ? `${time} · ${item.note}` : time}
      amount={resultText(item.mode, item.result)}
      mark={resultMark(item, t)}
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
