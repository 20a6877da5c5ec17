import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";

import { TABULAR } from "@/theme/sizing";

import { Tap } from "./Tap";

interface Props {
  title: string;
  detail?: string;
  warning?: string;
  amount?: string;
  /** A word or figure under the amount. */
  mark?: string;
  /** An icon or a button of its own, at the right edge. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** One record in a list. */
export function ListCard({
  title,
  detail,
  warning,
  amount,
  mark,
  trailing,
  onPress,
  testID,
}: Props): ReactElement {
  const body = (
    <>
      <View className="grow basis-2/5">
        <Text numberOfLines={3} style={TABULAR} className="text-base text-ink">
          {title}
        </Text>
        {detail ? (
          <Text numberOfLines={2} className="text-[13px] text-muted">
            {detail}
          </Text>
        ) : null}
        {warning ? <Text className="text-[13px] font-semibold text-danger">{warning}</Text> : null}
      </View>
      {amount ? (
        <Text style={TABULAR} className="ml-auto max-w-full text-right text-lg font-bold text-ink">
          {amount}
          {mark ? <Text className="text-[13px] text-accent">{`\n${mark}`}</Text> : null}
        </Text>
      ) : null}
    </>
  );
  const layout = "min-h-14 flex-1 flex-row flex-wrap content-center items-center gap-x-3 px-4 py-3";
  return (
    <View testID={testID} className="flex-row items-center overflow-hidden rounded-lg bg-card">
      {onPress ? (
        <Tap role="button" onPress={onPress} className={`${layout} active:bg-pressed`}>
          {body}
        </Tap>
      ) : (
        <View accessible className={layout}>
          {body}
        </View>
      )}
      {trailing ? <View className="pr-1">{trailing}</View> : null}
    </View>
  );
}
