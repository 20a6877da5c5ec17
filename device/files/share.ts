import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { MIME_TYPES, type OutgoingFile, type ShareOutcome } from "./types";

/** Plain text goes to the share sheet as a message, and anything else as a temporary file. */
export async function share({ name, kind, text }: OutgoingFile): Promise<ShareOutcome> {
  try {
    if (kind === "txt") {
      await Share.share({ message: text, title: name });
      return "offered";
    }
    if (!(await Sharing.isAvailableAsync())) return "unavailable";
    const file = new File(Paths.cache, `${name}.${kind}`);
    file.create({ overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType: MIME_TYPES[kind] });
    return "offered";
  } catch {
    return "failed";
  }
}
