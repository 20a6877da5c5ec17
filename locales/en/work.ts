import { count } from "./count";

export const work = {
  people: {
    empty: "Add a person to start",
    emptyHint: "Then copy their time card to get hours and estimated pay.",
    addTitle: "Add person",
    editTitle: "Edit person",
    name: "Name",
    closingDay: "Closing day",
    closing: (day: number | "end"): string => (day === "end" ? "Month end" : `${day}th`),
    closes: (day: number | "end"): string =>
      day === "end" ? "Closes at month end" : `Closes on the ${day}th`,
    perHour: (wage: string): string => `¥${wage}/h`,
    pay: "Pay",
    wageRegular: "Regular wage",
    wageWeekend: "Weekend wage",
    wageHoliday: "Holiday wage",
    transportPerDay: "Transport per day",
    yenAnHour: "yen/h",
    wageHint:
      "An empty weekend or holiday wage uses the regular wage. Holidays are listed in Settings.",
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteMessage: (entries: number): string =>
      `This also deletes ${count(entries, "work entry", "work entries")}, and cannot be undone.`,
  },
  entries: {
    title: "Work Entry",
    add: "Add entry",
    empty: "No entries in this period",
    emptyHint: "Add the first day from the time card.",
    breakOf: (minutes: number): string => `Break ${minutes} min`,
    holiday: "Holiday",
    overlapping: "Overlaps another entry",
    overlapsWith: (entry: string): string => `Overlaps the entry on ${entry}`,
    saveAndNext: "Save & next day",
    skipDay: "Skip day",
    done: "Done",
    deleteTitle: "Delete this entry?",
    doubts: {
      "third-entry": "This day already has two entries. Save another?",
      "long-shift": "This shift is over 16 hours. Save it?",
    },
  },
  summary: {
    title: "Summary",
    days: "Working days",
    dayCount: (days: number): string => `${days}`,
    worked: "Actual hours",
    night: "Night hours",
    overtime: "Overtime",
    hours: "Hours",
    estimate: "Estimated pay",
    pay: {
      regular: "Regular wage",
      night: "Night premium",
      overtime: "Overtime premium",
      transport: "Transport",
    },
    total: "Total",
    noWage: "Set this person's regular wage to see estimated pay.",
    overlaps: (days: string): string =>
      `Entries overlap on ${days}. Their hours count twice until corrected.`,
    incomplete: "Some stored data could not be read, so these figures may be incomplete.",
    exclusions:
      "The estimate leaves out overtime beyond 60 hours a month, holiday premiums, taxes and insurance.",
    basis:
      "Weeks run Monday to Sunday at 40 hours. The person's current wages apply to every period.",
    shareText: "Share text",
    saveCsv: "Save CSV",
    csvHeader: ["person", "date", "in", "out", "break", "worked", "night", "overtime"],
  },
  holidays: {
    title: "Holiday list",
    label: "Label",
    hint: "The holiday wage applies on these dates.",
    empty: "No holidays yet",
  },
};
