import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "./keyValue";

/**
 * iOS keeps a longer value in a file, and a shorter one in its manifest of keys. It deletes the
 * file before it writes the manifest, so a value that shrank past this could be lost.
 */
const INLINE_CHARS = 1024;

/** The keys whose values are in files, where padding keeps them. */
const inFiles = new Set<string>();

/** After a failure iOS may hold a manifest that it never wrote, and does not try again by itself. */
let mayBeBehind = false;

async function write(change: () => Promise<void>): Promise<void> {
  try {
    await change();
    if (!mayBeBehind) return;
    // Any short value makes it write the manifest.
    await AsyncStorage.setItem("flush", "1");
    mayBeBehind = false;
  } catch (error) {
    mayBeBehind = true;
    throw error;
  }
}

export const deviceStorage: KeyValueStore = {
  async get(key) {
    // On phones `getItem` gives null for an empty value. `multiGet` does not, but fails whole batches.
    const value = (await AsyncStorage.getItem(key)) ?? (await AsyncStorage.multiGet([key]))[0]?.[1];
    if (value && value.length > INLINE_CHARS) inFiles.add(key);
    return value?.trimEnd() ?? null;
  },
  set(key, value) {
    if (value.length > INLINE_CHARS) inFiles.add(key);
    const padded = inFiles.has(key) ? value.padEnd(INLINE_CHARS + 1) : value;
    return write(() => AsyncStorage.setItem(key, padded));
  },
  remove: (key) => write(() => AsyncStorage.removeItem(key)),
  keys: () => AsyncStorage.getAllKeys(),
};
