import { screen } from '@testing-library/react-native';

import { buildTime, buildUser } from '../../support/factories/index';
import { renderApp } from '../../support/renderApp';

const ACCOUNT_CHANGED = { type: 'data.changed', topic: 'account' };

function buildSuspendedUser(overrides) {
  return buildUser({
    status: 'suspended',
    suspensionReason: 'Abusive language',
    suspendedAt: buildTime(),
    ...overrides,
  });
}

it('shows a suspended driver that going online is blocked', async () => {
  await renderApp({ user: buildSuspendedUser({ role: 'driver' }) });

  expect(await screen.findByText(/You can’t go online for now/)).toBeOnTheScreen();
});

it('replaces Home with the reason when the account is suspended', async () => {
  const { server } = await renderApp();
  await screen.findByText('Where to?');
  server.setReply('GET /me', buildSuspendedUser());

  await server.emit(ACCOUNT_CHANGED);

  expect(await screen.findByText('Abusive language')).toBeOnTheScreen();
  expect(screen.queryByText('Where to?')).not.toBeOnTheScreen();
});

it('restores Home when the account is unsuspended', async () => {
  const { server } = await renderApp({ user: buildSuspendedUser() });
  await screen.findByText('Abusive language');
  server.setReply('GET /me', buildUser());

  await server.emit(ACCOUNT_CHANGED);

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});
