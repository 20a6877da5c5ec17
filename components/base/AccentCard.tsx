import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { TABULAR, useWindowSize } from "@/theme/sizing";

import { FitText } from "./FitText";

interface Figure {
  label: string;
  value: string;
  testID?: string;
}

/** A screen's main figure, with lesser ones below it. */
export function AccentCard({
  main,
  others = [],
}: {
  main: Figure;
  others?: readonly Figure[];
}): ReactElement {
  const { width, textScale } = useWindowSize();
  return (
    <View className="gap-3 rounded-2xl bg-accent p-4">
      <View accessible>
        <Text className="text-sm text-on-accent">{main.label}</Text>
        <FitText
          testID={main.testID}
          width={width - 64}
          size={32 * textScale}
          className="font-bold text-on-accent"
        >
          {main.value}
        </FitText>
      </View>
      {others.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-6 gap-y-2">
          {others.map(({ label, value, testID }) => (
            <View accessible key={label} className="max-w-full">
              <Text className="text-sm text-on-accent">{label}</Text>
              <Text testID={testID} style={TABULAR} className="text-lg font-bold text-on-accent">
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
