import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "./types";

export async function pickFile(): Promise<PickedFile | null> {
  const { file, uri = "" } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
  if (!file) return null;
  let at = 0;
  return {
    size: file.size,
    read: async (count) => new Uint8Array(await file.slice(at, (at += count)).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
