import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { AboveKeyboard, FieldScroll } from "./keyboard";

export const SCROLL_CONTENT = { gap: 16, padding: 16, paddingTop: 4 };

/** Room under the focused field for its error. */
const ERROR_ROOM = 56;

export function ButtonBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-line bg-page px-4 py-2">
      {children}
    </View>
  );
}

/** Scrolling fields over a bar of buttons. The keyboard hides neither the focused field nor them. */
export function Form({
  buttons,
  children,
}: PropsWithChildren<{ buttons?: ReactNode }>): ReactElement {
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <FieldScroll
        bottomOffset={barHeight + ERROR_ROOM}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT}
      >
        {children}
      </FieldScroll>
      {buttons ? (
        <AboveKeyboard>
          <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
            <ButtonBar>{buttons}</ButtonBar>
          </View>
        </AboveKeyboard>
      ) : null}
    </>
  );
}
