const TEXT_SELECTOR = '[dir], input, textarea';

function scaleNewTexts() {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter((element) =>
    element.style.fontSize.endsWith('px'),
  );
  for (const { style } of elements) {
    style.fontSize = `calc(${style.fontSize} * var(--font-scale))`;
    style.lineHeight &&= `calc(${style.lineHeight} * var(--font-scale))`;
  }
}

/** Imitates the phone's text size setting, which React Native for Web ignores. */
export function setFontScale(fontScale) {
  document.body.style.setProperty('--font-scale', fontScale);
}

new MutationObserver(scaleNewTexts).observe(document.body, {
  subtree: true,
  childList: true,
  attributeFilter: ['style'],
});
