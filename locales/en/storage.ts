export const storage = {
  storage: {
    collections: {
      settings: "settings",
      people: "people",
      holidays: "holidays",
      taxLines: "Tax Totals lines",
      history: "history",
      entries: "work entries",
    },
    unreadable: (parts: string): string => `Some stored data could not be read: ${parts}.`,
    leftAlone: "It is left untouched, and new records are saved separately.",
    settingsLost: "Check the rounding in Settings and, if you have purchased, tap Restore.",
    unsaved: "Could not save to this device.",
    freeStorage:
      "Your changes are kept only while the app is open. Free some storage, or export a backup.",
    unsavedMark: "Not saved",
    settingsMark: "Settings?",
    linesMark: "Incomplete",
    retry: "Try again",
  },
};
