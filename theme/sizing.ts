import { type TextStyle, useWindowDimensions } from "react-native";

/** The smallest side of anything that can be tapped. */
export const MIN_TARGET = 44;

/** On a tablet the app is a centred column of this width. */
export const MAX_CONTENT_WIDTH = 720;

export const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export interface WindowSize {
  width: number;
  height: number;
  /** A short screen gives up its margins, so that what it shows fits above the keys. */
  isShort: boolean;
  /** The user's text size, as far as the keypad screens can follow it. */
  textScale: number;
}

export function useWindowSize(): WindowSize {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height < 700;
  const tablet = width >= 600 && !isShort ? 1.3 : 1;
  return {
    width: Math.min(width, MAX_CONTENT_WIDTH),
    height,
    isShort,
    textScale: Math.min(fontScale, 1.35) * tablet,
  };
}

/** A little over the widest of the bold system fonts, in ems. */
function advance(char: string): number {
  if (char > "\u2e7f") return 1;
  if (",.:' il".includes(char)) return 0.32;
  if ("-Ijtfr()/".includes(char)) return 0.45;
  if ("MWmw%".includes(char)) return 0.98;
  if (char >= "a" && char <= "z") return 0.6;
  return char >= "A" && char <= "Z" ? 0.72 : 0.66;
}

/** The largest font size up to `most` at which `text` fits `width` on one line. */
export function fitFontSize(text: string, width: number, most: number): number {
  let ems = 0;
  for (const char of text) ems += advance(char);
  return Math.floor(Math.min(most, width / ems));
}
