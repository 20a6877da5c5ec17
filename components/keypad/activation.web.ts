import type { ViewProps } from "react-native";

import type { Release } from "./TouchSurface";

/** The ways to press a key without touching it: a mouse, a keyboard or a screen reader. */
export function activation(press: () => Release): ViewProps {
  const handlers = {
    onPointerDown: (event: PointerEvent): void => {
      if (event.pointerType !== "mouse" || event.button !== 0) return;
      window.addEventListener("pointerup", press(), { once: true });
    },
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== "Enter" && event.key !== " ") return;
      event.preventDefault();
      press()();
    },
    // The click that follows a touch or a mouse press has a count, and has been served.
    onClick: (event: MouseEvent): void => {
      if (event.detail === 0) press()();
    },
  };
  return { tabIndex: 0, ...(handlers as object) };
}
