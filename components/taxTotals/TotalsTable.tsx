import type { ReactElement } from "react";
import { Text, useWindowDimensions, View } from "react-native";

import { useText } from "@/locales/TextProvider";
import { formatNumber } from "@/rules/number/format";
import type { TaxSplit } from "@/rules/tax/tax";
import type { TaxTotals } from "@/rules/tax/totals";
import { fitFontSize, TABULAR, useWindowSize } from "@/theme/sizing";

const COLUMNS = ["preTax", "tax", "inclusive"] as const;
const LABEL_WIDTH = 48;
const SMALLEST_FONT = 12;

interface RowProps {
  id: string;
  label: string;
  split: TaxSplit;
  /** The figures' font size, or null to list them one under another. */
  fontSize: number | null;
  isTotal?: boolean;
}

function TotalsRow({ id, label, split, fontSize, isTotal }: RowProps): ReactElement {
  const t = useText();
  const ink = isTotal ? "font-bold text-on-accent" : "text-ink";
  return (
    <View
      accessible
      className={`px-3 py-1 ${fontSize ? "flex-row items-center" : ""} ${isTotal ? "bg-accent" : ""}`}
    >
      <Text
        style={fontSize ? { width: LABEL_WIDTH } : null}
        maxFontSizeMultiplier={fontSize ? 1.1 : 0}
        className={`text-[13px] font-semibold leading-[15px] ${ink}`}
      >
        {label}
      </Text>
      {COLUMNS.map((column) => (
        <View key={column} className={fontSize ? "flex-1" : "flex-row flex-wrap items-center"}>
          {!fontSize && <Text className={`text-[13px] ${ink}`}>{t.taxTotals.columns[column]}</Text>}
          <Text
            testID={`total-${id}-${column}`}
            allowFontScaling={!fontSize}
            style={{ ...TABULAR, fontSize: fontSize ?? 15 }}
            className={`grow text-right ${ink}`}
          >
            {formatNumber(split[column])}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Columns while the figures can be read in them; with huge sums or large text, a list. */
export function TotalsTable({ totals }: { totals: TaxTotals }): ReactElement {
  const t = useText();
  const { width, textScale } = useWindowSize();
  const { fontScale } = useWindowDimensions();
  const cellWidth = (width - 58 - LABEL_WIDTH) / COLUMNS.length - 2;
  const figures = [...totals.byRate, totals.grand].flatMap((row) =>
    COLUMNS.map((column) => formatNumber(row[column])),
  );
  const fitting = Math.min(
    ...figures.map((figure) => fitFontSize(figure, cellWidth, 17 * textScale)),
  );
  const fontSize = fitting >= SMALLEST_FONT * fontScale ? fitting : null;
  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-card">
      {fontSize ? (
        <View className="flex-row px-3 pt-1.5" style={{ paddingLeft: 12 + LABEL_WIDTH }}>
          {COLUMNS.map((column) => (
            <Text
              key={column}
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-right text-xs text-muted"
            >
              {t.taxTotals.columns[column]}
            </Text>
          ))}
        </View>
      ) : null}
      {totals.byRate.map((row) => (
        <TotalsRow
          key={row.rate}
          id={`${row.rate}`}
          label={`${row.rate}%`}
          split={row}
          fontSize={fontSize}
        />
      ))}
      <TotalsRow
        isTotal
        id="grand"
        label={t.taxTotals.grandTotal}
        split={totals.grand}
        fontSize={fontSize}
      />
      {totals.byRate.map(
        ({ rate, invoiceTax }) =>
          invoiceTax && (
            <View accessible key={rate} className="flex-row items-center gap-2 px-3 py-1">
              <Text className="flex-1 text-xs text-muted">{t.taxTotals.invoice(rate)}</Text>
              <Text
                testID={`total-${rate}-invoice`}
                style={TABULAR}
                className="text-sm font-bold text-ink"
              >
                {formatNumber(invoiceTax)}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}
