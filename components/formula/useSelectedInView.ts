import { type RefObject, useEffect, useRef, useState } from "react";
import type { FlatList, FlatListProps } from "react-native";

import { LINE_HEIGHT } from "./LineRow";

/** Scrolls just far enough to keep the selected line in view, as when the keypad opens over it. */
export function useSelectedInView<T>(
  list: RefObject<FlatList<T> | null>,
  selected: number | null,
): Pick<FlatListProps<T>, "onScroll" | "onLayout"> {
  const scrolled = useRef(0);
  const [height, setHeight] = useState(Infinity);
  useEffect(() => {
    if (selected === null) return;
    const top = selected * LINE_HEIGHT;
    const offset = Math.min(top, Math.max(scrolled.current, top + LINE_HEIGHT - height));
    if (offset !== scrolled.current) list.current?.scrollToOffset({ offset, animated: false });
  }, [list, selected, height]);
  return {
    onScroll: ({ nativeEvent }) => {
      scrolled.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  };
}
