import { spawnSync } from "node:child_process";
import { join } from "node:path";

function lint(file, input) {
  const eslint = join("node_modules", "eslint", "bin", "eslint.js");
  const args = [eslint, "--stdin", "--stdin-filename", file];
  return spawnSync(process.execPath, args, { input, encoding: "utf8" }).stdout;
}

test.each([
  ["rules/trial.ts", "@/state/access"],
  ["data/history.ts", "@/device/ids"],
  ["state/access.ts", "@/components/base/Toast"],
  ["components/base/Icon.tsx", "@/components/keypad/grid"],
  ["components/base/Icon.tsx", "@/rules/trial"],
  ["screens/App.tsx", "@/tests/support/keys"],
])("the linter stops %s from importing %s", (file, source) => {
  expect(lint(file, `import "${source}";\n`)).toContain("import/no-restricted-paths");
});

test.each([
  ["data/history.ts", "{ email }"],
  ["state/access.ts", "* as v"],
])(
  "the linter stops %s from taking %s from valibot, which the bundle would lack",
  (file, names) => {
    expect(lint(file, `import ${names} from "valibot";\n`)).toContain("Import valibot under data/");
  },
);
