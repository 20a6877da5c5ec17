import type { ReactElement } from "react";
import { View } from "react-native";

import { chipLook, CHIP_PADDING } from "@/components/base/Chip";
import { FitText } from "@/components/base/FitText";

import { useDisplaySizes } from "./DisplayCard";

interface Props {
  /** What the number is, or what went wrong. Empty for neither. */
  status: string;
  danger: boolean;
  /** The number in another form. */
  reading: string;
  testID: string;
}

/** The share of the line that a status may take beside a reading. */
const STATUS_SHARE = 0.42;

/** The line under the large number. Its height never changes, and a key only changes its texts. */
export function DisplayFooter({ status, danger, reading, testID }: Props): ReactElement {
  const { width, line, lineHeight } = useDisplaySizes();
  const statusWidth = width * (reading ? STATUS_SHARE : 1);
  return (
    <View style={{ height: lineHeight }} className="flex-row items-center">
      <FitText
        testID="display-status"
        width={statusWidth - CHIP_PADDING}
        size={line * 0.85}
        className={status ? chipLook(danger) : "bg-card text-ink"}
      >
        {status}
      </FitText>
      <FitText
        testID={testID}
        width={status ? width - statusWidth : width}
        size={line}
        className="flex-1 text-right text-muted"
      >
        {reading}
      </FitText>
    </View>
  );
}
