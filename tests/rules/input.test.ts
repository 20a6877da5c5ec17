import { readDate } from "@/rules/input/date";
import { readNumber, readWholeYen } from "@/rules/input/number";
import { readName, readNote } from "@/rules/input/text";
import { readBreak, readTime } from "@/rules/input/time";

const READERS = {
  amount: (text) => readNumber(text, "amount"),
  number: (text) => readNumber(text, "plain"),
  percent: (text) => readNumber(text, "percent"),
  yen: readWholeYen,
  time: readTime,
  break: readBreak,
  date: readDate,
  name: readName,
  note: readNote,
};

test.each([
  [
    "amount",
    "1980",
    [
      "1980",
      "1,980",
      "１，９８０",
      "１、９８０",
      "¥1,980",
      "￥1980",
      "\\1,980",
      "1980円",
      "¥1,980-",
      "¥1,980.-",
      "　 1980 \n",
      "\u202a1980",
      "+1980",
      "001980",
    ],
  ],
  ["amount", "-500", ["-500", "−500", "ー500", "▲500", "△ 500", "-¥500", "¥-500", "－５００円"]],
  ["amount", "0", ["0", "-0", "0.00"]],
  ["amount", "not-a-number", ["500-", "30%", "¥", "--5", "1 980"]],
  ["number", "3.5", ["3.5", "３．５", "３。５", "3.50"]],
  ["number", "0.5", [".5"]],
  ["number", "999999999999", ["999,999,999,999"]],
  ["number", "misplaced-comma", ["1,98", "0,500", "1.234,5", "12,3456", ",123"]],
  ["number", "two-points", ["1.2.3"]],
  ["number", "not-a-number", ["12abc", "1e5", ".", "0x10", "Infinity", "5円"]],
  ["number", "too-many-digits", ["1234567890123", "0.123456789012"]],
  ["number", "missing", ["", "  "]],
  ["percent", "30", ["30", "30%", "３０％"]],
  ["yen", "not-whole", ["1000.5"]],
  ["yen", "negative", ["-1"]],
  [
    "time",
    "525",
    ["845", "0845", "8:45", "08:45:00", "８：４５", "8時45分", "8時間45分", " 8 : 45 "],
  ],
  ["time", "510", ["8時半"]],
  ["time", "480", ["8時", "8時間", "800"]],
  ["time", "0", ["0", "00", "000", "0:00"]],
  ["time", "30", ["030", "0:30", "30分"]],
  ["time", "hour-or-minutes", ["9", "09", "18", "26", "40", "75", "２６"]],
  ["time", "point-in-time", ["8.45", "８。５", "7.5時間"]],
  ["time", "minutes-over-59", ["875", "8:60", "8時75分"]],
  ["time", "not-a-time", ["8:4", "8:", "noon", "-", "8 45", "8:45:30"]],
  ["time", "too-many-digits", ["123456700", "9".repeat(400)]],
  ["time", "negative", ["-100"]],
  ["time", "missing", [""]],
  ["break", "60", ["60", "60分", "６０", "1:00", "1時間"]],
  ["break", "90", ["90", "90分", "1時間半"]],
  ["break", "100", ["100", "1:40"]],
  ["break", "5", ["5"]],
  ["break", "0", ["", "0"]],
  ["break", "point-in-time", ["1.5"]],
  [
    "date",
    "2027-01-11",
    [
      "2027-01-11",
      "2027/1/11",
      "2027年1月11日",
      "２０２７．１．１１",
      "20270111",
      "2027年1月11日（月）",
    ],
  ],
  ["date", "2028-02-29", ["2028-2-29"]],
  ["date", "no-such-date", ["2027-02-31", "2027-02-29", "2027/13/1", "0027-01-11"]],
  ["date", "not-a-date", ["1/11/2027", "1/11"]],
  ["name", "𠮷".repeat(40), [` ${"𠮷".repeat(40)}　`]],
  ["name", "name-too-long", ["a".repeat(41)]],
  ["name", "missing", ["　"]],
  ["note", "note-too-long", ["a".repeat(201)]],
])("a field for %s reads %s", (field, expected, texts) => {
  for (const text of texts) {
    const reading = READERS[field](text);
    expect([text, reading.ok ? String(reading.value) : reading.problem]).toEqual([text, expected]);
  }
});
