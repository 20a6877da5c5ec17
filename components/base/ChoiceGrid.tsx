import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import { dismissOverlay } from "./Overlay";

interface Props<T> {
  options: readonly T[];
  value: T;
  nameOf: (option: T) => string;
  onChoose: (option: T) => void;
}

/** The choices of a sheet, three to a row. Choosing one closes the sheet. */
export function ChoiceGrid<T extends string>({
  options,
  value,
  nameOf,
  onChoose,
}: Props<T>): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {options.map((option) => (
        <View key={option} className="w-1/3 p-1">
          <Button
            label={nameOf(option)}
            look={option === value ? "primary" : "plain"}
            onPress={() => {
              dismissOverlay();
              onChoose(option);
            }}
          />
        </View>
      ))}
    </View>
  );
}
