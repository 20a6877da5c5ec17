import type { ReactElement, Ref } from "react";
import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  View,
} from "react-native";

import { useWindowSize } from "@/theme/sizing";

const CONTENT = { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 8 };

/** A two-line card with its gap, and the least that a page's bars take. */
const ROW_HEIGHT = 74;
const BARS_HEIGHT = 180;

/** In screens: the part of the list that is drawn, and how early its next rows are asked for. */
const DRAWN = 5;
const LOAD_AHEAD = 3;

/**
 * A card with the gap under it, since the list's spacers would not count a container's `gap`. A
 * browser measures a covered screen's rows as 0, which would lose the list its place.
 */
function Row({ children, onLayout, onFocusCapture }: CellRendererProps<unknown>): ReactElement {
  return (
    <View
      className="pb-2"
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      {...{ onFocusCapture }}
    >
      {children}
    </View>
  );
}

/** A browser reports a scroll once more after it ends, and as 0 if the screen is covered by then. */
function scroller({ onScroll, ...props }: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

/** Cards 8 apart. It opens with one screenful, and draws only those near the screen. */
export function CardList<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }): ReactElement {
  const { height } = useWindowSize();
  return (
    <FlatList
      initialNumToRender={Math.ceil((height - BARS_HEIGHT) / ROW_HEIGHT)}
      windowSize={DRAWN}
      onEndReachedThreshold={LOAD_AHEAD}
      CellRendererComponent={Row}
      renderScrollComponent={scroller}
      contentContainerStyle={CONTENT}
      {...props}
    />
  );
}
