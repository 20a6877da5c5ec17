import { useWindowSize } from "@/theme/sizing";

/** The margin at each side of the table and the lists. */
export function useGutter(): number {
  return useWindowSize().width < 375 ? 8 : 16;
}
