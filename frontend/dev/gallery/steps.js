import { checkConnection } from '../../src/stores/connectionStore';
import { failAllRequests } from './stubServer';

const ELEMENT_TIMEOUT_MS = 8000;
const EFFECT_DELAY_MS = 100;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
  .map((role) => `[role="${role}"]:not([aria-disabled="true"])`)
  .join();

function findElement(selector, name) {
  return [...document.querySelectorAll(selector)].findLast(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"]') &&
      (element.getAttribute('aria-label') ?? element.textContent).includes(name),
  );
}

async function waitForElement(selector, name) {
  const deadline = Date.now() + ELEMENT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const element = findElement(selector, name);
    if (element) {
      return element;
    }
    await new Promise(requestAnimationFrame);
  }
  throw new Error(`No element with name="${name}" within ${ELEMENT_TIMEOUT_MS} ms`);
}

/** Returns a step that presses the last control whose accessible name contains `name`. */
export function pressControl(name) {
  return async () => {
    await waitForElement(CONTROL_SELECTOR, name);
    // react-native-web enables a control's handler in an effect, after it has updated the element.
    await new Promise((resolve) => setTimeout(resolve, EFFECT_DELAY_MS));
    (await waitForElement(CONTROL_SELECTOR, name)).click();
  };
}

/** Returns a step that waits until a control whose accessible name contains `name` is enabled. */
export function waitForControl(name) {
  return () => waitForElement(CONTROL_SELECTOR, name);
}

export function selectTab(name) {
  return async () => (await waitForElement('[role="tab"]', name)).click();
}

export function typeText(label, text) {
  return async () => {
    const input = await waitForElement('input, textarea', label);
    input.focus();
    // Unlike an assignment to `value`, this fires the event that React listens to.
    document.execCommand('insertText', false, text);
  };
}

export function waitForText(text) {
  return () => waitForElement('[dir="auto"]', text);
}

export function scrollToText(text) {
  return async () => (await waitForText(text)()).scrollIntoView({ block: 'center' });
}

export function disconnectServer() {
  return () => {
    failAllRequests();
    return checkConnection();
  };
}
