import { getStringAsync, setStringAsync } from "expo-clipboard";

/** False when the system refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Empty when the clipboard holds no text, or the system or the user refused. */
export function pastedText(): Promise<string> {
  return getStringAsync().catch(() => "");
}
