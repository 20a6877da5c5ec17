import { Decimal, fitDisplay, plain } from "../number/decimal";
import type { Operation } from "./evaluate";
import { awaitsOperand } from "./operand";
import type { Calculator } from "./state";
import { upToPending } from "./tape";

function isSame(a: Operation, b: Operation | null): boolean {
  return a.operator === b?.operator && a.operand.eq(b.operand);
}

/** After `=` the last operation, otherwise the pending operator with the number in hand. */
function offered(state: Calculator): Operation | null {
  if (state.result) {
    const { repeat } = state.result;
    return repeat && { ...repeat, operand: fitDisplay(repeat.operand) ?? repeat.operand };
  }
  const chain = state.tape?.chain;
  if (!chain?.pending || awaitsOperand(state)) return null;
  const operand = state.entry ? new Decimal(state.entry.text) : chain.value;
  return { operator: chain.pending.operator, operand };
}

export function pressConstant(state: Calculator): Calculator {
  const operation = offered(state);
  const justKeyed = !state.result && state.entry?.origin !== "constant";
  if (!operation || (!justKeyed && isSame(operation, state.constant))) {
    return { ...state, constant: null, remark: state.constant ? null : "constant-needs-operation" };
  }
  if (state.result) return { ...state, constant: operation };
  return {
    ...state,
    constant: operation,
    tape: upToPending(state.tape),
    entry: { text: state.entry?.text ?? plain(operation.operand), origin: "constant" },
  };
}
