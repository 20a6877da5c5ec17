/** expo-file-system over a map. Like Android it has no whole-file read and opens no content URI. */
export function fakeFileSystem() {
  const files = new Map();
  /** A test puts a function here to make that call fail or hang. */
  const before = { copy() {}, write() {}, read() {} };
  const handles = new Set();
  const join = (path) => path.map((part) => part.uri ?? part).join("/");

  class File {
    constructor(...path) {
      this.uri = join(path);
    }
    get size() {
      return files.get(this.uri).bytes.length;
    }
    get lastModified() {
      return files.get(this.uri).at;
    }
    create() {
      files.set(this.uri, { bytes: Buffer.alloc(0), at: Date.now() });
    }
    async copy(to) {
      to.create();
      await before.copy();
      files.set(to.uri, files.get(this.uri));
    }
    delete() {
      if (!files.delete(this.uri)) throw new Error("does not exist");
    }
    open() {
      if (!this.uri.startsWith("file:")) throw new Error("Illegal seek");
      const { bytes } = files.get(this.uri);
      let at = 0;
      const handle = {
        readBytes(count) {
          before.read(count);
          return new Uint8Array(bytes.subarray(at, (at += count)));
        },
        writeBytes: (more) => {
          before.write();
          const file = files.get(this.uri);
          file.bytes = Buffer.concat([file.bytes, more]);
        },
        close: () => handles.delete(handle),
      };
      handles.add(handle);
      return handle;
    }
  }

  class Directory {
    constructor(...path) {
      this.uri = join(path);
    }
    create() {}
    list() {
      return [...files.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new File(uri));
    }
    delete() {
      for (const file of this.list()) file.delete();
    }
  }

  const constants = {
    Paths: { cache: "file:///cache" },
    FileMode: { ReadOnly: "r", WriteOnly: "w" },
  };
  return { File, Directory, ...constants, files, before, handles };
}
