let region: HTMLElement | undefined;

/** A browser's screen reader speaks what changes in a live region. */
export function announce(text: string): void {
  if (!region) {
    region = document.body.appendChild(document.createElement("div"));
    region.role = "status";
    region.style.cssText = "position:fixed;top:0;width:1px;height:1px;contain:strict;opacity:0";
  }
  region.textContent = text;
}
