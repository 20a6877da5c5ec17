import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { settlesWithin } from "./settlesWithin";
import { tidy } from "./tidy";
import type { PickedFile } from "./types";

/** A file in a cloud drive is downloaded as it is copied, and may never arrive. */
const COPY_MS = 180_000;

/**
 * Null when cancelled. Any type can be picked, since Android may not label a file as JSON.
 *
 * The picker's own copy would be made on the UI thread, before the size is known. This one is made
 * in the background at the first read, so that no read waits on a cloud drive.
 */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  // The picker's folder, so that whatever an interrupted import left there goes with it.
  const folder = new Directory(Paths.cache, "DocumentPicker");
  let handle: FileHandle | undefined;
  const open = async (): Promise<FileHandle> => {
    folder.create({ idempotent: true });
    const copy = new File(folder, `${Date.now()}.json`);
    const arrived = await settlesWithin(COPY_MS, new File(asset.uri).copy(copy));
    // From an Android provider that only streams, the copy succeeds but is empty.
    if (!arrived || (copy.size === 0 && asset.size !== 0))
      throw new Error("The file did not arrive");
    return copy.open(FileMode.ReadOnly);
  };
  return {
    size: asset.size ?? 0,
    read: async (count) => (handle ??= await open()).readBytes(count),
    discard: () => {
      tidy(() => handle?.close());
      tidy(() => folder.delete());
      // iOS hands over a copy in the app's inbox. Android hands over the user's own file.
      if (Platform.OS === "ios") tidy(() => new File(asset.uri).delete());
    },
  };
}
