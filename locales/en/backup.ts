export const backup = {
  sharing: {
    unavailable: "Sharing is not available on this device",
    failed: "Sharing failed. Check the free storage and try again.",
  },
  backup: {
    title: "Backup",
    export: "Export",
    import: "Import",
    hint: "All data stays on this device. To move it to another, export it and import the file there.",
    tasks: { exporting: "Exporting…", checking: "Checking the file…", importing: "Importing…" },
    chooseTitle: "Import this backup?",
    contents: (people: string, entries: string, rows: string): string =>
      `People: ${people} · Work entries: ${entries} · History rows: ${rows}`,
    addsLines: (lines: string): string =>
      `It also holds Tax Totals lines (${lines}), which Merge adds to the open receipt.`,
    chooseHint:
      "Merge adds it to the data on this device. Replace deletes the data on this device first.",
    modes: { merge: "Merge", replace: "Replace" },
    done: { merge: "Backup merged", replace: "Data replaced with the backup" },
    exported: "Backup file created. Keep a copy outside this device.",
    lacks: (parts: string): string => `This backup lacks data that could not be read: ${parts}.`,
    exportTooLarge: (megabytes: number): string =>
      `This file is over the ${megabytes} MB that Import accepts.`,
    importFailed:
      "The import could not be stored, so nothing was changed. Free some storage and try again.",
    invalid: "Not a valid backup",
    causes: {
      "unreadable-file": "The file could not be opened.",
      "not-utf8": "The file is not UTF-8 text.",
      "not-json": "The file is cut short or is not JSON.",
      "not-a-backup": "The file has no backup version.",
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
