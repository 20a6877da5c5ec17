import { exact } from "../number/decimal";
import { lastOperation } from "./closing";
import { entryToken, pendingTape, withoutBlank } from "./operand";
import type { Calculator } from "./state";

export function pressConstant(before: Calculator): Calculator {
  const state = withoutBlank(before);
  const chain = pendingTape(state) && state.tape?.chain;
  if (chain?.pending) {
    // With no entry, the number in hand is the running total or a taxed item.
    const operand = state.entry ? entryToken(state.entry).value : exact(chain.value);
    return {
      ...state,
      constant: { operator: chain.pending.operator, operand },
      madeConstant: true,
    };
  }
  if (before.constant) return { ...before, constant: null, remark: "constant-released" };
  const constant = lastOperation(before);
  return { ...before, constant, remark: constant ? null : "constant-needs-operation" };
}
