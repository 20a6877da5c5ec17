import { useEffect, useState } from "react";

const PAUSE_MS = 900;

/** False while `text` is being typed, and true after a pause or a call of the returned function. */
export function useSettled(text: string): [boolean, () => void] {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return [settled === text, () => setSettled(text)];
}
