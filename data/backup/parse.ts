import { nextTurn, type Progress } from "../storage/turns";
import { BackupContents } from "./contents";
import { type Backup, type BackupProblem, isOverLimit, Refusal } from "./format";
import { JsonSplitter } from "./jsonSplitter";

const PIECE_BYTES = 256_000;

export interface ByteSource {
  /** 0 when it is not known. */
  size: number;
  /** The next bytes, `count` at most, and none at the end. */
  read: (count: number) => Promise<Uint8Array>;
}

export type ParsedBackup = Backup | { problem: BackupProblem };

/** Without `bytes`, ends the text. */
function decode(decoder: TextDecoder, bytes?: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch {
    throw new Refusal({ kind: bytes ? "not-utf8" : "not-json" });
  }
}

async function validBackup(file: ByteSource, progress: Progress): Promise<Backup> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const contents = new BackupContents();
  const splitter = new JsonSplitter((name, rows) => contents.add(name, rows));
  for (let done = 0; !isOverLimit(Math.max(done, file.size));) {
    const bytes = await file.read(PIECE_BYTES);
    if (bytes.length === 0) {
      decode(decoder);
      return contents.finish(splitter.end());
    }
    splitter.write(decode(decoder, bytes));
    done += bytes.length;
    progress(done / Math.max(done, file.size));
    if (bytes.length === PIECE_BYTES) await nextTurn();
  }
  throw new Refusal({ kind: "too-large" });
}

/** Checks a whole file, a piece at a time, and touches nothing. Rejects when a read does. */
export async function readBackup(file: ByteSource, progress: Progress): Promise<ParsedBackup> {
  try {
    return await validBackup(file, progress);
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem };
    throw error;
  }
}

/** `readBackup` for a file that is already in memory. */
export function parseBackup(text: string, progress: Progress): Promise<ParsedBackup> {
  const bytes = new TextEncoder().encode(text);
  let at = 0;
  const read = async (count: number): Promise<Uint8Array> => bytes.subarray(at, (at += count));
  return readBackup({ size: bytes.length, read }, progress);
}
