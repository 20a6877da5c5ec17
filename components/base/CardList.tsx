import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

const CONTENT = { flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingBottom: 16 };

/** Cards 8 apart, of which only those near the screen are drawn. */
export function CardList<T>(props: FlatListProps<T>): ReactElement {
  return (
    <FlatList initialNumToRender={10} windowSize={5} contentContainerStyle={CONTENT} {...props} />
  );
}
