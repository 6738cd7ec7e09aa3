/** Runs in the page, and lists clipped or overlapping text, small targets and hidden content. */
export function layoutFaults(): string[] {
  const faults: string[] = [];
  const root = document.querySelector('[aria-modal]') ?? document.querySelector('main');
  const SLACK = 1.5;
  const isShown = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden=true]') &&
    element.getBoundingClientRect().width > 1;
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const rectsOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  const elements = [...root.querySelectorAll('*')].filter(isShown);
  const scrollers = elements.filter(scrolls);
  const words = [];
  for (const node of elements
    .flatMap(({ childNodes }) => [...childNodes])
    .filter((one) => one instanceof Text)) {
    if (/\[missing|%\{|undefined|NaN/.test(node.data)) faults.push(`untranslated: ${node.data}`);
    for (const { 0: word, index } of node.data.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\d:]+|\S/gu)) {
      const [rect, second] = rectsOf(node, index, index + word.length);
      if (second && second.top > rect.top + SLACK) faults.push(`broken word: ${word}`);
      if (rect)
        words.push({ word, rect, node, layer: scrollers.find((one) => one.contains(node)) });
    }
  }

  for (const { word, rect, node, layer } of words) {
    const middle = (rect.top + rect.bottom) / 2;
    for (let box = node.parentElement; box !== root.parentElement; box = box.parentElement) {
      const { left, right, top, bottom, width } = box.getBoundingClientRect();
      const outside =
        rect.left < left - SLACK ||
        rect.right > right + SLACK ||
        (!box.contains(layer ?? null) && (middle < top || middle > bottom));
      if (width > 0 && outside) faults.push(`clipped: ${word}`);
    }
    const other = words.find(
      (one) =>
        one.node !== node &&
        one.layer === layer &&
        one.rect.left < rect.right - SLACK &&
        one.rect.right > rect.left + SLACK &&
        Math.abs((one.rect.top + one.rect.bottom) / 2 - middle) < rect.height / 2,
    );
    if (other) faults.push(`overlap: ${word} and ${other.word}`);
  }

  for (const target of elements.filter((one) =>
    one.matches(
      'input, button, [role=switch], [role=radio], [role=checkbox], [role=tab], [role=slider]',
    ),
  )) {
    const inRowOfSeven = [target.parentElement, target.parentElement.parentElement].some(
      (row) => row.childElementCount === 7,
    );
    if (target.offsetHeight < 44 || target.offsetWidth < (inRowOfSeven ? 36 : 44))
      faults.push(`small target: ${target.ariaLabel}`);
  }

  const tabBar = elements.find((one) => one.role === 'tablist')?.getBoundingClientRect();
  for (const scroller of scrollers) {
    if (scroller.scrollWidth > scroller.clientWidth + SLACK) faults.push('scrolls sideways');
    if (scroller.clientHeight < 88) faults.push('no room to scroll');
    const content = scroller.firstElementChild;
    const clearance = parseFloat(getComputedStyle(content).paddingBottom);
    if (tabBar && scroller.getBoundingClientRect().bottom - clearance > tabBar.top)
      faults.push('content under the tab bar');
  }
  return [...new Set(faults)];
}
