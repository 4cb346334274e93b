/**
 * Runs in the page. Lists text that leaves the screen or its control, or that lies on other text.
 * What a scrolling list has moved out of view is not a fault, nor a name cut with an ellipsis.
 */
export function layoutFaults() {
  const scrollerOf = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowY) ? node : scrollerOf(node.parentElement));
  const screen = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
  const beyond = (inner, outer, [start, end]) =>
    inner[start] < outer[start] - 1 || inner[end] > outer[end] + 1;
  const [ACROSS, DOWN] = [
    ['left', 'right'],
    ['top', 'bottom'],
  ];
  const cut = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const isEmpty = (box) => box.right - box.left <= 1 || box.bottom - box.top <= 1;

  const faults = [];
  const seen = [];
  const walker = document.createTreeWalker(document.querySelector('main'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const holder = walker.currentNode.parentElement.closest('div, h1');
    const name = holder.textContent.trim().slice(0, 30);
    if (!name || seen.some((other) => other.holder === holder)) continue;
    const box = holder.getBoundingClientRect();
    const scroller = scrollerOf(holder);
    const control = holder.closest('button');
    const controlBox = control?.getBoundingClientRect();
    if (holder.scrollWidth > holder.clientWidth + 1) faults.push(`"${name}" is wider than its box`);
    if (beyond(box, screen, ACROSS) || (!scroller && beyond(box, screen, DOWN)))
      faults.push(`"${name}" leaves the screen`);
    if (holder.matches('h1') && scroller?.scrollHeight > scroller?.clientHeight + 1)
      faults.push(`the screen of "${name}" scrolls`);
    if (control && [ACROSS, DOWN].some((axis) => beyond(box, controlBox, axis)))
      faults.push(`"${name}" leaves its button`);

    const visible = cut(controlBox ?? box, scroller?.getBoundingClientRect() ?? screen);
    const under = seen.find(
      (other) => (!control || other.control !== control) && !isEmpty(cut(visible, other.visible)),
    );
    if (under) faults.push(`"${name}" lies on "${under.name}"`);
    seen.push({ holder, name, control, visible });
  }
  return faults;
}
