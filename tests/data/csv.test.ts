import Papa from "papaparse";

import { entriesCsv } from "@/data/csv";

import { entry } from "../support/records";

const row = { entry: entry("2027-01-03", "22:00", "6:00"), worked: 480, night: 420, overtime: 0 };
const cellFor = (name) => Papa.parse(entriesCsv(["person"], name, [row])).data[1][0];

test.each([
  ...["=1+1", "＝1＋1", "+A1", "－A1", "−A1", "@A1", "＠A1", "\t=A1", "\u3000=A1", "=A1\nB"],
  ...[
    "007",
    "１２３",
    "1,000",
    "１，０００",
    "1.50",
    "1E5",
    "１Ｅ５",
    "(100)",
    "（１００）",
    "▲100",
    "50％",
  ],
  ...["¥100", "￥100", "\\100", "＄５", "€5", "100円"],
  ...[
    "1/2",
    "１／２",
    "1-2",
    "１ー２",
    "1月2日",
    "令和7年1月6日",
    "令和元年5月1日",
    "R7.1.6",
    "Ｈ３０／４／１",
  ],
  ...["May 1", "1-Jun", "March 2027", "2027-01-06T09:00", "９：００", "9時30分", "9 AM", "午後3時"],
  ...["TRUE", "ｆａｌｓｅ", "#N/A", "#DIV/0!"],
])("a name that a spreadsheet would run or convert is marked as text: %j", (name) => {
  expect(cellFor(name)).toBe(`'${name}`);
});

test.each([
  ...[
    "山田 太郎",
    "𠮷田",
    "五月",
    "May",
    "June",
    'Sato, "Ken"',
    "O'Brien",
    "Anne-Marie",
    "True Lee",
  ],
  ...["スタッフ1", "1号店 田中", "Staff 2", "A1", "R2", "Mark 2", "#1 Sato", "A\nB"],
])("any other name is written exactly as typed: %j", (name) => {
  expect(cellFor(name)).toBe(name);
});

test("the file has a BOM, CRLF line ends and times as H:MM", () => {
  expect(entriesCsv(["a", "b"], "A", [row])).toBe(
    "\uFEFFa,b\r\nA,2027-01-03,22:00,6:00,0:00,8:00,7:00,0:00\r\n",
  );
});
