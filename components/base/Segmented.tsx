import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { Tap } from "./Tap";

export interface SegmentedProps<T> {
  /** The group's spoken name. */
  label: string;
  options: readonly T[];
  value: T;
  nameOf: (option: T) => string;
  onChange: (option: T) => void;
}

/**
 * The look of a segmented control, shared with the switches that sit on a keypad screen.
 * A face must be `collapsable={false}`: Android drops the corner radius of a view that starts
 * without a background and gains one later.
 */
export const SEGMENTS = {
  track: "flex-row rounded-xl bg-track",
  slot: "min-h-11 flex-1 p-0.5",
  face: (chosen: boolean): string =>
    `grow items-center justify-center rounded-[10px] px-0.5 ${chosen ? "bg-thumb" : ""}`,
  text: (chosen: boolean): string =>
    `text-center font-semibold ${chosen ? "text-accent" : "text-ink"}`,
};

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: SegmentedProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={SEGMENTS.track}>
      {options.map((option) => (
        <Tap
          key={option}
          role="radio"
          repeats
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`${SEGMENTS.slot} active:opacity-60`}
        >
          <View collapsable={false} className={SEGMENTS.face(option === value)}>
            <Text
              maxFontSizeMultiplier={1.5}
              className={`text-sm ${SEGMENTS.text(option === value)}`}
            >
              {nameOf(option)}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}
