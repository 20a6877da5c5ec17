import type { View } from "react-native";

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a view is now, in the coordinates of a touch's `pageX` and `pageY`. */
export function pageFrame(view: View): Frame | null {
  let frame: Frame | null = null;
  // The New Architecture answers before `measure` returns.
  view.measure((_left, _top, width, height, x, y) => {
    frame = { x, y, width, height };
  });
  return frame;
}
