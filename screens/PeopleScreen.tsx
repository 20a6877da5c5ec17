import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/base/Button";
import { CardList } from "@/components/base/CardList";
import { EmptyState } from "@/components/base/EmptyState";
import { ButtonBar } from "@/components/base/Form";
import { ListCard } from "@/components/base/ListCard";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { formatNumber } from "@/rules/number/format";
import { allow, useLocked } from "@/state/access";
import { refreshPeople, usePeople } from "@/state/people";

import { navigator } from "./routes";

function add(): void {
  if (allow("change-work")) navigator.navigate("PersonEdit", {});
}

export function PeopleScreen(): ReactElement {
  const t = useText();
  const people = usePeople((state) => state.people);
  const locked = useLocked("change-work");
  useEffect(() => void refreshPeople(), []);
  return (
    <Page isTab title={t.screens.WorkRecords}>
      <CardList
        data={people}
        ListEmptyComponent={
          people && <EmptyState icon="people" title={t.people.empty} hint={t.people.emptyHint} />
        }
        renderItem={({ item: { id, name, closingDay, wageRegular } }) => (
          <ListCard
            testID="person-row"
            title={name}
            detail={t.people.closes(closingDay)}
            amount={wageRegular === null ? undefined : t.people.perHour(formatNumber(wageRegular))}
            onPress={() => navigator.navigate("PersonDetail", { personId: id })}
          />
        )}
      />
      <ButtonBar>
        <Button grow label={t.common.add} locked={locked} onPress={add} />
      </ButtonBar>
    </Page>
  );
}
