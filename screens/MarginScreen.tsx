import type { ReactElement } from "react";

import { Button } from "@/components/base/Button";
import { Form } from "@/components/base/Form";
import { Group } from "@/components/base/Group";
import { ValueRow } from "@/components/base/Rows";
import { Segmented } from "@/components/base/Segmented";
import { TextAction } from "@/components/base/TextAction";
import { useAnnounceOnPause } from "@/components/base/typingPause";
import { NumberField, SIGNED_KEYBOARD } from "@/components/form/CheckedField";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { MARGIN_FIELDS, MARGIN_MODES, type MarginField, solveMargin } from "@/rules/margin";
import { plain } from "@/rules/number/decimal";
import { formatNumber } from "@/rules/number/format";
import { sendToCalculator } from "@/state/calculator";
import { chooseMarginMode, clearMargin, typeInMargin, useMargin } from "@/state/margin";
import { useSettings } from "@/state/settings";

import { open } from "./routes";

export function MarginScreen(): ReactElement {
  const t = useText();
  const form = useMargin((state) => state.form);
  const rounding = useSettings((settings) => settings.rounding);
  const { answer, problems } = solveMargin(form, rounding);
  const labelOf = (field: MarginField): string =>
    field === "percent" ? t.margin.modes[form.mode] : t.margin[field];
  const unitOf = (field: MarginField): string => (field === "percent" ? "%" : t.common.yenUnit);
  useAnnounceOnPause(
    answer && `${labelOf(answer.field)} ${formatNumber(answer.value)} ${unitOf(answer.field)}`,
  );
  const send = (): void => {
    if (answer) sendToCalculator(plain(answer.value));
    open("Calculator");
  };
  return (
    <Page
      title={t.screens.Margin}
      action={form.edited.length > 0 && <TextAction label={t.common.clear} onPress={clearMargin} />}
    >
      <Form buttons={<Button grow label={t.margin.send} disabled={!answer} onPress={send} />}>
        <Segmented
          label={t.margin.mode}
          options={MARGIN_MODES}
          value={form.mode}
          nameOf={(mode) => t.margin.modes[mode]}
          onChange={chooseMarginMode}
        />
        <Group caption={answer ? undefined : t.margin.hint}>
          {MARGIN_FIELDS.map((field) => (
            <NumberField
              key={field}
              label={labelOf(field)}
              suffix={unitOf(field)}
              keyboardType={field === "percent" ? SIGNED_KEYBOARD : "decimal-pad"}
              value={field === answer?.field ? formatNumber(answer.value) : form.texts[field]}
              badge={field === answer?.field ? t.margin.workedOut : undefined}
              problem={problems[field]}
              onChangeText={(text) => typeInMargin(field, text)}
            />
          ))}
        </Group>
        {answer && (
          <Group>
            <ValueRow label={t.margin.profit} value={t.common.yen(formatNumber(answer.profit))} />
            <ValueRow
              label={t.margin.modes[form.mode === "margin" ? "ratio" : "margin"]}
              value={`${formatNumber(answer.otherPercent)}%`}
            />
          </Group>
        )}
      </Form>
    </Page>
  );
}
