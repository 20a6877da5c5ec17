import type { ReactElement } from "react";

import { announce } from "@/components/base/announce";
import { toast } from "@/components/base/Toast";
import { faceOf, type KeyFace } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import { formatNumber } from "@/rules/number/format";
import type { AmountKey } from "@/rules/tax/amountEntry";
import { TAX_RATES, type TaxRate } from "@/rules/tax/tax";
import { MAX_TAX_LINES } from "@/rules/tax/totals";
import { addLine, typeAmount } from "@/state/taxTotals";

import { lineName } from "./lineName";

type RateKey = `add-${TaxRate}`;

const RATE_KEYS = TAX_RATES.map((rate): RateKey => `add-${rate}`);

const GRID: Grid<AmountKey | RateKey> = {
  rows: [
    ["7", "8", "9", "backspace", "c"],
    ["4", "5", "6", ...RATE_KEYS],
    ["1", "2", "3", ...RATE_KEYS],
    ["0", "00", "sign", ...RATE_KEYS],
  ],
};

function isRateKey(key: string): key is RateKey {
  return key.startsWith("add-");
}

function rateOf(key: RateKey): TaxRate {
  return Number(key.slice("add-".length)) as TaxRate;
}

function amountFace(key: AmountKey | RateKey, t: Catalogue): KeyFace {
  if (!isRateKey(key)) return faceOf(key, t);
  return {
    label: `${rateOf(key)}%`,
    spoken: t.taxTotals.addAt(rateOf(key)),
    look: "main",
    sizedAs: "00%",
  };
}

/** Digits, and one tall key for each rate, which adds the line. */
export function AmountKeypad(): ReactElement {
  const t = useText();
  const press = (key: AmountKey | RateKey): void => {
    if (!isRateKey(key)) return typeAmount(key);
    const added = addLine(rateOf(key));
    if (added === "full")
      toast({ text: t.taxTotals.full(formatNumber(MAX_TAX_LINES)), danger: true });
    else if (added) announce(lineName(added, t));
  };
  return <Keypad grid={GRID} faceOf={amountFace} share={0.29} onKey={press} />;
}
