import { useRef } from "react";

/** Android counts two taps within 300 ms as a double tap. */
const DOUBLE_TAP_MS = 300;

/** Gives a runner that ignores a tap while the last one's work goes on, or just after that tap. */
export function useSingleTap(): (work: () => Promise<unknown>) => Promise<void> {
  const tap = useRef({ busy: false, at: -Infinity });
  return async (work) => {
    const at = performance.now();
    if (tap.current.busy || at - tap.current.at < DOUBLE_TAP_MS) return;
    tap.current = { busy: true, at };
    await work().finally(() => {
      tap.current = { busy: false, at };
    });
  };
}
