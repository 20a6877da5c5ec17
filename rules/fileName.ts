/** A person's name made safe for a file name on any system. */
export function fileSafe(text: string): string {
  return text.replace(/[\0-\x20\x7f"#%*./:<>?[\\\]^`{|}]+/g, "_");
}
