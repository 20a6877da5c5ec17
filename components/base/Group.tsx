import { Children, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { Caption, SectionTitle } from "./Caption";

interface Props extends PropsWithChildren {
  title?: string;
  caption?: string;
}

/** Divided rows in one bordered box. */
export function Group({ title, caption, children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View className="overflow-hidden rounded-2xl border border-line bg-card">
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-line" : ""}>
            {row}
          </View>
        ))}
      </View>
      {caption ? <Caption>{caption}</Caption> : null}
    </View>
  );
}
