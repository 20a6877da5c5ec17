import { type ReactElement, type ReactNode, useState } from "react";
import { Text, TextInput, type TextInputProps, View } from "react-native";

import { TABULAR } from "@/theme/sizing";
import { usePalette } from "@/theme/usePalette";

import { Chip } from "./Chip";

export interface FieldProps extends TextInputProps {
  label: string;
  /** A unit or a note after the text. */
  suffix?: string;
  badge?: string;
  error?: string;
  /** A button at the right edge. */
  trailing?: ReactNode;
}

/** A row of a form: its label, its text and, beside them, what is wrong. */
export function Field({
  label,
  suffix,
  badge,
  error,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const tone = error ? "text-danger" : focused ? "text-accent" : "text-muted";
  return (
    <View className={`border-l-4 pl-3 pt-2 ${focused ? "border-accent" : "border-card"}`}>
      <View className="min-h-5 flex-row flex-wrap items-center gap-x-2 pr-4">
        <Text aria-hidden className={`text-[13px] font-medium ${tone}`}>
          {label}
        </Text>
        {badge ? <Chip text={badge} /> : null}
      </View>
      <View className={`flex-row items-center gap-2 ${trailing ? "pr-1" : "pr-4"}`}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          autoCorrect={false}
          autoComplete="off"
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          style={TABULAR}
          className={`min-h-11 min-w-0 flex-1 px-0 py-2 text-[18px] web:outline-none ${badge ? "font-bold text-accent" : "text-ink"}`}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? <Text className="shrink text-sm text-muted">{suffix}</Text> : null}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" className="pb-2 pr-4 text-[13px] leading-[18px] text-danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
