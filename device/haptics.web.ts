/** A browser can only buzz, for longer than a key press lasts, so it stays still. */
export function tick(): void {}
