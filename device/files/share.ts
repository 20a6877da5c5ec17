import { Directory, File, FileMode, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { settlesWithin } from "./settlesWithin";
import { tidy } from "./tidy";
import { MIME_TYPES, type OutgoingFile, type ShareOutcome } from "./types";

/** A sheet that fails does so at once. Its closing tells nothing more, and may never be reported. */
const OPENING_MS = 2000;

/** The app that receives a file may read it well after the sheet has closed. */
const KEPT_MS = 3_600_000;

function offer(sheet: Promise<unknown>): Promise<ShareOutcome> {
  return settlesWithin(OPENING_MS, sheet).then(
    () => "offered",
    () => "failed",
  );
}

export function shareMessage(title: string, message: string): Promise<ShareOutcome> {
  return offer(Share.share({ message, title }));
}

function removeOldFiles(folder: Directory): void {
  for (const file of folder.list()) {
    if (file instanceof File && (file.lastModified ?? 0) < Date.now() - KEPT_MS) file.delete();
  }
}

async function temporaryFile({ name, kind, fill }: OutgoingFile): Promise<File> {
  const folder = new Directory(Paths.cache, "outgoing");
  folder.create({ idempotent: true });
  tidy(() => removeOldFiles(folder));
  const file = new File(folder, `${name}.${kind}`);
  file.create({ overwrite: true });
  // A handle reports a full disk as an error, where `file.write`'s append on iOS raises a native one.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((text) => handle.writeBytes(new TextEncoder().encode(text)));
    return file;
  } catch (error) {
    tidy(() => file.delete());
    throw error;
  } finally {
    handle.close();
  }
}

export async function shareFile(outgoing: OutgoingFile): Promise<ShareOutcome> {
  try {
    if (!(await Sharing.isAvailableAsync())) return "unavailable";
    const { uri } = await temporaryFile(outgoing);
    return await offer(Sharing.shareAsync(uri, { mimeType: MIME_TYPES[outgoing.kind] }));
  } catch {
    return "failed";
  }
}
