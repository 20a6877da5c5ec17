import type { backup as english } from "../en/backup";

/** A word joiner keeps the counter on its number's line. */
function counted(name: string, counter: string): (count: string) => string {
  return (count) => `${name}${count}\u2060${counter}`;
}

export const backup: typeof english = {
  sharing: {
    unavailable: "この端末では共有を利用できません",
    failed: "共有できませんでした。空き容量を確認してやり直すか、アプリを再起動してください。",
  },
  backup: {
    title: "バックアップ",
    export: "バックアップを書き出す",
    import: "バックアップを読み込む",
    hint: "データはこの端末の中だけにあります。機種変更のときは、書き出したファイルを新しい端末で読み込みます。",
    tasks: {
      exporting: "書き出しています…",
      checking: "ファイルを確認しています…",
      importing: "読み込んでいます…",
    },
    chooseTitle: "バックアップの読み込み",
    exportedAt: (day, time) => `${day}${time}`,
    counts: {
      persons: counted("スタッフ", "人"),
      entries: counted("勤務記録", "件"),
      history: counted("履歴", "件"),
      holidays: counted("祝日", "件"),
      taxLines: counted("税率別合計の明細", "件"),
    },
    empty: "記録はありません",
    mergeHint: "統合：この端末に記録を追加します。設定と入力中の明細はそのまま残ります。",
    replaceHint: "置き換え：記録と設定を入れ替えます。",
    removes: (records) => `削除される記録：${records}`,
    reverts: (count) => `修正前に戻る記録：${count}件`,
    uncounted: "この端末で読み込めなかったデータも、置き換えの対象です。",
    removesNothing: "失われる記録はありません。",
    confirmTitle: "本当に置き換えますか？",
    replaceAnyway: "欠けたまま置き換える",
    modes: { merge: "統合する", replace: "置き換える" },
    done: { merge: "バックアップを統合しました", replace: "バックアップの内容に置き換えました" },
    namesakes: (names) =>
      `同じ氏名のスタッフが複数います（${names}）。勤務記録は別々に集計されます。`,
    exported: "ファイルを保存または送信するまで、バックアップは残りません。",
    exportedHint: "この端末以外の場所に届いたことを確認してください。",
    lacks: (parts) => `このバックアップは、データの一部（${parts}）が欠けています。`,
    exportTooLarge: (megabytes) =>
      `このファイルは、読み込める上限の${megabytes}MBを超えています。古い履歴を削除して、もう一度書き出してください。`,
    importFailed:
      "読み込みを完了できなかったため、何も変更していません。空き容量を確認して、もう一度お試しください。",
    noPicker: "ファイルの選択画面を開けませんでした。やり直すか、アプリを再起動してください。",
    unreadableFile:
      "ファイルを開けませんでした。この端末に保存し、空き容量を確認してからやり直してください。",
    invalid: "有効なバックアップファイルではありません",
    causes: {
      "too-complex": "階層が深すぎるか、長すぎる値が含まれています。",
      "not-utf8": "文字コードがUTF-8ではありません。",
      "not-json": "ファイルが途中で切れているか、JSONではありません。",
      "not-a-backup": "このアプリのバックアップではありません。",
    },
    tooLarge: (megabytes) => `ファイルが上限の${megabytes}MBを超えています。`,
    newer: () => "新しいバージョンで作成されたファイルです。先にアプリを更新してください。",
    missing: (path) => `${path} がありません。`,
    badValue: {
      invalid: (path, value) => `${path} の値 ${value} は使えません。`,
      duplicate: (path, value) => `${path} の値 ${value} が重複しています。`,
      "no-person": (path, value) => `${path} のスタッフ ${value} がファイルにありません。`,
    },
  },
};
