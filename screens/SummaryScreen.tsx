import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AccentCard } from "@/components/base/AccentCard";
import { Caption } from "@/components/base/Caption";
import { SCROLL_CONTENT } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { Notice } from "@/components/base/Notice";
import { ValueRow } from "@/components/base/Rows";
import { MonthPicker } from "@/components/dates/MonthPicker";
import { Page } from "@/components/shell/Page";
import { ExportButtons } from "@/components/work/ExportButtons";
import { type Figure, summaryWords } from "@/components/work/summaryText";
import { usePeriodOf } from "@/components/work/usePeriodOf";
import { useText } from "@/locales/TextProvider";
import { useStorageHealth } from "@/state/storageHealth";
import { showPeriod } from "@/state/period";

import type { ScreenProps } from "./routes";

function rows(figures: readonly Figure[]): ReactElement[] {
  return figures.map((figure) => <ValueRow key={figure.testID} {...figure} />);
}

export function SummaryScreen({ route }: ScreenProps<"Summary">): ReactElement {
  const t = useText();
  const view = usePeriodOf(route.params.personId);
  const isIncomplete = useStorageHealth(({ unreadable }) =>
    unreadable.some((name) => name === "people" || name === "entries" || name === "holidays"),
  );
  if (!view) return <Page title={t.summary.title} />;

  const words = summaryWords(view, isIncomplete, t);
  const { pay, days, worked } = words;
  return (
    <Page title={`${t.summary.title} · ${view.person.name}`}>
      <MonthPicker
        month={view.month}
        dates={view.dates}
        onChange={(month) => showPeriod(view.person, month)}
      />
      <ScrollView tabIndex={0} contentContainerStyle={SCROLL_CONTENT}>
        {words.warnings.map((warning) => (
          <Notice danger key={warning} text={warning} />
        ))}
        {pay ? (
          <AccentCard
            main={{ label: t.summary.estimate, value: pay.total.value }}
            others={[days, worked]}
          />
        ) : (
          <AccentCard main={worked} others={[days]} />
        )}
        <Group title={t.summary.hours} caption={pay ? undefined : t.summary.noWage}>
          {rows(words.premiumHours)}
        </Group>
        {pay && <Group title={t.people.pay}>{rows([...pay.lines, pay.total])}</Group>}
        <View className="gap-2">
          {words.notes.map((note) => (
            <Caption key={note}>{note}</Caption>
          ))}
        </View>
      </ScrollView>
      <ExportButtons view={view} words={words} />
    </Page>
  );
}
