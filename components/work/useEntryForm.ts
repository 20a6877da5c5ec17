import { useState } from "react";
import { Keyboard } from "react-native";
import { shallow } from "zustand/shallow";

import { confirm } from "@/components/base/ask";
import type { BoundForm } from "@/components/form/bindField";
import { useForm } from "@/components/form/useForm";
import { confirmDiscard } from "@/components/form/useLeaveGuard";
import { useText } from "@/locales/TextProvider";
import { readDate } from "@/rules/input/date";
import { addDays } from "@/rules/time/calendar";
import {
  type DatedShift,
  type EntryField,
  entryForm,
  readEntry,
  type WorkEntry,
} from "@/rules/work/entry";
import { correctedBy, type EntryStep, firstStep, hasTyped } from "@/rules/work/entryStep";
import type { Person } from "@/rules/work/person";
import { allow } from "@/state/access";
import { checkShift, firstEntryOn, storeEntry } from "@/state/entries";

import { entryLines } from "./entryText";

export interface SavedShift {
  shift: DatedShift;
  /** False while it is held only in memory. */
  isStored: boolean;
}

export interface EntryEditor {
  form: BoundForm<EntryField>;
  /** The stored entry that saving replaces. With none, saving adds an entry. */
  correcting: WorkEntry | undefined;
  /** The stored entry that this very shift collided with. */
  clash: WorkEntry | undefined;
  isDirty: boolean;
  /** Resolves to null when the entry was refused or called off. */
  save: () => Promise<SavedShift | null>;
  continueAfter: (shift: DatedShift) => Promise<void>;
  skipDay: () => Promise<void>;
}

/** `start` is the entry to correct, or the date for a new one. */
export function useEntryForm(person: Person, start: WorkEntry | string): EntryEditor {
  const t = useText();
  const [step, setStep] = useState(() => firstStep(start));
  const [refused, setRefused] = useState<{ shift: DatedShift; clash: WorkEntry }>();
  const form = useForm(step.texts, readEntry);
  const { texts } = form;
  const correcting = correctedBy(step, texts);
  const isDirty = hasTyped(step, texts);

  const save = async (): Promise<SavedShift | null> => {
    const shift = allow("change-work") ? form.submit() : null;
    if (!shift) return null;
    const { clash, doubts } = await checkShift(person, shift, correcting);
    if (clash) {
      setRefused({ shift, clash });
      return null;
    }
    for (const doubt of doubts) {
      const question = { title: t.entries.doubts[doubt], lines: entryLines(shift, t) };
      if (!(await confirm({ ...question, action: t.common.save, look: "primary" }))) return null;
    }
    return { shift, isStored: await storeEntry(person, shift, correcting) };
  };

  /** A form that was opened to add only ever adds, so second shifts can be copied in a run too. */
  const storedOn = async (date: string): Promise<WorkEntry | undefined> =>
    typeof start === "string" ? undefined : firstEntryOn(person, date);

  const show = (next: EntryStep, typed: EntryStep["texts"]): void => {
    // A field that kept the focus would add the next digits to the time that it carried over.
    Keyboard.dismiss();
    setStep(next);
    form.change(typed);
  };

  const continueAfter = async (shift: DatedShift): Promise<void> => {
    const date = addDays(shift.date, 1);
    const stored = await storedOn(date);
    const next = entryForm(stored ?? { ...shift, date });
    show({ texts: next, stored }, next);
  };

  const skipDay = async (): Promise<void> => {
    const day = readDate(correcting ? correcting.date : texts.date);
    if (!day.ok) return void form.submit();
    const date = addDays(day.value, 1);
    const stored = await storedOn(date);
    const next = stored ? entryForm(stored) : { ...step.texts, date };
    if (!stored && !correcting) show({ texts: next }, { ...texts, date });
    else if (!isDirty || (await confirmDiscard(t))) show({ texts: next, stored }, next);
  };

  const isSameShift = refused && shallow(refused.shift, readEntry(texts).value);
  const clash = isSameShift ? refused.clash : undefined;
  return { form, correcting, clash, isDirty, save, continueAfter, skipDay };
}
