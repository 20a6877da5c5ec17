import { dayText, monthText, rangeText } from "@/components/dates/dateText";
import { durationText } from "@/components/time/durationText";
import type { Catalogue } from "@/locales/en";
import { formatNumber } from "@/rules/number/format";
import { formatClock } from "@/rules/time/clock";
import { PAY_LINES } from "@/rules/work/pay";
import type { PeriodView } from "@/state/period";

import { entryText } from "./entryText";

export interface Figure {
  label: string;
  value: string;
  testID: string;
}

/** The Summary in words, for the screen and for Share text alike. */
export interface SummaryWords {
  days: Figure;
  worked: Figure;
  premiumHours: Figure[];
  pay: { lines: Figure[]; total: Figure } | null;
  warnings: string[];
  notes: string[];
}

export function summaryWords(
  { hours, pay }: PeriodView,
  isIncomplete: boolean,
  t: Catalogue,
): SummaryWords {
  const time = (name: "worked" | "night" | "overtime"): Figure => ({
    label: t.summary[name],
    value: durationText(hours[name], t),
    testID: `hours-${name}`,
  });
  const overlapDates = new Set(
    hours.rows.filter((row) => row.overlapping).map((row) => dayText(row.entry.date, t)),
  );
  return {
    days: { label: t.summary.days, value: t.summary.dayCount(hours.days), testID: "hours-days" },
    worked: time("worked"),
    premiumHours: [time("night"), time("overtime")],
    pay: pay && {
      lines: PAY_LINES.map((line) => ({
        label: t.summary.pay[line],
        value: t.common.yen(formatNumber(pay[line])),
        testID: `pay-${line}`,
      })),
      total: {
        label: t.summary.total,
        value: t.common.yen(formatNumber(pay.total)),
        testID: "pay-total",
      },
    },
    warnings: [
      ...(overlapDates.size > 0 ? [t.summary.overlaps([...overlapDates].join(" / "))] : []),
      ...(isIncomplete ? [t.summary.incomplete] : []),
    ],
    notes: t.summary.notes,
  };
}

export function shareText(
  { person, month, dates, hours }: PeriodView,
  words: SummaryWords,
  t: Catalogue,
): string {
  const lines = (figures: readonly Figure[]): string[] =>
    figures.map(({ label, value }) => `${label}: ${value}`);
  const paragraphs = [
    [person.name, `${monthText(month, t)} (${rangeText(dates, t)})`, ...words.warnings],
    lines([words.days, words.worked, ...words.premiumHours]),
    words.pay ? [t.summary.estimate, ...lines([...words.pay.lines, words.pay.total])] : [],
    hours.rows.map(
      ({ entry, worked }) =>
        `${entryText(entry, t)} · ${t.entries.breakOf(entry.breakMin)} · ${formatClock(worked)}`,
    ),
    words.notes,
  ];
  return paragraphs
    .filter((paragraph) => paragraph.length > 0)
    .map((paragraph) => paragraph.join("\n"))
    .join("\n\n");
}
