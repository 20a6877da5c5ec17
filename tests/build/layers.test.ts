import { spawnSync } from "node:child_process";
import { join } from "node:path";

test.each([
  ["rules/trial.ts", "@/state/access"],
  ["data/history.ts", "@/device/ids"],
  ["state/access.ts", "@/components/base/Toast"],
  ["components/base/Icon.tsx", "@/components/keypad/grid"],
  ["components/base/Icon.tsx", "@/rules/trial"],
  ["screens/App.tsx", "@/tests/support/keys"],
])("the linter stops %s from importing %s", (file, source) => {
  const args = [
    join("node_modules", "eslint", "bin", "eslint.js"),
    "--stdin",
    "--stdin-filename",
    file,
  ];
  const { stdout } = spawnSync(process.execPath, args, {
    input: `import "${source}";\n`,
    encoding: "utf8",
  });
  expect(stdout).toContain("import/no-restricted-paths");
});
