import type { ReactElement } from "react";
import { Text } from "react-native";

import { ChoiceGrid } from "@/components/base/ChoiceGrid";
import { Group } from "@/components/base/Group";
import { Icon } from "@/components/base/Icon";
import { showOverlay } from "@/components/base/Overlay";
import { Sheet } from "@/components/base/Sheet";
import { Tap } from "@/components/base/Tap";
import { useAnnounceOnPause } from "@/components/base/typingPause";
import { NumberField } from "@/components/form/CheckedField";
import { useText } from "@/locales/TextProvider";
import { convert, type Dimension, readQuantity, type Unit, UNITS } from "@/rules/conversion";
import { andThen, problemOf } from "@/rules/input/reading";
import { chooseUnit, type Side, SIDES, typeQuantity, useConversion } from "@/state/conversion";

function UnitButton({
  dimension,
  side,
  unit,
}: {
  dimension: Dimension;
  side: Side;
  unit: Unit;
}): ReactElement {
  const t = useText();
  const title = t.conversion.unitOf(t.conversion.sides[side]);
  const nameOf = (option: Unit): string => t.conversion.units[option];
  const open = (): void =>
    showOverlay(
      <Sheet title={title}>
        <ChoiceGrid<Unit>
          options={UNITS[dimension]}
          value={unit}
          nameOf={nameOf}
          onChoose={(option) => chooseUnit(dimension, side, option)}
        />
      </Sheet>,
    );
  return (
    <Tap
      role="button"
      aria-label={`${title}: ${nameOf(unit)}`}
      onPress={open}
      className="mb-2 mr-2 min-h-11 min-w-20 flex-row items-center justify-between rounded-xl bg-soft pl-3 pr-1 active:opacity-60"
    >
      <Text maxFontSizeMultiplier={1.5} className="text-base font-semibold text-accent">
        {nameOf(unit)}
      </Text>
      <Icon name="arrow-drop-down" color="accent" />
    </Tap>
  );
}

/** Two linked fields. Typing in either gives the other. */
export function UnitPane({ dimension }: { dimension: Dimension }): ReactElement {
  const t = useText();
  const { units, typed } = useConversion((state) => state[dimension]);
  const quantity = readQuantity(typed.text);
  const resultUnit = units[typed.side === "from" ? "to" : "from"];
  const result = andThen(quantity, (value) => convert(value, units[typed.side], resultUnit));
  useAnnounceOnPause(result.ok ? `${result.value} ${t.conversion.units[resultUnit]}` : null);
  const typedField = { value: typed.text, problem: problemOf(quantity) };
  const resultField = {
    value: result.ok ? result.value : "",
    problem: quantity.ok ? problemOf(result) : undefined,
  };
  return (
    <Group>
      {SIDES.map((side) => (
        <NumberField
          key={side}
          label={t.conversion.sides[side]}
          placeholder="0"
          trailing={<UnitButton dimension={dimension} side={side} unit={units[side]} />}
          onChangeText={(text) => typeQuantity(dimension, side, text)}
          {...(side === typed.side ? typedField : resultField)}
        />
      ))}
    </Group>
  );
}
