/** Replaces spaces with no-break spaces, so that a plate or a measure stays on one line. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00A0');
}
