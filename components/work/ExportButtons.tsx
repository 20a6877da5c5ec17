import type { ReactElement } from "react";

import { Button } from "@/components/base/Button";
import { ButtonBar } from "@/components/base/Form";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { entriesCsv } from "@/data/csv";
import { share } from "@/device/files/share";
import type { OutgoingFile } from "@/device/files/types";
import { useText } from "@/locales/TextProvider";
import { fileSafe } from "@/rules/fileName";
import type { PeriodView } from "@/state/period";

import { shareText, type SummaryWords } from "./summaryText";

export function ExportButtons({
  view,
  words,
}: {
  view: PeriodView;
  words: SummaryWords;
}): ReactElement {
  const t = useText();
  const once = useSingleTap();
  const { person, month, hours } = view;
  const send = (kind: OutgoingFile["kind"], text: string): Promise<void> =>
    once(async () => {
      const outcome = await share({ name: `${month}_${fileSafe(person.name)}`, kind, text });
      if (outcome !== "offered") toast({ text: t.sharing[outcome], danger: true });
    });
  const disabled = hours.rows.length === 0;
  return (
    <ButtonBar>
      <Button
        grow
        look="soft"
        label={t.summary.shareText}
        disabled={disabled}
        onPress={() => send("txt", shareText(view, words, t))}
      />
      <Button
        grow
        label={t.summary.saveCsv}
        disabled={disabled}
        onPress={() => send("csv", entriesCsv(t.summary.csvHeader, person.name, hours.rows))}
      />
    </ButtonBar>
  );
}
