import type { ReactElement } from "react";
import { Text } from "react-native";

import { useText } from "@/locales/TextProvider";
import { useNewTrialDays } from "@/state/access";
import { useWindowSize } from "@/theme/sizing";

/** On a smaller window the display leaves three lines of the smallest readable text. */
const ROOMY = { width: 375, height: 800 };

/** The trial's terms, during the app's first launch only. It takes no touches. */
export function TrialNotice(): ReactElement | null {
  const t = useText();
  const days = useNewTrialDays();
  const { width, height } = useWindowSize();
  if (days === null) return null;
  const roomy = width >= ROOMY.width && height >= ROOMY.height;
  return (
    <Text
      testID="trial-notice"
      maxFontSizeMultiplier={roomy ? 1.3 : 1}
      className={`text-muted ${roomy ? "text-[13px] leading-[18px]" : "text-[11px] leading-[15px]"}`}
    >
      {t.purchase.trialTerms(days)}
    </Text>
  );
}
