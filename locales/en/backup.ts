function counted(one: string, many: string): (count: string) => string {
  return (count) => `${count}\u00a0${count === "1" ? one : many}`;
}

export const backup = {
  sharing: {
    unavailable: "Sharing is not available on this device",
    failed: "Sharing failed. Check the free storage and try again, or restart the app.",
  },
  backup: {
    title: "Backup",
    export: "Export",
    import: "Import",
    hint: "All data stays on this device. To move it to another, export it and import the file there.",
    tasks: { exporting: "Exporting…", checking: "Checking the file…", importing: "Importing…" },
    chooseTitle: "Import this backup?",
    exportedAt: (day: string, time: string): string => `${day}, ${time}`,
    counts: {
      persons: counted("person", "people"),
      entries: counted("work entry", "work entries"),
      history: counted("history row", "history rows"),
      holidays: counted("holiday", "holidays"),
      taxLines: counted("Tax Totals line", "Tax Totals lines"),
    },
    empty: "No records",
    mergeHint: "Merge adds its records. This device keeps its settings and any open receipt.",
    replaceHint: "Replace leaves only its records and settings.",
    removes: (records: string): string => `Removed from this device: ${records}.`,
    reverts: (count: string): string => `Later edits lost: ${counted("record", "records")(count)}.`,
    uncounted: "Data on this device that cannot be read is replaced too.",
    removesNothing: "No record on this device is lost.",
    confirmTitle: "Replace with an incomplete backup?",
    replaceAnyway: "Replace anyway",
    modes: { merge: "Merge", replace: "Replace" },
    done: { merge: "Backup merged", replace: "Data replaced with the backup" },
    namesakes: (names: string): string =>
      `More than one person now has the same name: ${names}. Their entries are totalled separately.`,
    exported: "A backup is kept only if you saved or sent the file.",
    exportedHint: "Check that it arrived, somewhere outside this device.",
    lacks: (parts: string): string => `This backup lacks data that could not be read: ${parts}.`,
    exportTooLarge: (megabytes: number): string =>
      `This file is over the ${megabytes} MB that Import accepts. Clear old history and export again.`,
    importFailed:
      "The import could not be finished, so nothing was changed. Check the free storage and try again.",
    noPicker: "The file picker did not open. Try again, or restart the app.",
    unreadableFile:
      "The file could not be opened. Save it on this device, check the free storage and try again.",
    invalid: "Not a valid backup",
    causes: {
      "too-complex": "The file is nested too deeply, or holds a value that is too long.",
      "not-utf8": "The file is not UTF-8 text.",
      "not-json": "The file is cut short or is not JSON.",
      "not-a-backup": "The file is not a backup of this app.",
    },
    tooLarge: (megabytes: number): string => `The file is over the limit of ${megabytes} MB.`,
    newer: (version: number): string =>
      `It is version ${version}, from a newer app. Update this app first.`,
    missing: (path: string): string => `${path} is missing.`,
    badValue: {
      invalid: (path: string, value: string): string => `${path} cannot be ${value}.`,
      duplicate: (path: string, value: string): string => `${path} repeats ${value}.`,
      "no-person": (path: string, value: string): string =>
        `${path} names ${value}, a person who is not in the file.`,
    },
  },
};
