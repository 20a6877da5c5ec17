import type { ReactElement } from "react";
import { type StoreApi, useStore } from "zustand";

import { FitText } from "@/components/base/FitText";
import { Tap } from "@/components/base/Tap";
import { toast } from "@/components/base/Toast";
import { copyText } from "@/device/clipboard";
import { useText } from "@/locales/TextProvider";

import { useDisplaySizes } from "./DisplayCard";

interface Props<State> {
  store: StoreApi<State>;
  /** The number as shown, or null for E. */
  textOf: (state: State) => string | null;
  testID: string;
}

function Digits<State>({ store, textOf, testID }: Props<State>): ReactElement {
  const { width, value } = useDisplaySizes();
  const text = useStore(store, textOf);
  return (
    <FitText
      testID={testID}
      width={width}
      size={value}
      className={`text-right font-bold ${text === null ? "text-danger" : "text-ink"}`}
    >
      {text ?? "E"}
    </FitText>
  );
}

/** The large number. A long press copies it without its commas. */
export function DisplayValue<State>(props: Props<State>): ReactElement {
  const t = useText();
  const copy = async (): Promise<void> => {
    const text = props.textOf(props.store.getState());
    if (text === null) return;
    const copied = await copyText(text.replace(/,|\.$/g, ""));
    toast(
      copied
        ? { text: t.calculator.copied(text) }
        : { text: t.calculator.copyFailed, danger: true },
    );
  };
  return (
    <Tap
      onPress={copy}
      onLongPress={copy}
      accessibilityHint={t.calculator.copyHint}
      accessibilityActions={[{ name: "copy", label: t.calculator.copy }]}
      onAccessibilityAction={copy}
      className="web:select-none"
    >
      <Digits {...props} />
    </Tap>
  );
}
