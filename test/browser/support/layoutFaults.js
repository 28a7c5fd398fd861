/**
 * Runs in the page. Lists the text and controls that are clipped, covered or
 * smaller than `minTargetSize`, the words that wrap without a hyphen, and the
 * `requiredElements` not wholly in view.
 */
export const listLayoutFaults = ({ minTargetSize, requiredElements }) => {
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR =
    'button, input, textarea, select, [role=checkbox], [role=radio], [role=switch]';
  const root =
    document.querySelector('[aria-modal]') ?? document.getElementById('phone');

  const getBounds = element => element.getBoundingClientRect();
  const getOverflow = element => getComputedStyle(element).overflowY;
  const listAncestors = ({ parentElement: parent }) =>
    root.contains(parent) ? [parent, ...listAncestors(parent)] : [];
  const exceedsVertically = (element, container) =>
    getBounds(element).top < getBounds(container).top - TOLERANCE_PX ||
    getBounds(element).bottom > getBounds(container).bottom + TOLERANCE_PX;
  const isWhollyInView = element => {
    const { left, top, bottom, width } = getBounds(element);
    return [top + 2 * TOLERANCE_PX, bottom - 2 * TOLERANCE_PX].every(y => {
      const topElement = document.elementFromPoint(left + width / 2, y);
      // A disabled control takes no pointer events, so its ancestor is hit.
      return element.contains(topElement) || topElement?.contains(element);
    });
  };

  const listWrappedWords = textNode =>
    [...textNode.data.matchAll(/\p{Script=Latin}{2,}/gu)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        // Without the first letter, whose rectangles include a preceding soft hyphen.
        range.setStart(textNode, index + 1);
        range.setEnd(textNode, index + word.length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word);

  const checkElement = element => {
    const { left, right, height } = getBounds(element);
    const isControl = element.matches(CONTROL_SELECTOR);
    const target = getBounds(
      element.closest('[data-testid=switch-row]') ?? element,
    );
    const ancestors = listAncestors(element);
    const scrollContainer = ancestors.find(
      parent => getOverflow(parent) === 'auto',
    );
    const clippingAncestors = ancestors.filter(
      parent =>
        !parent.contains(scrollContainer ?? null) &&
        (getOverflow(parent) === 'hidden' || parent.matches(CONTROL_SELECTOR)),
    );
    const isTruncated =
      getOverflow(element) !== 'visible' &&
      element.scrollHeight > element.clientHeight + TOLERANCE_PX;
    return {
      'is clipped horizontally': left < 0 || right > innerWidth + TOLERANCE_PX,
      'is clipped vertically':
        (!isControl && isTruncated) ||
        clippingAncestors.some(parent => exceedsVertically(element, parent)),
      'overflows its box':
        !isControl && element.scrollWidth > element.clientWidth + TOLERANCE_PX,
      'is unreachable': scrollContainer
        ? scrollContainer.clientHeight < minTargetSize
        : exceedsVertically(element, root),
      'is partly cut off or covered':
        element.matches('button') &&
        (scrollContainer
          ? height > scrollContainer.clientHeight
          : !isWhollyInView(element)),
      'is too small':
        isControl && Math.min(target.width, target.height) < minTargetSize,
    };
  };

  const formatFault = (element, fault) =>
    `"${element.ariaLabel ?? element.textContent}" ${fault}`;
  const visibleElements = [
    ...root.querySelectorAll(`[dir], ${CONTROL_SELECTOR}`),
  ].filter(element => element.checkVisibility());
  return [
    ...visibleElements.flatMap(element =>
      Object.entries(checkElement(element))
        .filter(([, isPresent]) => isPresent)
        .map(([fault]) => formatFault(element, fault)),
    ),
    ...visibleElements
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      // An email address must not be hyphenated.
      .filter(textNode => !textNode.data.includes('@'))
      .flatMap(listWrappedWords)
      .map(word => `"${word}" wraps mid-word`),
    ...requiredElements
      .filter(element => !isWhollyInView(element))
      .map(element => formatFault(element, 'is not wholly in view')),
  ];
};
