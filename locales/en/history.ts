export const history = {
  history: {
    empty: "No calculations yet",
    emptyHint: "Each finished calculation is kept here.",
    detail: "Calculation",
    formula: "Formula",
    result: "Result",
    operand: (position: number): string => `Number ${position}`,
    showMore: "Show more numbers",
    note: "Note",
    useResult: "Use result",
    unstar: "Remove star",
    deleteTitle: "Delete this calculation?",
    readOnly: "The trial has ended, so history is read-only.",
  },
};
