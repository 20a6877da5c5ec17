import { newId } from "@/device/ids";
import { restamped, type Stamped } from "@/rules/records";

/** The id and times for a new record, or for an edit of `before`. */
export function stamp(before?: Stamped): Stamped {
  return before
    ? restamped(before, Date.now())
    : { id: newId(), createdAt: new Date().toISOString() };
}
