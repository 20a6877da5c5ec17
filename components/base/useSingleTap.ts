import { useRef } from "react";

/** Gives a runner that ignores a tap while the last one's work goes on, however slow that is. */
export function useSingleTap(): (work: () => Promise<unknown>) => Promise<void> {
  const busy = useRef(false);
  return async (work) => {
    if (busy.current) return;
    busy.current = true;
    await work().finally(() => {
      busy.current = false;
    });
  };
}
