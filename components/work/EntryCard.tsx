import type { ReactElement } from "react";

import { ListCard } from "@/components/base/ListCard";
import { dayText } from "@/components/dates/dateText";
import { useText } from "@/locales/TextProvider";
import { formatClock } from "@/rules/time/clock";
import type { CountedEntry } from "@/rules/work/hours";

import { timesText } from "./entryText";

interface Props {
  row: CountedEntry;
  isHoliday: boolean;
  onPress: () => void;
}

export function EntryCard({
  row: { entry, worked, overlapping },
  isHoliday,
  onPress,
}: Props): ReactElement {
  const t = useText();
  const times = timesText(entry, t);
  return (
    <ListCard
      testID="entry-row"
      title={dayText(entry.date, t) + (isHoliday ? ` · ${t.entries.holiday}` : "")}
      detail={entry.breakMin > 0 ? `${times} · ${t.entries.breakOf(entry.breakMin)}` : times}
      warning={overlapping ? t.entries.overlapping : undefined}
      amount={formatClock(worked)}
      onPress={onPress}
    />
  );
}
