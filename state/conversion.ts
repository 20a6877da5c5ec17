import { create } from "zustand";

import type { Dimension, SlopeField, Unit } from "@/rules/conversion";

import { allow } from "./access";

export const SIDES = ["from", "to"] as const;
export type Side = (typeof SIDES)[number];

/** Two linked fields: the one typed in last gives the other. */
interface Pair {
  units: Record<Side, Unit>;
  typed: { side: Side; text: string };
}

interface ConversionState extends Record<Dimension, Pair> {
  category: Dimension | "slope";
  slope: Record<SlopeField, string>;
}

export const useConversion = create<ConversionState>(() => ({
  category: "area",
  area: { units: { from: "tsubo", to: "m2" }, typed: { side: "from", text: "" } },
  length: { units: { from: "shaku", to: "cm" }, typed: { side: "from", text: "" } },
  slope: { rise: "", run: "" },
}));

export function chooseCategory(category: ConversionState["category"]): void {
  useConversion.setState({ category });
}

function change<Part extends Dimension | "slope">(
  part: Part,
  to: Partial<ConversionState[Part]>,
): void {
  if (allow("Conversion"))
    useConversion.setState((state) => ({ [part]: { ...state[part], ...to } }));
}

export function typeQuantity(dimension: Dimension, side: Side, text: string): void {
  change(dimension, { typed: { side, text } });
}

export function chooseUnit(dimension: Dimension, side: Side, unit: Unit): void {
  change(dimension, { units: { ...useConversion.getState()[dimension].units, [side]: unit } });
}

export function typeSlope(field: SlopeField, text: string): void {
  change("slope", { [field]: text });
}
