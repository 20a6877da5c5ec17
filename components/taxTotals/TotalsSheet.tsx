import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Group } from "@/components/base/Group";
import { IconButton } from "@/components/base/IconButton";
import { dismissOverlay } from "@/components/base/Overlay";
import { Segmented } from "@/components/base/Segmented";
import { Sheet } from "@/components/base/Sheet";
import { toast } from "@/components/base/Toast";
import { copyNumber } from "@/components/keypad/copyNumber";
import { useText } from "@/locales/TextProvider";
import { Decimal, fitDisplay } from "@/rules/number/decimal";
import { formatNumber } from "@/rules/number/format";
import { type ReceiptTotals, type Total, TOTAL_PARTS, type TotalPart } from "@/rules/tax/totals";
import { sendToCalculator } from "@/state/calculator";
import { TABULAR } from "@/theme/sizing";

interface RowProps {
  name: string;
  yen: number;
  onSent: () => void;
}

function FigureRow({ name, yen, onSent }: RowProps): ReactElement {
  const t = useText();
  const copy = (): void => {
    dismissOverlay();
    void copyNumber(String(yen), t);
  };
  const send = (): void => {
    dismissOverlay();
    if (!fitDisplay(new Decimal(yen))) return toast({ text: t.taxTotals.tooLarge, danger: true });
    sendToCalculator(String(yen));
    onSent();
  };
  return (
    <View className="flex-row items-center pl-3">
      <View accessible className="flex-1 flex-row flex-wrap items-center gap-x-2 pr-1">
        <Text className="max-w-full text-sm text-ink">{name}</Text>
        <Text style={TABULAR} className="max-w-full grow text-right text-base font-bold text-ink">
          {formatNumber(yen)}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        color="accent"
        size={20}
        label={t.taxTotals.copy(name)}
        onPress={copy}
      />
      <IconButton icon="calculate" color="accent" label={t.taxTotals.send(name)} onPress={send} />
    </View>
  );
}

/** One column of the table in full, each figure ready to be copied or sent to the calculator. */
export function TotalsSheet({
  totals,
  onSent,
}: {
  totals: ReceiptTotals;
  onSent: () => void;
}): ReactElement {
  const { taxTotals: words, common } = useText();
  const [part, setPart] = useState<TotalPart>("inclusive");
  const { perLine, invoice } = totals;
  const rows: [string, Total][] = [[words.grandTotal, perLine.grand]];
  if (invoice) rows.push([words.invoice, invoice.grand]);
  for (const row of perLine.byRate) rows.push([words.atRate(row.rate), row]);
  for (const row of invoice?.byRate ?? []) rows.push([words.invoiceAt(row.rate), row]);
  return (
    <Sheet title={words.totalsHint}>
      <Segmented
        label={words.part}
        options={TOTAL_PARTS}
        value={part}
        nameOf={(option) => words.parts[option]}
        onChange={setPart}
      />
      <Group>
        {rows.map(([name, total]) => (
          <FigureRow key={name} name={name} yen={total[part]} onSent={onSent} />
        ))}
      </Group>
      <Button label={common.close} look="plain" onPress={dismissOverlay} />
    </Sheet>
  );
}
