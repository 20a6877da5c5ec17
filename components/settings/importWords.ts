import { fullDayText } from "@/components/dates/dateText";
import { collectionNames } from "@/components/shell/collectionNames";
import type { ImportPreview } from "@/data/backup/preview";
import type { Catalogue } from "@/locales/en";
import { RECORD_LISTS, type RecordList } from "@/rules/merge";
import { formatNumber } from "@/rules/number/format";
import { localDate, localTime } from "@/rules/time/calendar";
import { formatClock } from "@/rules/time/clock";

interface ImportWords {
  date: string;
  contents: string;
  lacks: string | null;
  /** What Replace may take from the device, a line for each kind of loss. */
  losses: string[];
}

/** Such as `2 people, 40 work entries`, and empty when there is nothing to count. */
function countsText(countOf: (list: RecordList) => number, t: Catalogue): string {
  return t.common.list(
    RECORD_LISTS.filter((list) => countOf(list) > 0).map((list) =>
      t.backup.counts[list](formatNumber(countOf(list))),
    ),
  );
}

export function importWords({ file, losses, uncounted }: ImportPreview, t: Catalogue): ImportWords {
  const removed = countsText((list) => losses.removed[list], t);
  return {
    date: t.backup.exportedAt(
      fullDayText(localDate(file.exportedAt), t),
      formatClock(localTime(file.exportedAt)),
    ),
    contents: countsText((list) => file.data[list].length, t) || t.backup.empty,
    lacks: file.lacks.length > 0 ? t.backup.lacks(collectionNames(file.lacks, t)) : null,
    losses: [
      ...(removed ? [t.backup.removes(removed)] : []),
      ...(losses.reverted > 0 ? [t.backup.reverts(formatNumber(losses.reverted))] : []),
      ...(uncounted ? [t.backup.uncounted] : []),
    ],
  };
}
