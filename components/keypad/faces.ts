import type { IconName } from "@/components/base/Icon";
import type { Catalogue } from "@/locales/en";
import { KEY_SIGNS, OPERATOR_SIGNS } from "@/rules/calculator/formula";
import { type CalculatorKey, OPERATOR_KEYS } from "@/rules/calculator/state";
import { isDigitKey } from "@/rules/number/entry";

export type KeyLook = "digit" | "function" | "operator" | "clear" | "tax" | "main";

export interface KeyFace {
  label: string;
  spoken: string;
  look: KeyLook;
  /** Drawn in the place of the label. */
  icon?: IconName;
  /** The longest label among its neighbours, which all shrink to the size that this one needs. */
  sizedAs?: string;
  locked?: boolean;
}

/** How a key looks and sounds, on whichever keypad it stands. */
export function faceOf(key: CalculatorKey | "sign", t: Catalogue): KeyFace {
  if (isDigitKey(key))
    return { label: key, spoken: key === "00" ? t.keys[key] : key, look: "digit" };
  const spoken = t.keys[key];
  switch (key) {
    case "point":
      return { label: ".", spoken, look: "digit" };
    case "sign":
      return { label: "±", spoken, look: "digit" };
    case "add":
    case "subtract":
    case "multiply":
    case "divide":
      return { label: OPERATOR_SIGNS[OPERATOR_KEYS[key]], spoken, look: "operator" };
    case "equals":
      return { label: "=", spoken, look: "main" };
    case "tax-in":
    case "tax-out":
      return { label: spoken, spoken, look: "tax", sizedAs: t.keys["tax-out"] };
    case "constant":
      return { label: spoken, spoken, look: "function" };
    case "ac":
    case "c":
      return { label: key.toUpperCase(), spoken, look: "clear" };
    case "backspace":
      return { label: spoken, spoken, look: "clear", icon: "backspace" };
    case "percent":
      return { label: "%", spoken, look: "function" };
    default:
      return { label: KEY_SIGNS[key], spoken, look: "function" };
  }
}
