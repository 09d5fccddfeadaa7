import { pressByRole } from './interactions';
import { renderApp } from './renderApp';

export async function openProfile(options) {
  const app = await renderApp(options);
  await pressByRole('tab', 'Profile');
  return app;
}
