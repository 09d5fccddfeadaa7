import { buildUser } from './factories/index';
import { createFakeServer } from './fakeServer';
import { renderApp } from './renderApp';

export const OPERATIONS_CHANGED = { type: 'data.changed', topic: 'operations' };

/** Launches the app as an operator. `replies` maps routes to the fake server's replies. */
export async function renderConsole(replies, device) {
  const server = createFakeServer();
  Object.entries(replies).forEach(([route, reply]) => server.setReply(route, reply));
  await renderApp({ server, device, user: buildUser({ id: 'operator-1', role: 'ops' }) });
  return server;
}
