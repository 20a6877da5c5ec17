import type { history as english } from "../en/history";

export const history: typeof english = {
  history: {
    empty: "計算履歴はまだありません",
    emptyHint: "計算を終えるたびに、ここに残ります。",
    detail: "履歴の詳細",
    formula: "計算式",
    result: "結果",
    operand: (position) => `${position}番目の数`,
    showMore: "続きの数を表示",
    note: "メモ",
    useResult: "結果を使う",
    unstar: "保存済みの星を外す",
    deleteTitle: "この履歴を削除しますか？",
    readOnly: "無料期間が終了したため、履歴は閲覧のみです。",
  },
};
