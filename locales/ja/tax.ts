import type { tax as english } from "../en/tax";

export const tax: typeof english = {
  taxTotals: {
    entriesAre: "入力する金額",
    exclusive: "税抜で入力",
    inclusive: "税込で入力",
    exclusiveMark: "税抜",
    inclusiveMark: "税込",
    addAt: (rate) => `${rate}%対象に追加`,
    listAt: (rate, lines) => `${rate}%対象・${lines}件`,
    columns: { preTax: "税抜金額", tax: "消費税額", inclusive: "税込金額" },
    grandTotal: "総合計",
    invoice: (rate) => `請求書方式の税額（${rate}%・端数処理1回）`,
    footnote: "明細ごとに端数処理するため、請求書の税額と1円以上ずれることがあります。",
    empty: "金額を入力して、税率のキーを押します。",
    full: (most) => `明細は${most}件までです。合計を控えてから消去してください。`,
    clearAll: "すべて消去",
    clearTitle: (lines) => `${lines}件の明細を消去しますか？`,
  },
  settings: {
    tax: "消費税",
    rounding: "端数処理",
    roundings: { down: "切り捨て", nearest: "四捨五入", up: "切り上げ" },
    roundingHint:
      "税込キーでは税額を、税抜キーでは税抜金額を端数処理します。原価・売価の計算にも使います。",
    defaultRate: "起動時の税率",
  },
};
