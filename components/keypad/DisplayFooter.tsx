import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/base/Chip";
import { FitText } from "@/components/base/FitText";

import { useDisplaySizes } from "./DisplayCard";

interface Props {
  /** What the number is, or what went wrong. */
  status: { text: string; danger?: boolean } | null;
  /** The number in another form. */
  reading: string;
  testID: string;
}

/** The share of the line that a status may take beside a reading. */
const STATUS_SHARE = 0.42;

/** The line under the large number. Its height never changes. */
export function DisplayFooter({ status, reading, testID }: Props): ReactElement {
  const { width, line, lineHeight } = useDisplaySizes();
  const statusWidth = status ? width * (reading ? STATUS_SHARE : 1) : 0;
  return (
    <View style={{ height: lineHeight }} className="flex-row items-center">
      {status && (
        <Chip
          testID="display-status"
          text={status.text}
          danger={status.danger}
          width={statusWidth}
        />
      )}
      <FitText
        testID={testID}
        width={width - statusWidth}
        size={line}
        className="flex-1 text-right text-muted"
      >
        {reading}
      </FitText>
    </View>
  );
}
