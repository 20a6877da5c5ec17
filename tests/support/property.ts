import * as fc from "fast-check";

/** After a failure, at most this many smaller inputs are tried. */
const MOST_SHRINKS = 300;

/** Runs a property on a fixed seed, so that a failure repeats. */
export function check(property, numRuns = 500) {
  let shrinks = 0;
  const shrink = property.shrink.bind(property);
  property.shrink = (value) => shrink(value).takeWhile(() => ++shrinks <= MOST_SHRINKS);
  return fc.assert(property, { seed: 20270106, numRuns });
}
