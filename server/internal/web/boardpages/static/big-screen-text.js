// Fits the big screen's texts by measuring them, so that none is cut. Sizes are in design pixels.
window.bigScreenText = (() => {
  const designPixelsPerRem = 100;
  const minFontSize = 14;
  const fontSizeStep = 2;
  const countUpDurationMs = 600;

  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
  /** Maps an element to `{displayedKobo, frame}`. */
  const countUps = new Map();

  function formatNaira(kobo) {
    if (kobo === undefined) {
      return '';
    }
    return `₦${(kobo / 100).toLocaleString('en', {minimumFractionDigits: kobo % 100 ? 2 : 0})}`;
  }

  function getFontSize(element) {
    return parseFloat(getComputedStyle(element).fontSize);
  }

  function toDesignPixels(cssPixels) {
    return (cssPixels / getFontSize(document.documentElement)) * designPixelsPerRem;
  }

  function setFontSize(element, size) {
    element.style.fontSize = size === undefined ? '' : `${size / designPixelsPerRem}rem`;
  }

  /** Sets one line of text, and shrinks it from `size`, or else the stylesheet's, to the element's width. */
  function setLine(element, text, size) {
    element.textContent = text;
    setFontSize(element, size);
    if (element.scrollWidth > element.clientWidth) {
      const ratio = (element.clientWidth / element.scrollWidth) * 0.98;
      setFontSize(element, toDesignPixels(getFontSize(element)) * ratio);
    }
  }

  /** Sets text that wraps, and shrinks it to `maxHeight`. */
  function setParagraph(element, text, maxHeight) {
    element.textContent = text;
    setFontSize(element, undefined);
    let size = toDesignPixels(getFontSize(element));
    while (toDesignPixels(element.offsetHeight) > maxHeight && size > minFontSize) {
      size -= fontSizeStep;
      setFontSize(element, size);
    }
  }

  /** Applies each of `layouts` until `content` and `padding` fit the height of its parent. */
  function fitContent(content, padding, layouts, applyLayout) {
    for (const layout of layouts) {
      applyLayout(layout);
      if (toDesignPixels(content.parentElement.offsetHeight - content.offsetHeight) >= padding) {
        return;
      }
    }
  }

  /** Counts up to `targetKobo`, or shows `textWithoutAmount` when it is undefined. */
  function setTotal(element, targetKobo, textWithoutAmount = '') {
    const previous = countUps.get(element);
    countUps.delete(element);
    if (previous) {
      cancelAnimationFrame(previous.frame);
    }
    setLine(element, formatNaira(targetKobo) || textWithoutAmount);
    if (targetKobo === undefined) {
      return;
    }
    const startKobo = previous && !reducedMotion.matches ? previous.displayedKobo : targetKobo;
    const startTime = performance.now();
    (function renderFrame() {
      const remainingRatio = Math.max(1 - (performance.now() - startTime) / countUpDurationMs, 0);
      const remainingNaira = Math.round(((targetKobo - startKobo) / 100) * remainingRatio ** 3);
      const displayedKobo = targetKobo - remainingNaira * 100;
      element.textContent = formatNaira(displayedKobo);
      const frame = remainingNaira === 0 ? undefined : requestAnimationFrame(renderFrame);
      countUps.set(element, {displayedKobo, frame});
    })();
  }

  return {formatNaira, setFontSize, setLine, setParagraph, setTotal, fitContent};
})();
