/**
 * Stands in for AsyncStorage's iOS module on `disk`, as version 2.2.0 behaves: values over 1,024
 * characters are files, the rest stand in a manifest, and that is written only when it changes.
 */
export function nativeStorage(disk) {
  const manifest = new Map(disk.manifest);
  const IN_FILE = Symbol.for("in a file");
  const finish = (hasChanged, answer) => {
    if (hasChanged && disk.refusesManifest) return answer([{ message: "No space left" }]);
    if (hasChanged) disk.manifest = new Map(manifest);
    answer(null);
  };
  const valueOf = (key) => (manifest.get(key) === IN_FILE ? disk.files : manifest).get(key) ?? null;
  return {
    getAllKeys: (answer) => answer(null, [...manifest.keys()]),
    multiGet: (keys, answer) =>
      answer(
        null,
        keys.map((key) => [key, valueOf(key)]),
      ),
    multiSet([[key, value]], answer) {
      const [wasFile, isFile] = [manifest.get(key) === IN_FILE, value.length > 1024];
      if (isFile) disk.files.set(key, value);
      else disk.files.delete(key);
      manifest.set(key, isFile ? IN_FILE : value);
      finish(!(wasFile && isFile), answer);
    },
    multiRemove([key], answer) {
      disk.files.delete(key);
      finish(manifest.delete(key), answer);
    },
  };
}
