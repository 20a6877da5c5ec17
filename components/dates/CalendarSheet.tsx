import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";
// The package's index would bring its agenda and timeline into the app too.
import Calendar from "react-native-calendars/src/calendar";
import type { DateData } from "react-native-calendars/src/types";

import { dismissOverlay } from "@/components/base/Overlay";
import { Sheet } from "@/components/base/Sheet";
import { Stepper } from "@/components/base/Stepper";
import { Tap } from "@/components/base/Tap";
import { useText } from "@/locales/TextProvider";
import { addMonths, monthOf } from "@/rules/time/calendar";
import { usePalette } from "@/theme/usePalette";

import { fullDayText, monthText } from "./dateText";

function Weekdays(): ReactElement {
  const t = useText();
  return (
    <View aria-hidden className="flex-row pb-1">
      {t.dates.weekdays.map((name) => (
        <Text
          key={name}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center text-xs text-muted"
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

interface DayProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, marking, onPress }: DayProps): ReactElement {
  const t = useText();
  return (
    <Tap
      role="button"
      aria-label={date && fullDayText(date.dateString, t)}
      onPress={() => onPress?.(date)}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${marking?.selected ? "bg-accent" : ""}`}
    >
      <Text
        maxFontSizeMultiplier={1.5}
        className={`text-base ${marking?.selected ? "font-bold text-on-accent" : "text-ink"}`}
      >
        {date?.day}
      </Text>
    </Tap>
  );
}

export function CalendarSheet({
  date,
  onPick,
}: {
  date: string;
  onPick: (date: string) => void;
}): ReactElement {
  const t = useText();
  const palette = usePalette();
  const [month, setMonth] = useState(monthOf(date));
  return (
    <Sheet title={t.dates.date}>
      <Stepper
        previous={t.dates.previousMonth}
        next={t.dates.nextMonth}
        onStep={(by) => setMonth(addMonths(month, by))}
      >
        <Text className="text-base font-bold text-ink">{monthText(month, t)}</Text>
      </Stepper>
      {/* Six weeks tall in every month, so that the arrows stay under the finger. */}
      <View className="-mx-4 min-h-[290px]">
        <Calendar
          key={month + palette.card}
          current={`${month}-15`}
          firstDay={1}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={Day}
          markedDates={{ [date]: { selected: true } }}
          theme={{ calendarBackground: palette.card, weekVerticalMargin: 0 }}
          onDayPress={({ dateString }) => {
            dismissOverlay();
            onPick(dateString);
          }}
        />
      </View>
    </Sheet>
  );
}
