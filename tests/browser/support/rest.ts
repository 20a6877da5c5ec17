/** Runs in the page, and ends after three frames in which nothing is pressed, moves or changes. */
async function comeToRest() {
  let quietFrames = 0;
  const changes = new MutationObserver(() => (quietFrames = 0));
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  await document.fonts.ready;
  while (quietFrames < 3) {
    await new Promise(requestAnimationFrame);
    const isMoving = document.getAnimations().some(({ playState }) => playState === "running");
    quietFrames = isMoving || document.querySelector(":active") ? 0 : quietFrames + 1;
  }
  changes.disconnect();
}

/**
 * Goes before any measure that is taken only once. Chromium keeps a control's pressed look for a
 * moment after the tap, a toast fades in, and a layout that measures itself needs a second frame.
 */
export const atRest = (page) => page.evaluate(comeToRest);
