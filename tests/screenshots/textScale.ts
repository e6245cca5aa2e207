/**
 * Runs in the page. Approximates the phones' 200% text size, which the browser renderer lacks,
 * within the limits that each element declares in its React props.
 */
export function doubleTextSize() {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let scale = 2;
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
      scale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const sizes = [...document.querySelectorAll('[dir], input, textarea')]
    .filter((element) => element.closest('#phone') && !element.dataset.isScaled)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
