import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { transformSync } from "@babel/core";

const ROOT = path.resolve(__dirname, "../..");
const FOLDERS = ["components", "screens", "state", "locales", "theme"];

/** What the compiler reports of each function in a file, under the preset that Metro uses. */
function compile(file, source) {
  const events = [];
  const logger = { logEvent: (_file, event) => events.push(event) };
  transformSync(source, {
    filename: path.join(ROOT, file),
    configFile: false,
    babelrc: false,
    code: false,
    presets: [["babel-preset-expo", { "react-compiler": { logger } }]],
    caller: { name: "metro", platform: "android", isDev: false, supportsReactCompiler: true },
  });
  return events;
}

/** One line for each component or hook that is left as written: where, which and why. */
function skipsIn(file, source) {
  const lines = source.split("\n");
  return compile(file, source)
    .filter(({ kind }) => ["CompileError", "CompileSkip", "PipelineError"].includes(kind))
    .map(({ fnLoc, detail, reason, data }) => {
      const name = /(?:function|const) (\w+)/.exec(lines[fnLoc.start.line - 1])?.[1];
      const line = (detail?.primaryLocation?.() ?? fnLoc).start?.line;
      return `${file}:${line} ${name}: ${detail?.reason ?? reason ?? data}`;
    });
}

test.each(FOLDERS)("React Compiler skips no component or hook in %s/", (folder) => {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true, encoding: "utf8" })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => path.join(folder, name));
  expect(files).not.toEqual([]);
  expect(
    files.flatMap((file) => skipsIn(file, readFileSync(path.join(ROOT, file), "utf8"))),
  ).toEqual([]);
});

test.each([
  ["a hook passed as a value", "return <Row store={useThing} />;", /Hooks may not be referenced/],
  ["a ref read in render", "const ref = useRef(0); return <Row at={ref.current} />;", /refs/],
  ["an opt-out", '"use no memo"; return <Row />;', /Skipped/],
])("%s is reported with the component's name and the reason", (_cause, body, reason) => {
  const source = `import { useRef } from "react";\nexport function Sample() { ${body} }`;
  const [skip] = skipsIn("components/Sample.tsx", source);
  expect(skip).toMatch(/^components\/Sample\.tsx:2 Sample: /);
  expect(skip).toMatch(reason);
});
