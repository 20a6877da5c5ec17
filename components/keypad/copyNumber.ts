import { toast } from "@/components/base/Toast";
import { copyText } from "@/device/clipboard";
import type { Catalogue } from "@/locales/en";
import { withCommas } from "@/rules/number/format";

/** Copies plain digits, which any other app can read, and says whether it could. */
export async function copyNumber(
  digits: string,
  { calculator }: Catalogue,
  shown: string = withCommas(digits),
): Promise<void> {
  const copied = await copyText(digits);
  toast(
    copied ? { text: calculator.copied(shown) } : { text: calculator.copyFailed, danger: true },
  );
}
