import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Text, View } from "react-native";

import { announce } from "./announce";
import { Icon } from "./Icon";

export interface Message {
  text: string;
  /** The details, such as what went wrong, under the text. */
  cause?: string;
  danger?: boolean;
}

/** A message that stays on screen, and is spoken when it appears. */
export function Notice({
  text,
  cause,
  danger,
  children,
}: PropsWithChildren<Message>): ReactElement {
  useEffect(() => announce(cause ? `${text} ${cause}` : text), [text, cause]);
  return (
    <View className={`flex-row gap-2 rounded-xl p-3 ${danger ? "bg-danger-soft" : "bg-soft"}`}>
      <Icon
        name={danger ? "error-outline" : "info-outline"}
        color={danger ? "danger" : "accent"}
        size={20}
      />
      <View className="flex-1 gap-1">
        <Text maxFontSizeMultiplier={1.6} className="text-sm font-medium text-ink">
          {text}
        </Text>
        {cause ? (
          <Text maxFontSizeMultiplier={1.6} className="text-sm text-ink">
            {cause}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
