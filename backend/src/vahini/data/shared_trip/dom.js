export function getElement(id) {
  return document.getElementById(id);
}

/** Hides the element when `text` is empty. Unchanged text is kept, so it is announced once. */
export function setText(id, text) {
  const element = getElement(id);
  element.hidden = !text;
  if (element.textContent !== (text || '')) {
    element.textContent = text || '';
  }
}
