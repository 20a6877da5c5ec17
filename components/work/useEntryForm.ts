import { useState } from "react";

import { confirm } from "@/components/base/ask";
import { toast } from "@/components/base/Toast";
import type { BoundForm } from "@/components/form/bindField";
import { useText } from "@/locales/TextProvider";
import { readDate } from "@/rules/input/date";
import { addDays } from "@/rules/time/calendar";
import {
  blankEntryForm,
  type DatedShift,
  type EntryField,
  type EntryForm,
  entryForm,
  readEntry,
  type WorkEntry,
} from "@/rules/work/entry";
import type { Person } from "@/rules/work/person";
import { allow } from "@/state/access";
import { checkShift, storeEntry } from "@/state/entries";

import { entryText } from "./entryText";

export interface EntryEditor {
  form: BoundForm<EntryField>;
  /** The stored entry being corrected. After Save & next day there is none. */
  editing: WorkEntry | undefined;
  /** The stored entry that the last Save collided with. */
  clash: WorkEntry | undefined;
  isDirty: boolean;
  /** Resolves to the shift that was saved, or to null when it was refused or called off. */
  save: () => Promise<DatedShift | null>;
  /** Starts the next day's entry with the same times. */
  continueAfter: (shift: DatedShift) => void;
  skipDay: () => void;
}

export function useEntryForm(person: Person, start: WorkEntry | string): EntryEditor {
  const t = useText();
  const [editing, setEditing] = useState(typeof start === "string" ? undefined : start);
  const [clean, setClean] = useState(() =>
    typeof start === "string" ? blankEntryForm(start) : entryForm(start),
  );
  const [texts, setTexts] = useState(clean);
  const [submitted, setSubmitted] = useState(false);
  const [clash, setClash] = useState<WorkEntry>();
  const { value, problems } = readEntry(texts);

  const change = (fields: Partial<EntryForm>): void => {
    setTexts((held) => ({ ...held, ...fields }));
    setClash(undefined);
    setSubmitted(false);
  };

  const save = async (): Promise<DatedShift | null> => {
    if (!allow("change-work")) return null;
    setSubmitted(true);
    if (!value) return null;
    const check = await checkShift(person, value, editing);
    setClash(check.clash);
    if (check.clash) return null;
    const described = entryText(value, t);
    for (const doubt of check.doubts) {
      const question = {
        title: t.entries.doubts[doubt],
        lines: [described],
        action: t.common.save,
      };
      if (!(await confirm({ ...question, look: "primary" }))) return null;
    }
    if (await storeEntry(person, value, editing)) toast({ text: t.common.savedNamed(described) });
    return value;
  };

  const continueAfter = (shift: DatedShift): void => {
    const next = entryForm({ ...shift, date: addDays(shift.date, 1) });
    setEditing(undefined);
    setClean(next);
    change(next);
  };

  const skipDay = (): void => {
    const date = readDate(texts.date);
    if (date.ok) change({ date: addDays(date.value, 1) });
    else setSubmitted(true);
  };

  // Moving a new entry's date loses nothing, so only its times count as typed.
  const watched: EntryField[] = [
    "inMin",
    "outMin",
    "breakMin",
    ...(editing ? ["date" as const] : []),
  ];
  return {
    form: { texts, problems, submitted, onChange: (name, text) => change({ [name]: text }) },
    isDirty: watched.some((name) => texts[name] !== clean[name]),
    editing,
    clash,
    save,
    continueAfter,
    skipDay,
  };
}
