import { newId } from "@/device/ids";
import type { Stamped } from "@/rules/records";

/** The id and times for a new record, or for an edit of `before`. */
export function stamp(before?: Stamped): Stamped {
  const now = new Date().toISOString();
  return before
    ? { id: before.id, createdAt: before.createdAt, updatedAt: now }
    : { id: newId(), createdAt: now };
}
