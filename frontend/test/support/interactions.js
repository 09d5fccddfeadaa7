import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

// Each helper queries again after the wait: React can replace the element before findBy resolves,
// and an event on an unmounted element does nothing.

/** Waits until the control is enabled, which includes a new Button's press guard, then presses it. */
export async function pressByRole(role, name) {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  await fireEventAsync.press(screen.getByRole(role, options));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function pressByText(text) {
  await waitFor(() => expect(screen.getByText(text)).toBeEnabled());
  await fireEventAsync.press(screen.getByText(text));
}

export async function enterText(label, text) {
  await screen.findByLabelText(label);
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}
