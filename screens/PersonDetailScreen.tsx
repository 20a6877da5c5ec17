import type { ReactElement } from "react";

import { Button } from "@/components/base/Button";
import { CardList } from "@/components/base/CardList";
import { EmptyState } from "@/components/base/EmptyState";
import { ButtonBar } from "@/components/base/Form";
import { IconButton } from "@/components/base/IconButton";
import { MonthPicker } from "@/components/dates/MonthPicker";
import { Page } from "@/components/shell/Page";
import { EntryCard } from "@/components/work/EntryCard";
import { usePeriodOf } from "@/components/work/usePeriodOf";
import { useText } from "@/locales/TextProvider";
import { nextEntryDate } from "@/rules/work/period";
import { allow, useLocked } from "@/state/access";
import { showPeriod } from "@/state/period";

import type { ScreenProps } from "./routes";

export function PersonDetailScreen({
  route,
  navigation,
}: ScreenProps<"PersonDetail">): ReactElement {
  const t = useText();
  const locked = useLocked("change-work");
  const view = usePeriodOf(route.params.personId);
  if (!view) return <Page title={t.screens.WorkRecords} />;

  const { person, month, dates, hours, holidays } = view;
  const add = (): void => {
    const start = nextEntryDate(dates, hours.rows.at(-1)?.entry.date);
    if (allow("change-work")) navigation.navigate("WorkEntry", { person, start });
  };
  return (
    <Page
      title={person.name}
      action={
        <IconButton
          icon="edit"
          label={t.people.editTitle}
          onPress={() => navigation.navigate("PersonEdit", { person })}
        />
      }
    >
      <MonthPicker month={month} dates={dates} onChange={(choice) => showPeriod(person, choice)} />
      <CardList
        key={month}
        testID="entry-list"
        data={hours.rows}
        keyExtractor={(row) => row.entry.id}
        ListEmptyComponent={
          <EmptyState icon="schedule" title={t.entries.empty} hint={t.entries.emptyHint} />
        }
        renderItem={({ item }) => (
          <EntryCard
            row={item}
            isHoliday={holidays.some(({ date }) => date === item.entry.date)}
            onPress={() => navigation.navigate("WorkEntry", { person, start: item.entry })}
          />
        )}
      />
      <ButtonBar>
        <Button
          grow
          look="soft"
          label={t.summary.title}
          onPress={() => navigation.navigate("Summary", route.params)}
        />
        <Button grow label={t.entries.add} locked={locked} onPress={add} />
      </ButtonBar>
    </Page>
  );
}
