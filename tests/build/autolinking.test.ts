import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const ROOT = path.resolve(__dirname, "../..");
const MODULE = path.join(ROOT, "modules/store-billing");
const SWIFT = "ios/StoreBillingModule.swift";
const KOTLIN = "android/src/main/java/expo/modules/storebilling/StoreBillingModule.kt";

function resolved(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"],
    { cwd: ROOT, encoding: "utf8" },
  );
  return JSON.parse(output);
}

const linked = (platform) =>
  resolved(platform).modules.find(({ packageName }) => packageName === "store-billing");

const read = (file: string) => fs.readFileSync(path.resolve(MODULE, file), "utf8");
const captured = (source: string, pattern: RegExp) =>
  [...source.matchAll(pattern)].map((match) => match[1]).sort();

test("autolinking finds the pod and its Swift class", () => {
  expect(linked("apple")).toMatchObject({
    pods: [{ podName: "StoreBilling", podspecDir: path.join(MODULE, "ios") }],
    modules: [{ class: "StoreBillingModule" }],
  });
  expect(read(SWIFT)).toContain("public final class StoreBillingModule: Module");
});

test("autolinking finds the Gradle project and its Kotlin class", () => {
  expect(linked("android")).toMatchObject({
    projects: [
      {
        sourceDir: path.join(MODULE, "android"),
        modules: [{ classifier: "expo.modules.storebilling.StoreBillingModule" }],
      },
    ],
  });
  expect(read(KOTLIN)).toMatch(/^package expo\.modules\.storebilling$/m);
  expect(read(KOTLIN)).toContain("class StoreBillingModule : Module()");
});

test.each([
  [SWIFT, "connect"],
  [KOTLIN, "sync"],
])("%s uses the names that the adapter calls, all but %s", (file, otherStoreOnly) => {
  const contract = read(path.join(ROOT, "device/billing/nativeStore.ts"));
  const adapter = read(path.join(ROOT, "device/billing/index.ts"));
  const native = read(file);
  const functions = captured(contract, /(\w+)\??\(.*\): Promise<StoreReply>/g);

  expect(functions).toContain(otherStoreOnly);
  expect(captured(native, /AsyncFunction\("(\w+)"\)/g)).toEqual(
    functions.filter((name) => name !== otherStoreOnly),
  );
  expect(adapter).toContain(`("${captured(native, /Name\("(\w+)"\)/g)[0]}")`);
  expect(native).toContain(`= "${captured(contract, /event: "(\w+)"/g)[0]}"`);
});

test("iOS builds AsyncStorage from source that forgets a key only when its file is gone", () => {
  const library = path.join(ROOT, "node_modules/@react-native-async-storage/async-storage");
  expect(resolved("apple").configuration.buildFromSource).toEqual(
    captured(read(path.join(library, "RNCAsyncStorage.podspec")), /s\.name += "(\w+)"/g),
  );
  expect(read(path.join(library, "ios/RNCAsyncStorage.mm"))).toMatch(
    /else if \(!.* fileExistsAtPath:filePath\]\) \{[^}]*\[_manifest removeObjectForKey:key\]/,
  );
});
