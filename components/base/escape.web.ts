export function onEscape(action: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === "Escape") action();
  };
  window.addEventListener("keyup", listener);
  return () => window.removeEventListener("keyup", listener);
}
