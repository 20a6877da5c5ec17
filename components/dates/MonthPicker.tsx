import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";

import { ChoiceGrid } from "@/components/base/ChoiceGrid";
import { Icon } from "@/components/base/Icon";
import { showOverlay } from "@/components/base/Overlay";
import { Sheet } from "@/components/base/Sheet";
import { Stepper } from "@/components/base/Stepper";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";
import { addMonths, dateParts, type DateRange } from "@/rules/time/calendar";

import { monthText, rangeText } from "./dateText";

interface Props {
  month: string;
  onChange: (month: string) => void;
}

function MonthSheet({ month, onChange }: Props): ReactElement {
  const t = useText();
  const [year, setYear] = useState(dateParts(month).year);
  return (
    <Sheet title={t.dates.pickMonth}>
      <Stepper
        previous={t.dates.previousYear}
        next={t.dates.nextYear}
        onStep={(by) => setYear(year + by)}
      >
        <Text className="text-base font-bold text-ink">{t.dates.year(year)}</Text>
      </Stepper>
      <ChoiceGrid
        options={Array.from({ length: 12 }, (_, n) => addMonths(`${year}-01`, n))}
        value={month}
        nameOf={(option) => t.dates.monthName(dateParts(option).month)}
        onChoose={onChange}
      />
    </Sheet>
  );
}

/** The month, with the dates that its period covers. */
export function MonthPicker({
  month,
  dates,
  onChange,
}: Props & { dates: DateRange }): ReactElement {
  const t = useText();
  return (
    <View className="mx-4 mb-2 rounded-xl bg-card px-1">
      <Stepper
        previous={t.dates.previousMonth}
        next={t.dates.nextMonth}
        onStep={(by) => onChange(addMonths(month, by))}
      >
        <Tap
          testID="period"
          role="button"
          accessibilityHint={t.dates.pickMonth}
          onPress={() => showOverlay(<MonthSheet month={month} onChange={onChange} />)}
          className="min-h-14 items-center justify-center self-stretch active:opacity-60"
        >
          <View className="flex-row items-center pl-5">
            <Text maxFontSizeMultiplier={1.5} className="text-base font-bold text-ink">
              {monthText(month, t)}
            </Text>
            <Icon name="arrow-drop-down" size={20} />
          </View>
          <Text maxFontSizeMultiplier={1.5} className="text-center text-[13px] text-muted">
            {rangeText(dates, t)}
          </Text>
        </Tap>
      </Stepper>
    </View>
  );
}
