/** Runs in the page. Describes small targets, clipped or overlapping text, and broken words. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 48;
  const TARGET_SELECTOR =
    "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";
  // A toast covers the content by design.
  const EXCLUDED_SELECTOR = "[aria-hidden=true], [data-testid=toast]";
  const root = document.querySelector("[role=dialog]") ?? document.body;
  const problems = [];

  function isOnScreen(element) {
    return (
      element.checkVisibility({ opacityProperty: true }) && !element.closest(EXCLUDED_SELECTOR)
    );
  }

  function findAncestor(element, predicate) {
    let ancestor = element;
    while (ancestor && !predicate(getComputedStyle(ancestor))) {
      ancestor = ancestor.parentElement;
    }
    return ancestor;
  }

  function getWords(textNode) {
    return [...textNode.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return {
        text: match[0],
        element: textNode.parentElement,
        box: range.getBoundingClientRect(),
        range,
      };
    });
  }

  function isClipped({ element, box }) {
    const clipper = findAncestor(element, (style) => style.overflowX !== "visible");
    const { left, right } = clipper.getBoundingClientRect();
    const scrollsSideways = getComputedStyle(clipper).overflowX === "auto";
    return !scrollsSideways && (box.left < left - 1 || box.right > right + 1);
  }

  function areOverlapping(first, second) {
    const getScroller = ({ element }) =>
      findAncestor(element, (style) => style.overflowY === "auto");
    const width =
      Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
    const height =
      Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
    return (
      width > 2 &&
      height > 4 &&
      first.element !== second.element &&
      getScroller(first) === getScroller(second)
    );
  }

  for (const target of [...root.querySelectorAll(TARGET_SELECTOR)].filter(isOnScreen)) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(Math.round(width), Math.round(height)) < MIN_TARGET_SIZE) {
      problems.push(
        `Small target, ${width} by ${height}: ${target.ariaLabel ?? target.textContent}`,
      );
    }
  }

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (isOnScreen(walker.currentNode.parentElement)) {
      words.push(...getWords(walker.currentNode));
    }
  }
  words.forEach((word, index) => {
    if (new Set([...word.range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) {
      problems.push(`Broken word: ${word.text}`);
    } else if (isClipped(word)) {
      problems.push(`Clipped word: ${word.text}`);
    } else if (words.slice(0, index).some((earlierWord) => areOverlapping(earlierWord, word))) {
      problems.push(`Overlapping word: ${word.text}`);
    }
  });
  return problems;
}
