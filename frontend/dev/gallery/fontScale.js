const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';
// Icons do not follow the phone's text size.
const ICON_FONT_PATTERN = /feather|material/i;

function scaleNewTexts() {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
    ({ style }) => style.fontSize.endsWith('px') && !ICON_FONT_PATTERN.test(style.fontFamily),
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
