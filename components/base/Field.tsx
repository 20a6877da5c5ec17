import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, Text, TextInput, type TextInputProps, View } from "react-native";

import { TABULAR } from "@/theme/sizing";
import { usePalette } from "@/theme/usePalette";

import { Chip } from "./Chip";
import { useAnnounceOnPause } from "./typingPause";

export interface FieldProps extends TextInputProps {
  label: string;
  prefix?: string;
  /** A unit or a note after the text. */
  suffix?: string;
  badge?: string;
  error?: string;
  /** A button at the right edge. */
  trailing?: ReactNode;
  /** Each rise of this count brings the focus, and so the view, to the field. */
  focusRequests?: number;
}

/**
 * Android paints the selection colour as given, over the text. Its `selectTextOnFocus` also selects
 * all at the next layout, so that a field moved by typing would lose the digits typed so far.
 */
const IS_ANDROID = Platform.OS === "android";

/** A row of a form: its label, its text and, beside them, what is wrong. */
export function Field({
  label,
  prefix,
  suffix,
  badge,
  error,
  trailing,
  focusRequests,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useEffect(() => {
    if (focusRequests) ref.current?.focus();
  }, [focusRequests]);
  useAnnounceOnPause(error && `${label}: ${error}`);
  const tone = error ? "text-danger" : focused ? "text-accent" : "text-muted";
  return (
    <View className={`border-l-4 pl-3 pt-1.5 ${focused ? "border-accent" : "border-card"}`}>
      <View className="min-h-6 flex-row flex-wrap content-center items-center gap-x-1.5 pr-1">
        <Text aria-hidden className={`text-[13px] font-medium ${tone}`}>
          {label}
        </Text>
        {badge ? <Chip text={badge} /> : null}
      </View>
      <View className={`flex-row items-center gap-2 ${trailing ? "pr-1" : "pr-4"}`}>
        {prefix ? <Text className="text-xl font-semibold text-accent">{prefix}</Text> : null}
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error}
          autoCorrect={false}
          autoComplete="off"
          placeholderTextColor={palette.muted}
          selectionColor={IS_ANDROID ? palette.selection : palette.accent}
          cursorColor={palette.accent}
          selectionHandleColor={palette.accent}
          selectTextOnFocus={selectTextOnFocus && !IS_ANDROID}
          style={TABULAR}
          // The web export turns Tailwind's placeholder reset into a pale grey for the empty field itself.
          className={`min-h-11 min-w-0 flex-1 px-0 py-2 text-[18px] web:outline-none web:placeholder-shown:text-muted ${badge ? "font-bold text-accent" : "text-ink"}`}
          onFocus={(event) => {
            setFocused(true);
            if (selectTextOnFocus && IS_ANDROID)
              ref.current?.setSelection(0, input.value?.length ?? 0);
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
