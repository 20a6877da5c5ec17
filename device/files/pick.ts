import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedFile } from "./types";

/** Null when cancelled. Any type can be picked, since Android may not label a file as JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: "*/*" })).assets?.[0];
  if (!asset) return null;
  const file = asset.file ?? new File(asset.uri);
  return { bytes: file.size, text: () => file.text() };
}
