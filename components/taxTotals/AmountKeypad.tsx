import type { ReactElement } from "react";

import { faceOf, type KeyFace } from "@/components/keypad/faces";
import type { Grid } from "@/components/keypad/grid";
import { Keypad } from "@/components/keypad/Keypad";
import type { Catalogue } from "@/locales/en";
import { useText } from "@/locales/TextProvider";
import type { AmountKey } from "@/rules/tax/amountEntry";
import { TAX_RATES, type TaxRate } from "@/rules/tax/tax";
import { useSettings } from "@/state/settings";
import { typeAmount, useTaxTotals } from "@/state/taxTotals";

import { enterAt } from "./lineActions";

type RateKey = `add-${TaxRate}`;
type PadKey = AmountKey | RateKey;

const RATE_KEYS = TAX_RATES.map((rate): RateKey => `add-${rate}`);

/** The extra rate takes half of ×, so that no other key moves. */
function gridWith(extraRate: TaxRate | null): Grid<PadKey> {
  const hasExtra = extraRate !== null && !TAX_RATES.includes(extraRate);
  return {
    rows: [
      ["7", "8", "9", "backspace", "c"],
      ["4", "5", "6", "multiply", hasExtra ? `add-${extraRate}` : "multiply"],
      ["1", "2", "3", ...RATE_KEYS],
      ["0", "00", "sign", ...RATE_KEYS],
    ],
  };
}

function isRateKey(key: PadKey): key is RateKey {
  return key.startsWith("add-");
}

function rateOf(key: RateKey): TaxRate {
  return Number(key.slice("add-".length));
}

/** Digits, and a key for each rate, which enters the line. */
export function AmountKeypad(): ReactElement {
  const t = useText();
  const extraRate = useSettings((settings) => settings.extraRate);
  const isCorrecting = useTaxTotals((state) => state.correction !== null);
  const face = (key: PadKey, text: Catalogue): KeyFace => {
    if (!isRateKey(key)) return faceOf(key, text);
    const spoken = isCorrecting ? text.taxTotals.correctAt : text.taxTotals.addAt;
    return { label: `${rateOf(key)}%`, spoken: spoken(rateOf(key)), look: "main", sizedAs: "00%" };
  };
  const press = (key: PadKey): void => (isRateKey(key) ? enterAt(rateOf(key), t) : typeAmount(key));
  return <Keypad grid={gridWith(extraRate)} faceOf={face} share={0.29} onKey={press} />;
}
