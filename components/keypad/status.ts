import type { Catalogue } from "@/locales/en";
import type { Calculator } from "@/rules/calculator/state";

/** What a display must say before anything else: the cause of an E, a remark, or a way back. */
export function noticeText({ fault, remark, undo }: Calculator, t: Catalogue): string {
  if (fault) return t.calculator.pressC(t.calculator.faults[fault]);
  if (remark === "minutes-over-59" || remark === "result-too-large") return t.problems[remark];
  if (remark) return t.calculator.remarks[remark];
  return undo ? t.calculator.takeBack : "";
}

/** Whether the latest key failed or was refused. */
export function isRefusal({ fault, remark }: Calculator): boolean {
  return (
    fault !== null ||
    (remark !== null && remark !== "memory-cleared" && remark !== "constant-released")
  );
}
