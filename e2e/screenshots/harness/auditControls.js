/** Runs in the page. Describes each visible control that fails a touch rule. */
function auditControls() {
  const MIN_TARGET_SIZE = 44;
  const ICON_GLYPHS = /[\ue000-\uf8ff]/g;
  const CONTROL_SELECTOR =
    'a, button, input, textarea, [tabindex="0"], [role="button"], [role="tab"], [role="checkbox"], [role="radio"], [role="switch"]';

  // The DOM has no trace of hitSlop, so it is read from the element's React props.
  function getHitSlop(element) {
    const fiberKey = Object.keys(element).find(key =>
      /^__reactFiber/.test(key),
    );
    let fiber = element[fiberKey]?.return;
    while (fiber && !fiber.stateNode?.tagName) {
      const hitSlop = fiber.memoizedProps?.hitSlop;
      if (hitSlop) {
        return typeof hitSlop === 'number'
          ? {top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop}
          : hitSlop;
      }
      fiber = fiber.return;
    }
    return {};
  }

  function isExposed(element) {
    const box = element.getBoundingClientRect();
    const topElement = document.elementFromPoint(
      box.x + box.width / 2,
      box.y + box.height / 2,
    );
    return (
      element.contains(topElement) && !element.closest('[aria-hidden=true]')
    );
  }

  function describeFaults(element) {
    const {top = 0, bottom = 0, left = 0, right = 0} = getHitSlop(element);
    const width = element.offsetWidth + left + right;
    const height = element.offsetHeight + top + bottom;
    const name = (element.ariaLabel ?? element.textContent)
      .replace(ICON_GLYPHS, '')
      .trim();
    const hasRole = element.matches('a, button, input, textarea, [role]');
    const isInlineLink = getComputedStyle(element).display === 'inline';
    const {x, y} = element.getBoundingClientRect();
    const label = `"${name.slice(0, 40)}" at ${Math.round(x)},${Math.round(y)}`;
    return [
      !name && `${label} has no name`,
      !hasRole && `${label} has no role`,
      !isInlineLink &&
        Math.min(width, height) < MIN_TARGET_SIZE &&
        `${label} is ${width}x${height} pt`,
    ].filter(Boolean);
  }

  return [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter(isExposed)
    .flatMap(describeFaults);
}

module.exports = {auditControls};
