import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

test("both phone bundles export, with the real billing and nothing from the tests or the web", () => {
  const folder = mkdtempSync(join(tmpdir(), "export-"));
  // The bytecode compiler ships only for x86-64 on Linux.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  const args = [
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    ...bytecode,
  ];
  const env = { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: "production" };
  try {
    execFileSync(
      process.execPath,
      [require.resolve("expo/bin/cli"), ...args, "--output-dir", folder],
      { env, stdio: "pipe" },
    );
    const read = (name) => JSON.parse(readFileSync(join(folder, name), "utf8"));
    const { ios, android } = read("metadata.json").fileMetadata;
    for (const { bundle } of [ios, android]) {
      const own = read(`${bundle}.map`).sources.filter(
        (source) => !source.includes("node_modules"),
      );
      expect(own).toContain("/device/billing/createBilling.ts");
      expect(own.filter((source) => /tests\/|\.web\./.test(source))).toEqual([]);
      // Of valibot, what the schemas call and nothing else.
      const code = readFileSync(join(folder, bundle));
      expect(["max_length", "credit_card"].map((text) => code.includes(text))).toEqual([
        true,
        false,
      ]);
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
});
