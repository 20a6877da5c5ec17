import { useState } from "react";
import { Keyboard } from "react-native";
import { shallow } from "zustand/shallow";

import { confirm } from "@/components/base/ask";
import type { Message } from "@/components/base/Notice";
import type { BoundForm } from "@/components/form/bindField";
import { useForm } from "@/components/form/useForm";
import { useText } from "@/locales/TextProvider";
import { readDate } from "@/rules/input/date";
import { addDays } from "@/rules/time/calendar";
import {
  blankEntryForm,
  type DatedShift,
  type EntryField,
  entryForm,
  readEntry,
  type WorkEntry,
} from "@/rules/work/entry";
import type { Person } from "@/rules/work/person";
import { allow } from "@/state/access";
import { checkShift, firstEntryOn, storeEntry } from "@/state/entries";

import { entryText } from "./entryText";

export interface SavedShift {
  shift: DatedShift;
  /** Says that it was saved. Null while it is held only in memory. */
  message: Message | null;
}

export interface EntryEditor {
  form: BoundForm<EntryField>;
  /** The stored entry being corrected, if this is not a new one. */
  editing: WorkEntry | undefined;
  /** The stored entry that this very shift collided with. */
  clash: WorkEntry | undefined;
  isDirty: boolean;
  /** Resolves to null when the entry was refused or called off. */
  save: () => Promise<SavedShift | null>;
  /** Moves to the next day with the same times, or after a correction to that day's own entry. */
  continueAfter: (shift: DatedShift) => Promise<void>;
  skipDay: () => void;
}

export function useEntryForm(person: Person, start: WorkEntry | string): EntryEditor {
  const t = useText();
  const [editing, setEditing] = useState(typeof start === "string" ? undefined : start);
  const [clean, setClean] = useState(
    typeof start === "string" ? blankEntryForm(start) : entryForm(start),
  );
  const [refused, setRefused] = useState<{ shift: DatedShift; clash: WorkEntry }>();
  const form = useForm(clean, readEntry);
  const { texts } = form;

  const save = async (): Promise<SavedShift | null> => {
    const shift = allow("change-work") ? form.submit() : null;
    if (!shift) return null;
    const { clash, doubts } = await checkShift(person, shift, editing);
    if (clash) {
      setRefused({ shift, clash });
      return null;
    }
    for (const doubt of doubts) {
      const question = { title: t.entries.doubts[doubt], lines: [entryText(shift, t)] };
      if (!(await confirm({ ...question, action: t.common.save, look: "primary" }))) return null;
    }
    const stored = await storeEntry(person, shift, editing);
    return { shift, message: stored ? { text: t.common.savedNamed(entryText(shift, t)) } : null };
  };

  const continueAfter = async (shift: DatedShift): Promise<void> => {
    const date = addDays(shift.date, 1);
    const stored = editing && (await firstEntryOn(person, date));
    const next = entryForm(stored ?? { ...shift, date });
    // A field that kept the focus would add the next digits to the time that it carried over.
    Keyboard.dismiss();
    setEditing(stored);
    setClean(next);
    form.change(next);
  };

  const skipDay = (): void => {
    const date = readDate(texts.date);
    if (date.ok) form.change({ date: addDays(date.value, 1) });
    else form.submit();
  };

  // Moving a new entry's date loses nothing, so only its times count as typed.
  const watched: EntryField[] = [
    "inMin",
    "outMin",
    "breakMin",
    ...(editing ? ["date" as const] : []),
  ];
  const isDirty = watched.some((name) => texts[name] !== clean[name]);
  const isSameShift = refused && shallow(refused.shift, readEntry(texts).value);
  return {
    form,
    editing,
    clash: isSameShift ? refused.clash : undefined,
    isDirty,
    save,
    continueAfter,
    skipDay,
  };
}
