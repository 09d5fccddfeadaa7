import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export const OFFLINE_BANNER_TITLE = 'No connection';

export function emitNetInfoChange(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener(state));
}

/** Makes `server` unreachable, and resolves once the app shows its banner. */
export async function disconnectServer(server) {
  await server.waitForSocket();
  server.isReachable = false;
  await server.closeSocket();
  await screen.findByText(OFFLINE_BANNER_TITLE);
}

/** Unmounts the loaded app and relaunches it with the same storage and `server` unreachable. */
export async function relaunchOffline({ server, device }) {
  await server.waitForSocket();
  screen.unmount();
  server.isReachable = false;
  await renderApp({ server, device, user: null });
}
