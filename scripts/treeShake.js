// Metro bundles a module whole, and valibot is one module of which the app calls a small part.
// This Babel transformer has esbuild drop the rest, 0.2 MB of bytecode, from production bundles.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const upstream = require("@expo/metro-config/babel-transformer");
const { buildSync } = require("esbuild");

const ROOT = path.join(__dirname, "..");
const LIBRARY = /node_modules[\\/]valibot[\\/]dist[\\/]index\.mjs$/;

/** Every `v.name` under data/. ESLint allows valibot nowhere else, and in no other form. */
function namesInUse() {
  const folder = path.join(ROOT, "data");
  const names = readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(".ts"))
    .flatMap((name) => readFileSync(path.join(folder, name), "utf8").match(/(?<=\bv\.)\w+/g) ?? []);
  const library = require("valibot");
  return [...new Set(names)].filter((name) => name in library).sort();
}

function shaken() {
  const contents = `export { ${namesInUse().join(", ")} } from "valibot";`;
  const stdin = { contents, resolveDir: ROOT };
  return buildSync({ stdin, bundle: true, format: "esm", write: false }).outputFiles[0].text;
}

module.exports = {
  ...upstream,
  transform: (file) =>
    upstream.transform(
      LIBRARY.test(file.filename) && !file.options.dev ? { ...file, src: shaken() } : file,
    ),
  getCacheKey: (...options) => [upstream.getCacheKey?.(...options), ...namesInUse()].join(),
};
