/** Runs in the page: the texts that wrap to a last line of one character, punctuation aside. */
function findOrphans() {
  const range = document.createRange();
  const lettersOf = (text) => {
    const letters = [];
    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      for (const { 0: letter, index } of nodes.currentNode.data.matchAll(/[\p{L}\p{N}\n]/gu)) {
        range.setStart(nodes.currentNode, index);
        range.setEnd(nodes.currentNode, index + letter.length);
        letters.push(letter === "\n" ? null : range.getBoundingClientRect());
      }
    }
    return letters;
  };
  // A null is a written line break, which ends a paragraph as the end of the text does.
  const endsAlone = (letters) =>
    letters.some((box, at) => {
      const before = letters[at - 1];
      return box && before && !letters[at + 1] && box.top > before.top + before.height / 2;
    });
  return [...document.querySelectorAll("[dir=auto]:not(input, [aria-hidden=true] *)")]
    .filter((text) => text.offsetWidth > 1 && endsAlone(lettersOf(text)))
    .map((text) => text.textContent);
}

export const orphanedTexts = (page) => page.evaluate(findOrphans);
