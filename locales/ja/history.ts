import type { history as english } from "../en/history";

export const history: typeof english = {
  history: {
    empty: "計算履歴はまだありません",
    emptyHint: "計算を終えるたびに、ここに残ります。",
    filter: "表示する履歴",
    filters: { all: "すべて", starred: "スター付き" },
    noStars: "スター付きの履歴はありません",
    noStarsHint: "履歴を開いて保存すると付きます。",
    numbers: (count) => `（全\u2060${count}\u2060件）`,
    unstarred: "スターを外しました",
    clearTitle: "履歴をクリアしますか？",
    clearLines: ["スター付きの履歴は残ります。", "ほかは削除され、元に戻せません。"],
    clearAction: "クリア",
    cleared: "履歴をクリアしました",
    detail: "履歴の詳細",
    result: "結果",
    note: "メモ",
    useResult: "電卓へ送る",
    unstar: "スターを外す",
    deleteTitle: "この履歴を削除しますか？",
    readOnly: "無料期間が終了しました。\n履歴は閲覧のみできます。",
  },
};
