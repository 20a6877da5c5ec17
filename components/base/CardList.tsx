import type { ReactElement, Ref } from "react";
import { FlatList, type FlatListProps, View } from "react-native";

import { useWindowSize } from "@/theme/sizing";

const CONTENT = { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 };

/** A two-line card with its gap, and the least that a page's bars take. */
const ROW_HEIGHT = 74;
const BARS_HEIGHT = 180;

/** In screens: the part of the list that is drawn, and how early its next rows are asked for. */
const DRAWN = 5;
const LOAD_AHEAD = 3;

/** The list measures a separator with its row. A container's `gap` would put its spacers out. */
function Gap(): ReactElement {
  return <View className="h-2" />;
}

/** Cards 8 apart. It opens with one screenful, and draws only those near the screen. */
export function CardList<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }): ReactElement {
  const { height } = useWindowSize();
  return (
    <FlatList
      initialNumToRender={Math.ceil((height - BARS_HEIGHT) / ROW_HEIGHT)}
      windowSize={DRAWN}
      onEndReachedThreshold={LOAD_AHEAD}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={CONTENT}
      {...props}
    />
  );
}
