import { resolve } from "node:path";

import ts from "typescript";

const SCHEMAS = resolve("data/schemas.ts");

/** The schemas that no longer compile once `edits` have been made to the sources. */
function brokenBy(edits) {
  const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
  const options = {
    ...ts.parseJsonConfigFileContent(config, ts.sys, resolve(".")).options,
    types: [],
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (path) => {
    const text = ts.sys.readFile(path);
    return path.includes("node_modules")
      ? text
      : edits.reduce((edited, [from, to]) => edited?.replace(from, to), text);
  };
  const program = ts.createProgram([SCHEMAS], options, host);
  const file = program.getSourceFile(SCHEMAS);
  const names = program
    .getSemanticDiagnostics(file)
    .map(({ start }) => [...file.text.slice(0, start).matchAll(/const (\w+)Schema/g)].at(-1)[1]);
  return [...new Set(names)].sort();
}

test("an optional field that a record gains is a compile error until its schema has it", () => {
  const records = /interface (Person|WorkEntry|HistoryItem|Token|TaxLine|Holiday|Preferences) .*{/g;
  expect(brokenBy([[records, "$& added?: string;"]])).toEqual([
    "historyItem",
    "holiday",
    "person",
    "preferences",
    "settings",
    "taxLine",
    "token",
    "workEntry",
  ]);
});

test("so is a wider type, a field made optional, and a field that only the schema has", () => {
  expect(
    brokenBy([
      ["transportPerDay: number;", "transportPerDay: number | null;"],
      ["saved: boolean;", "saved?: boolean;"],
      ["quantity?: number;", ""],
    ]),
  ).toEqual(["historyItem", "person", "taxLine"]);
});
