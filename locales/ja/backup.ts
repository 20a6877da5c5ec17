import type { backup as english } from "../en/backup";

export const backup: typeof english = {
  sharing: {
    unavailable: "この端末では共有を利用できません",
    failed: "共有できませんでした。空き容量を確認して、もう一度お試しください。",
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
    chooseTitle: "このバックアップを読み込みますか？",
    contents: (people, entries, rows) => `スタッフ${people}人・勤務記録${entries}件・履歴${rows}件`,
    addsLines: (lines) =>
      `税率別合計の明細も${lines}件あります。統合すると、いまの明細に加わります。`,
    chooseHint:
      "統合すると、この端末のデータに追加します。置き換えると、この端末のデータは消えます。",
    modes: { merge: "統合する", replace: "置き換える" },
    done: { merge: "バックアップを統合しました", replace: "バックアップの内容に置き換えました" },
    exported: "バックアップファイルを作成しました。この端末以外にも保管してください。",
    lacks: (parts) => `読み込めなかったデータ（${parts}）は、このバックアップに入っていません。`,
    exportTooLarge: (megabytes) => `このファイルは、読み込める上限の${megabytes}MBを超えています。`,
    importFailed:
      "保存できなかったため、何も変更していません。空き容量を増やして、もう一度お試しください。",
    invalid: "有効なバックアップファイルではありません",
    causes: {
      "unreadable-file": "ファイルを開けませんでした。",
      "not-utf8": "文字コードがUTF-8ではありません。",
      "not-json": "ファイルが途中で切れているか、JSONではありません。",
      "not-a-backup": "バックアップの版が書かれていません。",
    },
    tooLarge: (megabytes) => `ファイルが上限の${megabytes}MBを超えています。`,
    newer: (version) => `新しいアプリで作られた第${version}版です。先にアプリを更新してください。`,
    missing: (path) => `${path} がありません。`,
    badValue: {
      invalid: (path, value) => `${path} の値 ${value} は使えません。`,
      duplicate: (path, value) => `${path} の値 ${value} が重複しています。`,
      "no-person": (path, value) => `${path} のスタッフ ${value} がファイルにありません。`,
    },
  },
};
