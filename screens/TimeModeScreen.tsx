import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Segmented } from "@/components/base/Segmented";
import { Page } from "@/components/shell/Page";
import { StorageMark } from "@/components/shell/StorageMark";
import { ShiftPane } from "@/components/time/ShiftPane";
import { TimePane } from "@/components/time/TimePane";
import { useText } from "@/locales/TextProvider";

const PANES = ["keypad", "shift"] as const;

export function TimeModeScreen(): ReactElement {
  const t = useText();
  const [pane, setPane] = useState<(typeof PANES)[number]>("keypad");
  return (
    <Page hasKeypad title={t.screens.TimeMode} action={<StorageMark width={96} />}>
      <View className="px-4 pb-2">
        <Segmented
          label={t.screens.TimeMode}
          options={PANES}
          value={pane}
          nameOf={(name) => t.time.tabs[name]}
          onChange={setPane}
        />
      </View>
      {pane === "keypad" ? <TimePane /> : <ShiftPane />}
    </Page>
  );
}
