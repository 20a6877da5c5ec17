import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { useText } from "@/locales/TextProvider";

import { type Message, Notice } from "./Notice";
import { TextAction } from "./TextAction";

interface ToastMessage extends Message {
  /** Takes back what the message reports. */
  undo?: () => void;
}

let offersUndo = false;

/** A passing message at the top. A failure, or an offer to undo, stays long enough to be used. */
export function toast(message: ToastMessage): void {
  const visibilityTime = message.danger || message.undo ? 8000 : 2000;
  offersUndo = message.undo !== undefined;
  Toast.show({ type: "notice", props: message, visibilityTime });
}

/** An offer to undo belongs to the screen that made it. */
export function withdrawUndo(): void {
  if (offersUndo) Toast.hide();
  offersUndo = false;
}

/** Touches go through all of it but Undo, so it never swallows a key or the back button. */
function ToastCard({ undo, ...message }: ToastMessage): ReactElement {
  const t = useText();
  const takeBack = (): void => {
    Toast.hide();
    undo?.();
  };
  return (
    <View testID="toast" pointerEvents="box-none" className="w-full max-w-md px-4">
      <View
        pointerEvents="box-none"
        className={`flex-row items-center rounded-xl border border-line ${message.danger ? "bg-danger-soft" : "bg-soft"}`}
      >
        <View pointerEvents="none" className="flex-1">
          <Notice {...message} />
        </View>
        {undo && <TextAction label={t.common.undo} onPress={takeBack} />}
      </View>
    </View>
  );
}

const CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastMessage)} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={insets.top + 4} swipeable={false} />;
}
