import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// A browser keeps the focused field in view by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardRoot } from "react";

export function FieldScroll({
  bottomOffset,
  ...props
}: ScrollViewProps & { bottomOffset: number }): ReactElement {
  return <ScrollView {...props} />;
}
