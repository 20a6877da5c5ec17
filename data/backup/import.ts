import { mergeData, type UserData } from "@/rules/merge";
import { groupBy, oldestFirst } from "@/rules/records";

import type { Database } from "../database";
import { shelfOf } from "../entries";
import type { StoredSettings } from "../schemas";
import { storedSettings } from "../settings";
import type { Collection } from "../storage/collection";
import { collectionOf } from "../storage/keys";
import { paginate, parsePage, type RowFormat } from "../storage/pageFormat";
import { type NewPage, rewriteAll } from "../storage/rewrite";
import { type Progress, stage } from "../storage/turns";
import { readUserData } from "../userData";

export type ImportMode = "replace" | "merge";

function pagesOf<T>(
  collection: Collection<T>,
  rows: readonly T[],
  shelf: string = collection.name,
): NewPage[] {
  return paginate(rows, collection.format).map((page) => ({ shelf, rows: page }));
}

function layOut(db: Database, data: UserData, settings: StoredSettings): NewPage[] {
  return [
    ...pagesOf(db.settings, [settings]),
    ...pagesOf(db.people, data.persons),
    ...pagesOf(db.holidays, data.holidays),
    ...pagesOf(db.taxLines, data.taxLines),
    ...pagesOf(db.history, oldestFirst(data.history)),
    ...[...groupBy(data.entries, shelfOf)].flatMap(([shelf, rows]) =>
      pagesOf(db.entries, rows, shelf),
    ),
  ];
}

/** Both modes are all or nothing. False, with nothing changed, when storage fails. */
export async function importBackup(
  db: Database,
  file: UserData,
  mode: ImportMode,
  now: number,
  progress: Progress,
): Promise<boolean> {
  const merges = mode === "merge";
  const imported = await db.storage.read(async () => {
    const data = merges
      ? mergeData(await readUserData(db, now, stage(progress, 0, 0.4)), file)
      : file;
    // The launch date and the purchase always come from the device.
    const settings = { ...(await storedSettings(db, now)), ...(!merges && file.settings) };
    const carried = merges ? [...db.storage.unreadablePages].flatMap((page) => page.key ?? []) : [];
    const check = (shelf: string, text: string): void =>
      void parsePage(text, db[collectionOf(shelf)].format as RowFormat<unknown>);
    const rewrite = { pages: layOut(db, data, settings), carried, check };
    return rewriteAll(db.storage, rewrite, stage(progress, merges ? 0.4 : 0, 1));
  });
  await db.storage.flush();
  return imported;
}
