import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export async function openProfile(options) {
  const app = await renderApp(options);
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  return app;
}
