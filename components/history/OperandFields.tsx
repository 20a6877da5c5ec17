import { type ReactElement, useState } from "react";

import { Button } from "@/components/base/Button";
import { Group } from "@/components/base/Group";
import { NumberField, SIGNED_KEYBOARD } from "@/components/form/ReadField";
import { TimeField } from "@/components/form/TimeField";
import { useText } from "@/locales/TextProvider";
import { formulaText, operandText } from "@/rules/calculator/formula";
import {
  type HistoryItem,
  type OperandEdits,
  operandsOf,
  type Recalculation,
} from "@/rules/history";

const FIELDS_AT_A_TIME = 30;

interface Props {
  item: HistoryItem;
  edits: OperandEdits;
  problems: Recalculation["problems"];
  readOnly: boolean;
  onEdit: (index: number, text: string) => void;
}

/** A field for each number of a formula, between its operator and the steps that follow it. */
export function OperandFields({ item, edits, problems, readOnly, onEdit }: Props): ReactElement {
  const t = useText();
  const [count, setCount] = useState(FIELDS_AT_A_TIME);
  const operands = operandsOf(item.tokens);
  const OperandField = item.mode === "time" ? TimeField : NumberField;
  return (
    <>
      <Group title={t.history.formula}>
        {operands.slice(0, count).map(({ index, value, leading, following }, position) => (
          <OperandField
            key={index}
            label={t.history.operand(position + 1)}
            keyboardType={SIGNED_KEYBOARD}
            value={edits[index] ?? operandText(value)}
            prefix={formulaText(leading, t.calculator.taxWords)}
            suffix={formulaText(following, t.calculator.taxWords)}
            problem={problems[index]}
            submitted={edits[index] === ""}
            readOnly={readOnly}
            onChangeText={(text) => onEdit(index, text)}
          />
        ))}
      </Group>
      {operands.length > count && (
        <Button
          look="plain"
          label={t.history.showMore}
          onPress={() => setCount(count + FIELDS_AT_A_TIME)}
        />
      )}
    </>
  );
}
