import type { ReactElement } from "react";
import { View } from "react-native";

import { FitText } from "@/components/base/FitText";
import { IconButton } from "@/components/base/IconButton";
import { TextAction } from "@/components/base/TextAction";
import { useText } from "@/locales/TextProvider";
import { endCorrection, useTaxTotals } from "@/state/taxTotals";
import { useWindowSize } from "@/theme/sizing";

import { enterAt, removeLine } from "./lineActions";
import { lineName } from "./lineText";

/** The bar's margins and its three buttons. */
const TAKEN_WIDTH = 164;

/** Names the line that the keys are working on. Done keeps its rate, offered or not. */
export function CorrectionBar(): ReactElement | null {
  const t = useText();
  const width = useWindowSize().width - TAKEN_WIDTH;
  const line = useTaxTotals((state) => state.correction?.line);
  const number = useTaxTotals((state) => state.correction?.number);
  if (!line || !number) return null;
  const name = lineName(line, t);
  return (
    <View testID="tax-correction" className="flex-row items-center bg-soft pr-1">
      <IconButton icon="close" label={t.common.cancel} onPress={endCorrection} />
      <View accessible className="flex-1">
        <FitText width={width} size={14} className="font-bold text-ink">
          {t.taxTotals.correcting(number)}
        </FitText>
        <FitText width={width} size={12} className="text-ink">
          {name}
        </FitText>
      </View>
      <IconButton
        icon="delete-outline"
        color="danger"
        label={t.common.delete}
        onPress={() => removeLine(line, t)}
      />
      <TextAction label={t.taxTotals.done} onPress={() => enterAt(line.rate, t)} />
    </View>
  );
}
