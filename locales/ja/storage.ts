import type { storage as english } from "../en/storage";

export const storage: typeof english = {
  storage: {
    collections: {
      settings: "設定",
      people: "スタッフ",
      holidays: "祝日",
      taxLines: "税率別合計の明細",
      history: "履歴",
      entries: "勤務記録",
    },
    unreadable: (parts) => `${parts}の一部を読み込めません`,
    leftAlone: "元のデータは残したまま、新しい記録を別に保存します。",
    settingsLost: "端数処理を確認し、購入済みなら「購入を復元」を押してください。",
    unsaved: "端末に保存できませんでした",
    freeStorage:
      "アプリの終了で変更が消えます。空き容量を増やすか、バックアップを書き出してください。",
    unsavedMark: "未保存",
    settingsMark: "設定を確認",
    linesMark: "明細が不足",
    retry: "もう一度保存",
  },
};
