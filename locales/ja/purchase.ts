import type { purchase as english } from "../en/purchase";

export const purchase: typeof english = {
  purchase: {
    title: "すべての機能を使う",
    section: "無料期間と購入",
    daysLeft: (days) => `無料期間 残り${days}日`,
    trialTerms: (days) =>
      `${days}日間はすべての機能を無料で使えます。\nその後はGT・定数・メモリー、各ツール、履歴と勤務記録の編集に購入（買い切り）が必要です。`,
    expired: "30日間の無料期間は終了しました",
    owned: "すべての機能を利用できます",
    once: "お支払いは1回だけです。次の機能が使えます。",
    features: [
      "GT・定数・メモリー",
      "税率別合計、原価・売価・粗利、時間計算、単位換算",
      "履歴の修正とメモ",
      "勤務記録の追加と修正",
    ],
    afterTrial:
      "1回のお支払いで、無料期間のあともすべての機能を使えます。購入しなくても、四則計算、税込・税抜、閲覧と書き出しは無料です。",
    staysFree: "四則計算、税込・税抜、閲覧と書き出しは無料のままです。データは消えません。",
    purchase: "購入（買い切り）",
    restore: "購入を復元",
    viewLines: "保存してある明細を見る",
    contacting: "ストアに接続しています…",
    messages: {
      purchased: "購入が完了しました。すべての機能を利用できます。",
      restored: "購入を復元しました。すべての機能を利用できます。",
      cancelled: "キャンセルしました。料金はかかりません。",
      pending: "お支払いの確認待ちです。ストアで確認されると使えるようになります。",
      failed: "ストアでの処理に失敗しました。しばらくしてからお試しください。",
      offline: "購入にはインターネット接続が必要です",
      "nothing-to-restore": "このストアのアカウントには、復元できる購入がありません。",
      "no-store":
        "ここではストアを利用できません。App StoreまたはGoogle Playのアプリで購入してください。",
    },
  },
};
