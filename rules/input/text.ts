import { accept, type Reading, refuse } from "./reading";

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

/** Characters as a person counts them: 𠮷 is one, though it takes two UTF-16 units. */
export function characterCount(text: string): number {
  return [...text].length;
}

/** Folds what Japanese keyboards and pasting produce onto ASCII digits and signs. */
export function toAscii(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, "")
    .replace(/[ー−‐–—―▲△]/g, "-")
    .replace(/。/g, ".")
    .replace(/、/g, ",")
    .trim();
}

export function readName(text: string): Reading<string> {
  const name = text.trim();
  if (!name) return refuse("missing");
  return characterCount(name) > MAX_NAME_LENGTH ? refuse("name-too-long") : accept(name);
}

export function readNote(text: string): Reading<string> {
  const note = text.trim();
  return characterCount(note) > MAX_NOTE_LENGTH ? refuse("note-too-long") : accept(note);
}
