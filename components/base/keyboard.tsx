import type { PropsWithChildren, ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function KeyboardRoot({ children }: PropsWithChildren): ReactElement {
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/** Keeps the focused field `bottomOffset` above the keyboard. */
export function FieldScroll(props: ScrollViewProps & { bottomOffset: number }): ReactElement {
  return <KeyboardAwareScrollView {...props} />;
}

/** Rides on top of the keyboard, which covers the home bar's inset. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: insets.bottom }}>{children}</KeyboardStickyView>;
}
