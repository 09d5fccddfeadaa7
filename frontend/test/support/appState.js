import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Moves the app to `appState` and calls the listeners that this test has added. */
export function setAppState(appState) {
  AppState.currentState = appState;
  const listeners = AppState.addEventListener.mock.calls
    .filter(([type]) => type === 'change')
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(appState)));
}
