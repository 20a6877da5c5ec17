import { readDate } from "../input/date";
import { readShift, SHIFT_FIELDS } from "../time/shift";
import { type EntryForm, entryForm, type WorkEntry } from "./entry";

/** What Work Entry put on its form when it opened, or when it moved on a day. */
export interface EntryStep {
  texts: EntryForm;
  /** The stored entry that those texts show. */
  stored?: WorkEntry;
  /** The user tapped that very entry in the list, so a new date moves it. */
  wasTapped?: boolean;
}

export function firstStep(start: WorkEntry | string): EntryStep {
  return typeof start === "string"
    ? { texts: { date: start, inMin: "", outMin: "", breakMin: "" } }
    : { texts: entryForm(start), stored: start, wasTapped: true };
}

function keepsDate({ date }: WorkEntry, texts: EntryForm): boolean {
  const typed = readDate(texts.date);
  return typed.ok && typed.value === date;
}

/** The entry that saving `texts` replaces. One that was only come upon stays on its own date. */
export function correctedBy(step: EntryStep, texts: EntryForm): WorkEntry | undefined {
  const { stored, wasTapped } = step;
  return stored && (wasTapped || keepsDate(stored, texts)) ? stored : undefined;
}

/** Whether leaving would lose anything. A new entry's date alone is no loss. */
export function hasTyped(step: EntryStep, texts: EntryForm): boolean {
  const corrected = correctedBy(step, texts);
  if (corrected && !keepsDate(corrected, texts)) return true;
  const [before, now] = [readShift(step.texts).value, readShift(texts).value];
  return SHIFT_FIELDS.some((field) =>
    before && now ? before[field] !== now[field] : step.texts[field] !== texts[field],
  );
}
