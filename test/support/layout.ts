/**
 * Runs in the page. Lists text that is cut off or sticks out of a box around it, keys or placeholders
 * shown in place of words, and controls too small for a thumb.
 */
export function layoutFaults() {
  const faults = [];
  const shown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]:has([role="heading"])');
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.data.trim();
    if (!text || !shown(node.parentElement)) continue;
    if (/\{\{|^[a-z]+(\.[A-Za-z]+)+$|undefined|NaN/.test(text)) faults.push(`not worded: ${text}`);

    // Word by word, because a space at the end of a line may hang outside it.
    const range = document.createRange();
    const words = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()];
    });
    let [scrollsAcross, scrollsDown] = [false, false];
    for (let box = node.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.display === 'contents') continue;
      scrollsAcross ||= style.overflowX === 'auto';
      scrollsDown ||= style.overflowY === 'auto';
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const outside = (word) =>
        (!scrollsAcross && (word.left < left - 1 || word.right > right + 1)) ||
        (!scrollsDown && (word.top < top - word.height / 8 || word.bottom > bottom + word.height / 8));
      if (words.some(outside)) faults.push(`overflows: ${text}`);
      if (style.position === 'fixed') break;
    }
  }

  for (const control of document.querySelectorAll('button, input, [role=tab], [aria-checked]')) {
    const { width, height } = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 43.5)
      faults.push(`too small: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...new Set(faults)];
}
