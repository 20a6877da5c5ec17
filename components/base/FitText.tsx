import type { ReactElement } from "react";
import { Text } from "react-native";

import { fitFontSize, TABULAR } from "@/theme/sizing";

interface Props {
  children: string;
  /** The room for the text. */
  width: number;
  /** The font size while it fits, with the user's text size already applied. */
  size: number;
  className: string;
  testID?: string;
}

/** One whole line that shrinks to fit. Its height follows `size`, so shrinking moves nothing. */
export function FitText({ children, width, size, className, testID }: Props): ReactElement {
  const style = {
    ...TABULAR,
    fontSize: fitFontSize(children, width, size),
    lineHeight: Math.ceil(size * 1.25),
  };
  return (
    <Text
      testID={testID}
      numberOfLines={1}
      allowFontScaling={false}
      style={style}
      className={className}
    >
      {children}
    </Text>
  );
}
