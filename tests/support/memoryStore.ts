const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/**
 * An in-memory key-value map. Like Android, it writes any value but cannot read one over 2 MB.
 * `fails(call, key)` decides which calls reject, and `log` lists the ones that ran.
 */
export function memoryStore(entries = {}) {
  const values = new Map(Object.entries(entries));
  const attempt = (call, action) => async (key, value) => {
    if (store.fails(call, key ?? "")) throw new Error(`${call} failed`);
    store.log.push({ call, key, size: value?.length ?? 0 });
    return action(key, value);
  };
  const store = {
    values,
    log: [],
    fails: (_call, _key) => false,
    calls: (call) => store.log.filter((entry) => entry.call === call).map((entry) => entry.key),
    keyOf: (shelf) => [...values.keys()].findLast((key) => key.includes(`/${shelf}/`)),
    get: attempt("get", (key) => {
      const value = values.get(key) ?? null;
      if (Buffer.byteLength(value ?? "") > ANDROID_READ_LIMIT) throw new Error("Row too big");
      return value;
    }),
    set: attempt("set", (key, value) => void values.set(key, value)),
    remove: attempt("remove", (key) => void values.delete(key)),
    keys: attempt("keys", () => [...values.keys()]),
  };
  return store;
}
