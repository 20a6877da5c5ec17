import type { ReactElement } from "react";
import { Text } from "react-native";

import { useText } from "@/locales/TextProvider";

import { Button, type ButtonLook } from "./Button";
import { dismissOverlay, showOverlay } from "./Overlay";
import { Sheet } from "./Sheet";

interface Question<T> {
  title: string;
  lines?: readonly string[];
  choices: readonly { value: T; label: string; look: ButtonLook }[];
  /** The label for answering nothing, where Cancel would not be clear. */
  decline?: string;
}

function QuestionSheet<T>({
  title,
  lines = [],
  choices,
  decline,
  onAnswer,
}: Question<T> & { onAnswer: (value: T) => void }): ReactElement {
  const t = useText();
  return (
    <Sheet title={title}>
      {lines.map((line) => (
        <Text key={line} className="px-1 text-base text-ink">
          {line}
        </Text>
      ))}
      {choices.map(({ value, label, look }) => (
        <Button key={label} label={label} look={look} onPress={() => onAnswer(value)} />
      ))}
      <Button label={decline ?? t.common.cancel} look="plain" onPress={dismissOverlay} />
    </Sheet>
  );
}

/** Resolves to the choice, or to null when the sheet is closed any other way. */
export function ask<T>(question: Question<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const answer = (value: T): void => {
      resolve(value);
      dismissOverlay();
    };
    showOverlay(<QuestionSheet {...question} onAnswer={answer} />, () => resolve(null));
  });
}

interface Confirmation extends Omit<Question<true>, "choices"> {
  action: string;
  look?: ButtonLook;
}

export async function confirm({
  action,
  look = "danger",
  ...question
}: Confirmation): Promise<boolean> {
  return (await ask({ ...question, choices: [{ value: true, label: action, look }] })) ?? false;
}
