import * as fc from "fast-check";

/** Runs a property on a fixed seed, so that a failure repeats. */
export function check(property, numRuns = 500) {
  return fc.assert(property, { seed: 20270106, numRuns });
}
