import { useWindowSize } from "@/theme/sizing";

/** A short screen gives up its margins, so that the totals and a line fit above the keys. */
export function useIsShort(): boolean {
  return useWindowSize().height < 700;
}

/** The margin at each side of the table and the lists. */
export function useGutter(): number {
  return useWindowSize().width < 375 ? 8 : 16;
}
