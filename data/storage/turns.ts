/** Lets the screen draw and take touches before the caller goes on. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs tasks one after another, in the order given. A failed task does not stop the next. */
export function inTurn(): <T>(task: () => Promise<T>) => Promise<T> {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Told how far long work has come, from 0 to 1. */
export type Progress = (fraction: number) => void;

/** The part of `progress` from `from` to `to`, for one stage of the work. */
export function stage(progress: Progress, from: number, to: number): Progress {
  return (fraction) => progress(from + fraction * (to - from));
}

const BUSY_MS = 50;

/** Works through `items`, pausing often enough for the screen to show any progress. */
export async function eachWithProgress<T>(
  items: readonly T[],
  progress: Progress | undefined,
  work: (item: T) => Promise<void> | void,
): Promise<void> {
  let since = performance.now();
  for (const [index, item] of items.entries()) {
    await work(item);
    if (!progress || performance.now() - since < BUSY_MS) continue;
    progress((index + 1) / items.length);
    await nextTurn();
    since = performance.now();
  }
  progress?.(1);
}
