import type { Database } from "../database";
import { eachWithProgress, type Progress, stage } from "../storage/turns";
import { readEverything } from "../userData";
import { BACKUP_VERSION, type BackupPart } from "./format";

const PIECE_ROWS = 500;

/** The file's text in pieces, each made only when it is asked for. */
function piecesOf(fields: object, lists: Record<string, readonly object[]>): (() => string)[] {
  return [
    () => JSON.stringify(fields).slice(0, -1),
    ...Object.entries(lists).flatMap(([name, rows]) => [
      () => `,"${name}":[`,
      ...Array.from({ length: Math.ceil(rows.length / PIECE_ROWS) }, (_, n) => () => {
        const text = JSON.stringify(rows.slice(n * PIECE_ROWS, (n + 1) * PIECE_ROWS));
        return (n > 0 ? "," : "") + text.slice(1, -1);
      }),
      () => "]",
    ]),
    () => "}",
  ];
}

export interface WrittenBackup {
  bytes: number;
  /** The collections of which a part could not be read. The file names them too. */
  lacks: BackupPart[];
}

/** Hands the file to `append` a piece at a time, so that its text is never held whole. */
export async function writeBackup(
  db: Database,
  now: number,
  progress: Progress,
  append: (text: string) => void,
): Promise<WrittenBackup> {
  const { data, lacks } = await readEverything(db, now, stage(progress, 0, 0.8));
  const { settings, ...lists } = data;
  const fields = {
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    ...(lacks.length > 0 && { lacks }),
    settings,
  };
  const encoder = new TextEncoder();
  let bytes = 0;
  await eachWithProgress(piecesOf(fields, lists), stage(progress, 0.8, 1), (piece) => {
    const text = piece();
    append(text);
    bytes += encoder.encode(text).length;
  });
  return { bytes, lacks };
}

/** `writeBackup` into memory. */
export async function exportBackup(
  db: Database,
  now: number,
  progress: Progress,
): Promise<WrittenBackup & { text: string }> {
  const pieces: string[] = [];
  const written = await writeBackup(db, now, progress, (text) => pieces.push(text));
  return { ...written, text: pieces.join("") };
}
