import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { FitText } from "@/components/base/FitText";
import { toast } from "@/components/base/Toast";
import { copyText } from "@/device/clipboard";
import { useText } from "@/locales/TextProvider";

import { useDisplaySizes } from "./DisplayCard";

interface Props {
  /** The number as shown, or null for E. */
  text: string | null;
  testID: string;
}

/** The large number. A long press copies it without its commas. */
export function DisplayValue({ text, testID }: Props): ReactElement {
  const t = useText();
  const { width, value } = useDisplaySizes();
  const copy = async (): Promise<void> => {
    if (text === null) return;
    const copied = await copyText(text.replace(/,|\.$/g, ""));
    toast(
      copied
        ? { text: t.calculator.copied(text) }
        : { text: t.calculator.copyFailed, danger: true },
    );
  };
  return (
    <Pressable
      onLongPress={copy}
      accessibilityHint={t.calculator.copyHint}
      accessibilityActions={[{ name: "copy", label: t.calculator.copy }]}
      onAccessibilityAction={copy}
      className="web:select-none"
    >
      <FitText
        testID={testID}
        width={width}
        size={value}
        className={`text-right font-bold ${text === null ? "text-danger" : "text-ink"}`}
      >
        {text ?? "E"}
      </FitText>
    </Pressable>
  );
}
