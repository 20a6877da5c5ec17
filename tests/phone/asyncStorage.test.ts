import { openDatabase } from "@/data/database";
import { loadPeople } from "@/data/people";

import { importInto } from "../support/database";
import { person } from "../support/records";
import { nativeStorage } from "./support/nativeStorage";

const LONG = "x".repeat(2000);

let disk;

beforeEach(() => {
  disk = { manifest: new Map(), files: new Map(), refusesManifest: false };
});

/** The app's store over the library's own code for phones, freshly started. */
function start() {
  jest.resetModules();
  jest.requireActual("react-native").NativeModules.RNCAsyncStorage = nativeStorage(disk);
  return jest.requireActual("@/data/storage/asyncStorage").deviceStorage;
}

test("an empty value is told from none", async () => {
  await start().set("empty", "");
  expect([await start().get("empty"), await start().get("none")]).toEqual(["", null]);
});

test("an import's data opens while an older page is still there", async () => {
  const store = start();
  await store.set("bc/0/people/1", "{");
  await importInto(openDatabase(store), { persons: [person("p1")] });
  expect(await loadPeople(openDatabase(start()))).toEqual([person("p1")]);
});

test("a value that shrinks does not depend on the manifest", async () => {
  await start().set("page", LONG);
  const store = start();
  await store.get("page");
  disk.refusesManifest = true;
  await store.set("page", "short");
  expect(await start().get("page")).toBe("short");
});

test.each([
  ["write", (store) => store.set("page", LONG), [LONG, true]],
  ["removal", (store) => store.remove("page"), [null, false]],
])("a failed %s succeeds only once it is on the disk", async (_change, change, outcome) => {
  const store = start();
  await store.set("page", "short");
  disk.refusesManifest = true;
  await expect(change(store)).rejects.toThrow("No space");
  await expect(change(store)).rejects.toThrow("No space");
  disk.refusesManifest = false;
  await change(store);
  expect([await start().get("page"), (await start().keys()).includes("page")]).toEqual(outcome);
});
