import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { Icon } from "@/components/base/Icon";
import { useText } from "@/locales/TextProvider";
import { formatNumber } from "@/rules/number/format";
import type { ReceiptTotals, Total, Totals } from "@/rules/tax/totals";
import { TABULAR, useWindowSize } from "@/theme/sizing";

import { fitTable, type TableFit } from "./tableFit";
import { useGutter } from "./useGutter";

const LABEL_WIDTH = 62;

/** The table's border and a row's padding, on both sides. */
const FRAME_WIDTH = 18;

interface RowProps {
  id: string;
  label: string;
  total: Total;
  fit: TableFit;
  isMain?: boolean;
}

function TotalsRow({ id, label, total, fit, isMain }: RowProps): ReactElement {
  const { isShort } = useWindowSize();
  const { fontSize, columns } = fit;
  const ink = isMain ? "font-bold text-on-accent" : "text-ink";
  return (
    <View
      className={`flex-row items-center px-2 ${isShort ? "" : "py-[3px]"} ${isMain ? "min-h-[26px] bg-accent" : ""}`}
    >
      <Text
        allowFontScaling={false}
        style={{ width: LABEL_WIDTH }}
        className={`text-[12px] font-semibold leading-[13px] ${ink}`}
      >
        {label}
      </Text>
      {columns.map(({ part, width }) => (
        <Text
          key={part}
          testID={`total-${id}-${part}`}
          allowFontScaling={false}
          style={{
            ...TABULAR,
            width,
            fontSize,
            lineHeight: Math.max(17, Math.ceil(fontSize * 1.2)),
          }}
          className={`text-right ${ink}`}
        >
          {formatNumber(total[part])}
        </Text>
      ))}
    </View>
  );
}

/** Each rate's tax as an invoice prints it. */
function InvoiceTaxes({ invoice }: { invoice: Totals }): ReactElement {
  const t = useText();
  const { isShort } = useWindowSize();
  const look = `${isShort ? "text-[11px] leading-[14px]" : "text-[13px] leading-5"} text-muted`;
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3 px-2 py-0.5">
      <Text maxFontSizeMultiplier={1.2} className={`grow ${look}`}>
        {t.taxTotals.invoiceTax}
      </Text>
      {invoice.byRate.map(({ rate, tax }) => (
        <Text key={rate} maxFontSizeMultiplier={1.2} className={look}>
          {`${rate}% `}
          <Text testID={`invoice-tax-${rate}`} style={TABULAR} className="font-bold text-ink">
            {formatNumber(tax)}
          </Text>
        </Text>
      ))}
    </View>
  );
}

/** A row for each rate, the grand total, and the invoice's figures where they differ. */
export function TotalsTable({ totals }: { totals: ReceiptTotals }): ReactElement {
  const t = useText();
  const { width, isShort, textScale } = useWindowSize();
  const gutter = useGutter();
  const { perLine, invoice } = totals;
  const fit = fitTable(
    [...perLine.byRate, perLine.grand, ...(invoice ? [invoice.grand] : [])],
    width - 2 * gutter - FRAME_WIDTH - LABEL_WIDTH,
    (isShort ? 15 : 18) * textScale,
  );
  return (
    <View className="overflow-hidden rounded-xl border border-line bg-card">
      <View className={`flex-row items-center px-2 ${isShort ? "pt-0.5" : "pt-1.5"}`}>
        <View style={{ width: LABEL_WIDTH }} className="items-start">
          <Icon name="content-copy" color="accent" size={14} />
        </View>
        {fit.columns.map((column) => (
          <View key={column.part} style={{ width: column.width }}>
            <FitText width={column.width} size={12} className="text-right text-muted">
              {t.taxTotals.parts[column.part]}
            </FitText>
          </View>
        ))}
      </View>
      {perLine.byRate.map((row) => (
        <TotalsRow
          key={row.rate}
          id={`${row.rate}`}
          label={t.taxTotals.atRate(row.rate)}
          total={row}
          fit={fit}
        />
      ))}
      <TotalsRow isMain id="grand" label={t.taxTotals.grandTotal} total={perLine.grand} fit={fit} />
      {invoice && (
        <View className="mt-px">
          <TotalsRow
            isMain
            id="invoice"
            label={t.taxTotals.invoiceRow}
            total={invoice.grand}
            fit={fit}
          />
          <InvoiceTaxes invoice={invoice} />
        </View>
      )}
    </View>
  );
}
