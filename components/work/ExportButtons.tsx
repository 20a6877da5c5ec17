import type { ReactElement } from "react";

import { Button } from "@/components/base/Button";
import { ButtonBar } from "@/components/base/Form";
import { toast } from "@/components/base/Toast";
import { useSingleTap } from "@/components/base/useSingleTap";
import { entriesCsv } from "@/data/csv";
import { shareFile, shareMessage } from "@/device/files/share";
import type { ShareOutcome } from "@/device/files/types";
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
  const name = `${month}_${fileSafe(person.name)}`;
  const shareCsv = (): Promise<ShareOutcome> => {
    const text = entriesCsv(t.summary.csvHeader, person.name, hours.rows);
    return shareFile({ name, kind: "csv", fill: (append) => append(text) });
  };
  const send = (share: () => Promise<ShareOutcome>): Promise<void> =>
    once(async () => {
      const outcome = await share();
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
        onPress={() => send(() => shareMessage(name, shareText(view, words, t)))}
      />
      <Button grow label={t.summary.saveCsv} disabled={disabled} onPress={() => send(shareCsv)} />
    </ButtonBar>
  );
}
