/** Runs clean-up that may fail unnoticed, since the system empties its temporary folders too. */
export function tidy(work: () => void): void {
  try {
    work();
  } catch {}
}
