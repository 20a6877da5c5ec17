import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { type SegmentedProps, SEGMENTS } from "@/components/base/Segmented";
import { tick } from "@/device/haptics";
import { useWindowSize } from "@/theme/sizing";

import type { Target } from "./fingers";
import { cellAt, cellsOf } from "./grid";
import { activation } from "./host";
import { usePad } from "./TouchSurface";

interface Props<T> extends SegmentedProps<T> {
  /** Each option's test id is this, a dash and the option. */
  name: string;
  width: number;
}

/** A segmented control that acts like a key, so that it takes its turn between overlapping fingers. */
export function PadSwitch<T extends string | number>({
  name,
  width,
  label,
  options,
  value,
  nameOf,
  onChange,
}: Props<T>): ReactElement {
  const { textScale } = useWindowSize();
  const targetOf = (option: T): Target => ({
    press: () => {
      onChange(option);
      tick();
    },
    shade: () => undefined,
  });
  const cells = cellsOf({ rows: [options] });
  const pad = usePad((x, y) => {
    const cell = cellAt(cells, x, y);
    return cell ? targetOf(cell.key) : null;
  });
  return (
    <View
      {...pad}
      testID={name}
      role="radiogroup"
      aria-label={label}
      style={{ width }}
      className={`${SEGMENTS.track} web:select-none`}
    >
      {options.map((option) => (
        <View
          key={option}
          testID={`${name}-${option}`}
          role="radio"
          aria-label={nameOf(option)}
          aria-checked={option === value}
          className={SEGMENTS.slot}
          {...activation(targetOf(option))}
        >
          <View collapsable={false} className={SEGMENTS.face(option === value)}>
            <FitText
              width={width / options.length - 8}
              size={15 * textScale}
              className={SEGMENTS.text(option === value)}
            >
              {nameOf(option)}
            </FitText>
          </View>
        </View>
      ))}
    </View>
  );
}
