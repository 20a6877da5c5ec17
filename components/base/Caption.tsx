import type { ReactElement } from "react";
import { Text } from "react-native";

/** A muted line that explains what is above it. */
export function Caption({ children }: { children: string }): ReactElement {
  return <Text className="px-1 text-[13px] leading-[18px] text-muted">{children}</Text>;
}

/** A muted heading over a group or a day's cards. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" className="px-1 text-sm font-semibold text-muted">
      {children}
    </Text>
  );
}
