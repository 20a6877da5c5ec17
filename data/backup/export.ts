import type { Database } from "../database";
import { type Progress, stage } from "../storage/turns";
import { readEverything } from "../userData";
import { BACKUP_VERSION, type BackupPart } from "./format";

export interface ExportedBackup {
  text: string;
  /** The collections of which a part could not be read. The file names them too. */
  lacks: BackupPart[];
}

export async function exportBackup(
  db: Database,
  now: number,
  progress: Progress,
): Promise<ExportedBackup> {
  const { data, lacks } = await readEverything(db, now, stage(progress, 0, 0.9));
  const text = JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    ...(lacks.length > 0 && { lacks }),
    ...data,
  });
  return { text: text.replace(/\uFFFD/g, "\\ufffd"), lacks };
}
