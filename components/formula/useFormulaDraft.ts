import { useEffect, useState } from "react";

import { type Draft, openDraft, settledLines } from "@/rules/calculator/draft";
import { type Chain, type Fault, finish, isFault, isWellFormed } from "@/rules/calculator/evaluate";
import { type Line, runningChains } from "@/rules/calculator/lines";
import type { Notation } from "@/rules/calculator/notation";
import type { Token } from "@/rules/calculator/tokens";

/** The totals follow a key this much later, so that the key is shown first in any formula. */
const TOTAL_AFTER_MS = 50;

export interface FormulaDraft {
  draft: Draft;
  change: (next: (draft: Draft) => Draft) => void;
  notation: Notation;
  /** False for a hand-made row that the evaluator cannot read. */
  isEditable: boolean;
  /** The evaluation up to a line. */
  chainAt: (line: Line) => Chain | Fault | undefined;
  /** The evaluation of the whole formula. */
  outcome: Chain | Fault;
  isCorrected: boolean;
}

function chainsById(lines: readonly Line[]): (Chain | Fault)[] {
  const chains: (Chain | Fault)[] = [];
  runningChains(lines).forEach((chain, at) => (chains[lines[at]?.id ?? at] = chain));
  return chains;
}

/** A formula under correction, with its running totals. */
export function useFormulaDraft(tokens: readonly Token[], notation: Notation): FormulaDraft {
  const [opened] = useState(() => ({ draft: openDraft(tokens), isEditable: isWellFormed(tokens) }));
  const [draft, change] = useState(opened.draft);
  const [totalled, setTotalled] = useState(draft.lines);
  useEffect(() => {
    const timer = setTimeout(setTotalled, TOTAL_AFTER_MS, draft.lines);
    return () => clearTimeout(timer);
  }, [draft.lines]);

  const { isEditable } = opened;
  const chains = isEditable ? chainsById(totalled) : [];
  const last = chains[totalled.at(-1)?.id ?? 0] ?? "unreadable";
  const lines = settledLines(draft);
  const original = opened.draft.lines;
  return {
    draft,
    change,
    notation,
    isEditable,
    chainAt: (line) => chains[line.id],
    outcome: isFault(last) ? last : finish(last),
    isCorrected:
      lines?.length !== original.length || lines.some((line, at) => line !== original[at]),
  };
}
