import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { chipLook, CHIP_PADDING } from "@/components/base/Chip";
import { fitFontSize, TABULAR } from "@/theme/sizing";

import { useDisplaySizes } from "./DisplayCard";

interface Props {
  /** What the number is, or what went wrong. Empty for neither. */
  status: string;
  danger: boolean;
  /** The number in another form. */
  reading: string;
  testID: string;
}

/** The line under the large number. Its height never changes, and a key only changes its texts. */
export function DisplayFooter({ status, danger, reading, testID }: Props): ReactElement {
  const { width, line, lineHeight } = useDisplaySizes();
  const fontSize = fitFontSize(status + reading, width - CHIP_PADDING, line);
  const statusSize = Math.min(fontSize, Math.round(line * 0.85));
  return (
    <View style={{ height: lineHeight }} className="flex-row items-center web:[contain:strict]">
      <Text
        testID="display-status"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ ...TABULAR, fontSize: statusSize, lineHeight: lineHeight - 2 }}
        className={status ? chipLook(danger) : "bg-card text-ink"}
      >
        {status}
      </Text>
      <Text
        testID={testID}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ ...TABULAR, fontSize, lineHeight }}
        className="flex-1 text-right text-muted"
      >
        {reading}
      </Text>
    </View>
  );
}
