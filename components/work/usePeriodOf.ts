import { useEffect } from "react";

import { usePerson } from "@/state/people";
import { type PeriodView, showPeriod, usePeriod } from "@/state/period";

/** A person's chosen period, or null until it has been read. */
export function usePeriodOf(personId: string): PeriodView | null {
  const person = usePerson(personId);
  useEffect(() => {
    if (person) void showPeriod(person);
  }, [person]);
  return usePeriod(({ view }) => (view?.person === person ? view : null));
}
