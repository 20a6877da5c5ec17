import type { View, ViewProps } from "react-native";

import type { Target } from "./fingers";
import type { Frame } from "./host";

function elementOf(view: View): HTMLElement {
  return view as unknown as HTMLElement;
}

/** The web's `measure` answers a turn later, too late for the touch. The page never scrolls. */
export function pageFrame(view: View): Frame | null {
  return view.getBoundingClientRect();
}

export function setOpacity(view: View, opacity: number): void {
  elementOf(view).style.opacity = String(opacity);
}

/** The ways to press a key without touching it: a mouse, a keyboard or a screen reader. */
export function activation({ press, shade }: Target): ViewProps {
  const handlers = {
    onPointerDown: (event: PointerEvent): void => {
      if (event.pointerType !== "mouse" || event.button !== 0) return;
      press();
      shade(true);
      window.addEventListener("pointerup", () => shade(false), { once: true });
    },
    // A clicked key takes no focus, so that Enter is still `=`.
    onMouseDown: (event: MouseEvent): void => {
      event.preventDefault();
      blur();
    },
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== "Enter" && event.key !== " ") return;
      event.preventDefault();
      press();
    },
    // The click that follows a touch or a mouse press has a count, and has been served.
    onClick: (event: MouseEvent): void => {
      if (event.detail === 0) press();
    },
  };
  return { tabIndex: 0, ...(handlers as object) };
}

function blur(): void {
  (document.activeElement as HTMLElement | null)?.blur();
}

/** The keys that a typed character stands for, of which the first that the keypad has counts. */
const TYPED: Record<string, readonly string[]> = {
  ".": ["point"],
  "+": ["add"],
  "-": ["subtract", "sign"],
  "*": ["multiply"],
  x: ["multiply"],
  "/": ["divide"],
  "%": ["percent"],
  "=": ["equals"],
  Enter: ["equals"],
  Backspace: ["backspace"],
  Delete: ["c"],
  Escape: ["ac", "c"],
};

/** Lets a keyboard work the keypad while it is in view. `press` says whether it has such a key. */
export function onTyping(keypad: View, press: (key: string) => boolean): () => void {
  const listener = (event: KeyboardEvent): void => {
    const [pad, target] = [elementOf(keypad), event.target as HTMLElement];
    const isCovered = !pad.offsetParent || pad.closest("[aria-hidden=true]");
    const isForFocused =
      event.key === "Enter" ? target !== document.body : target.matches("input, textarea");
    if (isCovered || isForFocused || event.ctrlKey || event.metaKey || event.altKey) return;
    const keys = /^\d$/.test(event.key) ? [event.key] : (TYPED[event.key] ?? []);
    if (!keys.some(press)) return;
    event.preventDefault();
    blur();
  };
  window.addEventListener("keydown", listener);
  return () => window.removeEventListener("keydown", listener);
}
