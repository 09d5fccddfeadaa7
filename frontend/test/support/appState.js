import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

function emitAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls
    .filter(([type]) => type === 'change')
    .forEach(([, listener]) => listener(appState));
}

/** Moves the app to `appState` and calls the listeners that this test has added. */
export function setAppState(appState) {
  return act(async () => emitAppState(appState));
}

/** A dialog of Android pauses the activity, so AppState becomes 'background' and then 'active'. */
export async function showSystemDialog() {
  emitAppState('background');
  await Promise.resolve();
  emitAppState('active');
}
